import type { FieldChange, LoggedChange } from "@purser/contract";
import { t } from "i18next";

import type { IconName } from "../../app/app-icons-pack";
import { Row, Text } from "../../components";
import { formatMoment, joinParts } from "../../locales/format";
import { useOpen } from "../../navigation/stack-params";

const icons: Record<LoggedChange["subject"], IconName> = {
	org: "cog-outline",
	member: "account-outline",
	department: "sitemap-outline",
	invite: "ticket-confirmation-outline",
};

/** Departments are left out, because an archived one has no screen. */
const subjectScreens: Partial<Record<LoggedChange["subject"], "Member" | "MemberInvite">> = {
	member: "Member",
	invite: "MemberInvite",
};

/** A server newer than the app may log what the app has no word for. */
const wordFor = (group: string, name: string) => t(`${group}.${name}`, { defaultValue: name });

function describe({ field: name, from, to, ...lists }: FieldChange): string[] {
	const field = wordFor("admin:fields", name);
	if (!lists.added) {
		const how = from ? (to ? "replaced" : "cleared") : to ? "set" : "edited";
		return [t(`admin:changeLog.${how}`, { field, from, to })];
	}
	const group = name === "roles" ? "common:roles" : "admin:modules";
	return (["added", "removed"] as const).flatMap((how) => {
		const names = lists[how]?.map((each) => wordFor(group, each)).join(", ");
		return names ? t(`admin:changeLog.${how}`, { field, names }) : [];
	});
}

export function LoggedChangeRow({ change }: { change: LoggedChange }) {
	const { subject, subjectId, subjectName, action, fields, actorName, at } = change;
	const open = useOpen();
	const screen = subjectScreens[subject];
	return (
		<Row
			icon={icons[subject]}
			onPress={screen && subjectId ? () => open([screen, { id: subjectId }]) : undefined}
			title={t(`admin:changeLog.actions.${action}`, {
				subject: subjectName ?? t(`admin:changeLog.subjects.${subject}`),
			})}
			subtitle={
				<>
					{fields.flatMap(describe).map((line) => (
						<Text key={line} variant="caption" color="text">
							{line}
						</Text>
					))}
					<Text variant="caption">
						{joinParts(actorName ?? t("admin:changeLog.operator"), formatMoment(at))}
					</Text>
				</>
			}
		/>
	);
}
