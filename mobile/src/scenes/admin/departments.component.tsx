import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Row } from "../../components";
import { RecordListScreen } from "../../components/records";
import { MemberList } from "../../layouts/admin/member-list.component";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";

export function DepartmentsScene({ navigation }: SceneProps<"Departments">) {
	const { t } = useTranslation("admin", { keyPrefix: "departments" });
	return (
		<RecordListScreen
			title={t("title")}
			route={routes.listDepartments}
			searchLabel={t("search")}
			create={{ label: t("create"), onPress: () => navigation.navigate("NewDepartment") }}
			empty={{ icon: "sitemap-outline", title: t("empty"), text: t("emptyHint") }}
			renderItem={({ id, name, approverName, approverCanAct, memberCount }) => (
				<Row
					icon="sitemap-outline"
					title={name}
					subtitle={joinParts(
						t("members", { count: memberCount }),
						approverCanAct ? t("approvedBy", { name: approverName }) : t("approvedByAdmins"),
					)}
					onPress={() => navigation.navigate("EditDepartment", { id })}
				/>
			)}
		/>
	);
}

export function DepartmentMembersScene({ route }: SceneProps<"DepartmentMembers">) {
	const { t } = useTranslation("admin", { keyPrefix: "departments" });
	return (
		<MemberList
			title={t("memberList")}
			filter={{ departmentId: route.params.id, status: "active" }}
			empty={{ title: t("noMembers"), text: t("noMembersHint") }}
		/>
	);
}
