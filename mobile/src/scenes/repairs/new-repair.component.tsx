import { actsAs, maxRepairPhotos, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, EmptyState, FormScreen, Screen, TextField, useRouteForm } from "../../components";
import { PhotoField } from "../../components/photos";
import { placeIcons } from "../../components/places";
import { WhereFields } from "../../layouts/repairs/where-fields.component";
import { GoesTo } from "../../layouts/requests/goes-to.component";
import { useOpenSubmitted } from "../../layouts/requests/use-show-request";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useMembership } from "../../store/session";

export function NewRepairScene({ route, navigation }: SceneProps<"NewRepair">) {
	const { t } = useTranslation(["repairs", "places"]);
	const { buildingId, point = "" } = route.params ?? {};
	const isAdmin = actsAs(useMembership().member, "admin");
	const hasNoAreas = useList(routes.listAreas).data?.length === 0;
	const form = useRouteForm(routes.createRepair, {
		defaults: { buildingId: buildingId ?? "", areaId: "", point, description: "", photoIds: [] },
		onDone: useOpenSubmitted(),
	});

	if (hasNoAreas) {
		const createArea = () => navigation.navigate("NewArea");
		return (
			<Screen title={t("report.title")}>
				<EmptyState
					icon={placeIcons.area}
					title={t("report.noAreas")}
					text={t(isAdmin ? "report.addAreas" : "report.askAdmin")}
					buttons={[isAdmin && { label: t("places:area.create"), onPress: createArea }]}
				/>
			</Screen>
		);
	}

	return (
		<FormScreen title={t("report.title")} form={form} submitLabel={t("report.submit")}>
			<Card>
				<WhereFields form={form} />
			</Card>
			<Card>
				<TextField
					form={form}
					name="description"
					label={t("report.description")}
					placeholder={t("report.descriptionHint")}
					multiline
				/>
				<PhotoField form={form} name="photoIds" label={t("report.photos")} most={maxRepairPhotos} />
			</Card>
			<GoesTo />
		</FormScreen>
	);
}
