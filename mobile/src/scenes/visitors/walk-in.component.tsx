import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	ChoiceField,
	colleagues,
	FormScreen,
	RecordField,
	useRouteForm,
} from "../../components";
import { useOpenSubmitted } from "../../layouts/requests/use-show-request";
import { VisitorFields } from "../../layouts/visitors/visitor-fields.component";

const stayHours = [2, 4, 8, 12, 24];

export function WalkInScene() {
	const { t } = useTranslation(["visitors", "common"]);
	const form = useRouteForm(routes.registerWalkIn, {
		defaults: { visitorName: "", visitorCompany: "", hostId: "", hours: 4 },
		onDone: useOpenSubmitted(),
	});
	return (
		<FormScreen title={t("walkIn.title")} form={form} submitLabel={t("submit")}>
			<Card>
				<VisitorFields form={form} />
				<RecordField
					form={form}
					name="hostId"
					label={t("host")}
					hint={t("walkIn.hostHint")}
					source={colleagues()}
				/>
				<ChoiceField
					form={form}
					name="hours"
					label={t("walkIn.stay")}
					choices={stayHours.map((value) => ({
						value,
						label: t("common:hours", { count: value }),
					}))}
				/>
			</Card>
		</FormScreen>
	);
}
