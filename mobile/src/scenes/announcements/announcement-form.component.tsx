import { type AnnouncementDetail, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, FormScreen, Loaded, RecordField, TextField, useRecordForm } from "../../components";
import { useLeaveWith } from "../../components/records";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function AnnouncementForm({ announcement }: { announcement?: AnnouncementDetail }) {
	const { t } = useTranslation(["announcements", "common"]);
	const leaveWith = useLeaveWith();
	const { id, title = "", body = "", audience = [], departments } = announcement ?? {};
	const form = useRecordForm(
		{ create: routes.publishAnnouncement, update: routes.updateAnnouncement },
		{
			id,
			defaults: { title, body, audience },
			onDone: () => leaveWith(t(id ? "form.saved" : "form.published")),
		},
	);

	return (
		<FormScreen
			title={t(id ? "edit" : "form.new")}
			form={form}
			submitLabel={t(id ? "common:save" : "form.publish")}
		>
			<Card>
				<TextField form={form} name="title" label={t("form.title")} />
				<TextField form={form} name="body" label={t("form.body")} multiline numberOfLines={10} />
				<RecordField
					form={form}
					name="audience"
					label={t("form.audience")}
					hint={t("form.audienceHint")}
					several
					noneLabel={t("everyone")}
					known={departments}
					source={{
						route: routes.listDepartments,
						describe: ({ name }) => ({ title: name, icon: "sitemap-outline" }),
					}}
				/>
			</Card>
		</FormScreen>
	);
}

export function NewAnnouncementScene() {
	return <AnnouncementForm />;
}

export function EditAnnouncementScene({ route: { params } }: SceneProps<"EditAnnouncement">) {
	const { t } = useTranslation("announcements");
	return (
		<Loaded query={useRecord(routes.getAnnouncement, { params })} title={t("edit")}>
			{(announcement) => <AnnouncementForm announcement={announcement} />}
		</Loaded>
	);
}
