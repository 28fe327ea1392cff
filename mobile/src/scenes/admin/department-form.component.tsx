import { type Department, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	colleagues,
	Loaded,
	Notice,
	RecordField,
	Row,
	RowCard,
	TextField,
	useRecordForm,
} from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { type SceneProps, useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function DepartmentForm({ department }: { department?: Department }) {
	const { t } = useTranslation(["admin", "common"]);
	const open = useOpen();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createDepartment, update: routes.updateDepartment },
		{
			id: department?.id,
			defaults: department ?? { name: "", approverId: null },
			onDone: ({ name }) => leaveWith(t("saved", { name })),
		},
	);

	return (
		<RecordFormScreen
			title={t(department ? "departments.edit" : "departments.new")}
			form={form}
			submitLabel={t(department ? "common:save" : "departments.create")}
			removal={
				department && {
					route: routes.archiveDepartment,
					params: { id: department.id },
					title: t("departments.archiveTitle", { name: department.name }),
					text: t("departments.archiveText"),
					submitLabel: t("departments.archive"),
					doneText: t("departments.archived", { name: department.name }),
				}
			}
		>
			<Card>
				<TextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
				<RecordField
					form={form}
					name="approverId"
					label={t("fields.approver")}
					hint={t("departments.approverHint")}
					source={colleagues("approver")}
					known={[{ id: department?.approverId, name: department?.approverName }]}
					noneLabel={t("departments.noApprover")}
				/>
			</Card>
			{!!department?.approverName && !department.approverCanAct && (
				<Notice
					tone="waiting"
					title={t("departments.approverAway")}
					text={t("departments.approverAwayHint", { name: department.approverName })}
				/>
			)}
			{department && (
				<RowCard>
					<Row
						icon="account-multiple-outline"
						title={t("departments.members", { count: department.memberCount })}
						subtitle={t("departments.memberListHint")}
						onPress={() => open(["DepartmentMembers", { id: department.id }])}
					/>
				</RowCard>
			)}
		</RecordFormScreen>
	);
}

export function NewDepartmentScene() {
	return <DepartmentForm />;
}

export function EditDepartmentScene({ route: { params } }: SceneProps<"EditDepartment">) {
	const { t } = useTranslation("admin");
	return (
		<Loaded query={useRecord(routes.getDepartment, { params })} title={t("departments.edit")}>
			{(department) => <DepartmentForm department={department} />}
		</Loaded>
	);
}
