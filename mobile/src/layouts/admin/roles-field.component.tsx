import { type Role, roles } from "@purser/contract";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type FieldProps, Picker, Row, Sheet, toggled, useField } from "../../components";
import { roleNames } from "./role-names";

const grantable = roles.filter((role) => role !== "employee");

export function RolesField<Values extends FieldValues>(field: Omit<FieldProps<Values>, "label">) {
	const { t } = useTranslation(["admin", "common"]);
	const { value, onChange, error } = useField(field);
	const chosen = value as Role[];
	const label = t("fields.roles");
	return (
		<Picker label={label} error={error} shown={roleNames(chosen) || t("common:roles.employee")}>
			{(close) => (
				<Sheet
					title={label}
					onClose={close}
					footer={<Button label={t("common:done")} onPress={close} />}
				>
					<View>
						{grantable.map((role) => (
							<Row
								key={role}
								title={t(`common:roles.${role}`)}
								subtitle={t(`roleHints.${role}`)}
								checked={chosen.includes(role)}
								onPress={() => onChange(toggled(chosen, role))}
							/>
						))}
					</View>
				</Sheet>
			)}
		</Picker>
	);
}
