import type { Routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Chip, Row } from "../../components";
import { joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";
import type { ItemOf } from "../../store/queries";
import { roleNames } from "./role-names";

export function MemberRow({ member }: { member: ItemOf<Routes["listMembers"]> }) {
	const { t } = useTranslation("admin");
	const open = useOpen();
	const { id, name, departmentName, roles = [], active, joined } = member;
	return (
		<Row
			leading={<Avatar name={name} />}
			title={name}
			subtitle={joinParts(departmentName, roleNames(roles)) || t("noDepartment")}
			trailing={
				active && !joined ? (
					<Chip tone="waiting" label={t("members.status.notJoined")} />
				) : undefined
			}
			onPress={() => open(["Member", { id }])}
		/>
	);
}
