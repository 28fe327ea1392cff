import { type Member, routes } from "@purser/contract";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type FieldProps, RecordField } from "../../components";

interface DepartmentFieldProps<Values extends FieldValues> extends Omit<
	FieldProps<Values>,
	"label"
> {
	/** Whose department the form starts with. */
	member?: Member;
}

export function DepartmentField<Values extends FieldValues>({
	member,
	...field
}: DepartmentFieldProps<Values>) {
	const { t } = useTranslation("admin");
	return (
		<RecordField
			{...field}
			label={t("fields.department")}
			noneLabel={t("noDepartment")}
			known={[{ id: member?.departmentId, name: member?.departmentName }]}
			source={{
				route: routes.listDepartments,
				describe: ({ name }) => ({ title: name }),
				empty: {
					icon: "sitemap-outline",
					title: t("departments.empty"),
					text: t("departments.createFirst"),
				},
			}}
		/>
	);
}
