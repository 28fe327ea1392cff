import { actsAs } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { useOpen } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

/** What a screen shows while the organisation has no routes, and an admin's way to add one. */
export function useNoRoutes() {
	const { t } = useTranslation("commute");
	const open = useOpen();
	const isAdmin = actsAs(useMembership().member, "admin");
	return {
		create: isAdmin && { label: t("route.create"), onPress: () => open(["NewBusRoute"]) },
		empty: {
			icon: "bus" as const,
			title: t("route.none"),
			text: t(isAdmin ? "route.noneForAdmin" : "route.noneForRider"),
		},
	};
}
