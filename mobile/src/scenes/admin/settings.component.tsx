import { type ResponseOf, type Routes, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	FormScreen,
	Loaded,
	RecordField,
	Row,
	TextField,
	useRecordForm,
} from "../../components";
import { useLeaveWith } from "../../components/records";
import { ModulesField } from "../../layouts/admin/modules-field.component";
import { useRecord } from "../../store/queries";
import { loadMe } from "../../store/session";
import { useAppDispatch } from "../../store/store";

const zoneName = (id: string) => id.replaceAll("_", " ");

function SettingsForm({ org }: { org: ResponseOf<Routes["getOrg"]> }) {
	const { t } = useTranslation(["admin", "common"]);
	const dispatch = useAppDispatch();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.updateOrg, update: routes.updateOrg },
		{
			id: org.id,
			defaults: org,
			async onDone() {
				await dispatch(loadMe());
				leaveWith(t("settings.saved"));
			},
		},
	);

	return (
		<FormScreen title={t("settings.title")} form={form} submitLabel={t("common:save")}>
			<Card>
				<TextField form={form} name="name" label={t("fields.name")} autoCapitalize="words" />
				<RecordField
					form={form}
					name="timeZone"
					label={t("fields.timeZone")}
					hint={t("settings.timeZoneHint")}
					known={[{ id: org.timeZone, name: zoneName(org.timeZone) }]}
					source={{
						route: routes.listTimeZones,
						describe: ({ id, utcOffset }) => ({
							title: zoneName(id),
							subtitle: t("settings.utcOffset", { offset: utcOffset }),
						}),
					}}
				/>
				{org.currencyIsFixed ? (
					<Row
						flush
						icon="lock-outline"
						title={org.currency}
						subtitle={t("settings.currencyFixed")}
					/>
				) : (
					<RecordField
						form={form}
						name="currency"
						label={t("fields.currency")}
						hint={t("settings.currencyHint")}
						known={[{ id: org.currency, name: org.currency }]}
						source={{
							route: routes.listCurrencies,
							describe: ({ id, name }) => ({ title: id, subtitle: name }),
						}}
					/>
				)}
				<TextField
					form={form}
					name="ratePerKm"
					label={t("fields.ratePerKm")}
					hint={t("settings.rateHint")}
					inputMode="decimal"
				/>
			</Card>
			<ModulesField
				form={form}
				name="enabledModules"
				label={t("fields.enabledModules")}
				hint={t("settings.modulesHint")}
			/>
		</FormScreen>
	);
}

export function SettingsScene() {
	const { t } = useTranslation("admin");
	return (
		<Loaded query={useRecord(routes.getOrg)} title={t("settings.title")}>
			{(org) => <SettingsForm org={org} />}
		</Loaded>
	);
}
