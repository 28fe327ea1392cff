import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MenuSheet, TopTabs } from "../../components";
import { RecordListScreen } from "../../components/records";
import { ExportSheet, ImportFlow } from "../../components/spreadsheets";
import { MemberRow } from "../../layouts/admin/member-row.component";
import type { SceneProps } from "../../navigation/stack-params";

const statuses = ["active", "notJoined", "deactivated"] as const;

export function MembersScene({ navigation, route }: SceneProps<"Members">) {
	const { t } = useTranslation(["admin", "common"]);
	const status = route.params?.status ?? "active";
	const [sheet, setSheet] = useState<"menu" | "export">();
	const closeSheet = () => setSheet(undefined);
	const importing = {
		label: t("members.import"),
		onPress: () => navigation.navigate("ImportMembers"),
	};

	return (
		<RecordListScreen
			title={t("members.title")}
			route={routes.listMembers}
			address={{ query: { status } }}
			searchLabel={t("members.search")}
			create={
				status !== "deactivated" && {
					label: t("members.create"),
					onPress: () => navigation.navigate("NewMember"),
				}
			}
			headerButtons={[
				{ icon: "dots-vertical", label: t("common:moreActions"), onPress: () => setSheet("menu") },
			]}
			top={
				<TopTabs
					tabs={statuses.map((value) => ({ value, label: t(`members.status.${value}`) }))}
					value={status}
					onChange={(chosen) => navigation.setParams({ status: chosen })}
				/>
			}
			renderItem={(member) => <MemberRow member={member} />}
			empty={{
				icon: "account-multiple-outline",
				title: t(`members.empty.${status}`),
				text: t(`members.emptyHint.${status}`),
				buttons: [status !== "deactivated" && importing],
			}}
		>
			{sheet === "menu" && (
				<MenuSheet
					title={t("members.title")}
					onClose={closeSheet}
					items={[
						{ icon: "tray-arrow-up", ...importing },
						{
							icon: "tray-arrow-down",
							label: t("members.export"),
							onPress: () => setSheet("export"),
						},
					]}
				/>
			)}
			{sheet === "export" && (
				<ExportSheet
					route={routes.exportMembers}
					name="members"
					title={t("members.export")}
					onClose={closeSheet}
				/>
			)}
		</RecordListScreen>
	);
}

export function ImportMembersScene() {
	const { t } = useTranslation("admin");
	return (
		<ImportFlow
			route={routes.importMembers}
			title={t("members.import")}
			intro={t("members.importIntro")}
		/>
	);
}
