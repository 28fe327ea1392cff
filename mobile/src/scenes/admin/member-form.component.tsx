import { type Member, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, FormScreen, Loaded, TextField, useRecordForm } from "../../components";
import { useLeaveWith } from "../../components/records";
import { DepartmentField } from "../../layouts/admin/department-field.component";
import { RolesField } from "../../layouts/admin/roles-field.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { loadMe, useMembership } from "../../store/session";
import { useAppDispatch } from "../../store/store";

/** These are someone else's details, so the phone must not offer or correct them. */
const asTyped = { autoCapitalize: "none", autoComplete: "off", autoCorrect: false } as const;

function MemberForm({ member }: { member?: Member }) {
	const { t } = useTranslation(["admin", "common"]);
	const ownId = useMembership().member.id;
	const dispatch = useAppDispatch();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createMember, update: routes.updateMember },
		{
			id: member?.id,
			defaults: member ?? {
				name: "",
				email: "",
				phone: "",
				cardId: "",
				departmentId: null,
				roles: ["employee"],
			},
			onDone({ id, name }) {
				if (id === ownId) void dispatch(loadMe());
				leaveWith(t("saved", { name }));
			},
		},
	);

	return (
		<FormScreen
			title={t(member ? "members.edit" : "members.new")}
			form={form}
			submitLabel={t(member ? "common:save" : "members.create")}
		>
			<Card>
				<TextField
					form={form}
					name="name"
					label={t("fields.name")}
					{...asTyped}
					autoCapitalize="words"
				/>
				<TextField
					form={form}
					name="email"
					label={t("fields.email")}
					hint={t(member?.joined ? "members.joinedContactHint" : "members.contactHint")}
					inputMode="email"
					{...asTyped}
				/>
				<TextField
					form={form}
					name="phone"
					label={t("fields.phone")}
					hint={t("members.phoneHint")}
					inputMode="tel"
					{...asTyped}
				/>
			</Card>
			<Card>
				<DepartmentField form={form} name="departmentId" member={member} />
				<RolesField form={form} name="roles" />
				<TextField
					form={form}
					name="cardId"
					label={t("fields.cardId")}
					hint={t("members.cardHint")}
					{...asTyped}
				/>
			</Card>
		</FormScreen>
	);
}

export function NewMemberScene() {
	return <MemberForm />;
}

export function EditMemberScene({ route: { params } }: SceneProps<"EditMember">) {
	const { t } = useTranslation("admin");
	return (
		<Loaded query={useRecord(routes.getMember, { params })} title={t("members.edit")}>
			{(member) => <MemberForm member={member} />}
		</Loaded>
	);
}
