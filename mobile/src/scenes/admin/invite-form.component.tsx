import { defaultInviteDays, routes } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Card,
	ChoiceField,
	FormScreen,
	Row,
	RowCard,
	Section,
	useRouteForm,
} from "../../components";
import { DepartmentField } from "../../layouts/admin/department-field.component";
import { inviteIcon } from "../../layouts/admin/invite-chip.component";
import { RolesField } from "../../layouts/admin/roles-field.component";
import type { SceneProps } from "../../navigation/stack-params";

const dayChoices = [defaultInviteDays, 30, 90];

export function NewInviteScene({ navigation }: SceneProps<"NewInvite">) {
	const { t } = useTranslation(["admin", "common"]);
	const form = useRouteForm(routes.createInvite, {
		defaults: { shared: true, roles: [], departmentId: null, validDays: defaultInviteDays },
		onDone: ({ id }) => navigation.replace("MemberInvite", { id }),
	});
	const [isShared, validDays] = useWatch({
		control: form.fields.control,
		name: ["shared", "validDays"],
	});

	return (
		<FormScreen title={t("invites.new")} form={form} submitLabel={t("invites.create")}>
			<Section title={t("invites.audience")}>
				<RowCard>
					{[true, false].map((shared) => (
						<Row
							key={String(shared)}
							icon={inviteIcon(shared)}
							title={t(shared ? "invites.shared" : "invites.personal")}
							subtitle={t(shared ? "invites.sharedHint" : "invites.personalHint")}
							checked={shared === isShared}
							onPress={() =>
								shared !== isShared &&
								form.fields.reset({ shared, roles: [], departmentId: null, validDays })
							}
						/>
					))}
				</RowCard>
			</Section>
			<Card>
				{!isShared && <RolesField form={form} name="roles" />}
				{!isShared && <DepartmentField form={form} name="departmentId" />}
				<ChoiceField
					form={form}
					name="validDays"
					label={t("invites.validFor")}
					choices={dayChoices.map((count) => ({
						value: count,
						label: t("common:days", { count }),
					}))}
				/>
			</Card>
		</FormScreen>
	);
}
