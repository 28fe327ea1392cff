import { actsAs, type SupplyCategory } from "@purser/contract";
import { useTranslation } from "react-i18next";

import type { EmptyStateProps } from "../../components/feedback/empty-state.component";
import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

/** The empty state of any list of items. Storekeepers get buttons to fill it. */
export function useEmptyCatalog(category?: SupplyCategory): EmptyStateProps {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const isStorekeeper = actsAs(useMembership().member, "storekeeper");
	return {
		icon: "package-variant",
		title: t(category ? "empty.inCategory" : "empty.title"),
		text: t(isStorekeeper ? "empty.forStorekeeper" : "empty.forEmployee"),
		buttons: [
			isStorekeeper && {
				label: t("item.create"),
				onPress: () => open(["NewSupplyItem", category && { category }]),
			},
			isStorekeeper && {
				label: t("hub.import"),
				look: "outline",
				onPress: () => open(["ImportSupplyItems"]),
			},
		],
	};
}
