import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Row, RowCard, Section } from "../../components";
import { joinParts } from "../../locales/format";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

/** Tells the author of any kind of request who will decide it. */
export function GoesTo() {
	const { t } = useTranslation("requests");
	const { member } = useMembership();
	const { data } = useRecord(routes.getMyApprover);
	if (!data) return null;

	const fallback = data.goesTo === "self" ? "self" : "admins";
	return (
		<Section title={t("goesTo.title")}>
			<RowCard>
				{data.approver ? (
					<Row
						leading={<Avatar name={data.approver.name} />}
						title={data.approver.name}
						subtitle={joinParts(
							t("goesTo.approverOf", { department: member.departmentName }),
							data.standInName && t("goesTo.standIn", { name: data.standInName }),
						)}
					/>
				) : (
					<Row
						icon="shield-account-outline"
						title={t(`goesTo.${fallback}`)}
						subtitle={t(`goesTo.${fallback}Hint`)}
					/>
				)}
			</RowCard>
		</Section>
	);
}
