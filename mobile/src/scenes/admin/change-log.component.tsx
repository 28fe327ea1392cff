import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { ListScreen } from "../../components";
import { LoggedChangeRow } from "../../layouts/admin/logged-change-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";

export function ChangeLogScene({ route }: SceneProps<"ChangeLog">) {
	const { t } = useTranslation("admin", { keyPrefix: "changeLog" });
	return (
		<ListScreen
			title={t("title")}
			list={useList(routes.listLoggedChanges, { query: route.params })}
			renderItem={(change) => <LoggedChangeRow change={change} />}
			empty={{ icon: "history", title: t("empty"), text: t("emptyHint") }}
		/>
	);
}
