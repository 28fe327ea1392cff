import { type KnownPlace, type Routes, routesOfPlaceKind } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, Loaded, TextField, useRecordForm } from "../../components";
import { MapView, PositionField } from "../../components/maps";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { AreasOfBuilding } from "../../layouts/places/area-rows.component";
import { archiving } from "../../layouts/places/archiving";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function PlaceForm({ kind, place }: Pick<KnownPlace, "kind"> & { place?: KnownPlace }) {
	const { t } = useTranslation(["places", "common"]);
	const leaveWith = useLeaveWith();
	const form = useRecordForm<Routes["createBuilding" | "createSavedPlace"]>(
		routesOfPlaceKind[kind],
		{
			id: place?.id,
			defaults: place ?? { name: "", position: null },
			onDone: ({ name }) => leaveWith(t("savedAs", { name })),
		},
	);
	const position = useWatch({ control: form.fields.control, name: "position" });

	return (
		<RecordFormScreen
			title={t(place ? `${kind}.edit` : `${kind}.new`)}
			form={form}
			submitLabel={t(place ? "common:save" : `${kind}.create`)}
			removal={place && { route: routesOfPlaceKind[kind].archive, ...archiving(kind, place) }}
		>
			<Card>
				<TextField form={form} name="name" label={t("name")} />
				<PositionField
					form={form}
					name="position"
					label={t("position.label")}
					hint={t("position.hint")}
				/>
				{position && (
					<MapView
						label={t("position.mapOf")}
						height={180}
						showsPlaces
						focus={position}
						picked={position}
					/>
				)}
			</Card>
			{place?.kind === "building" && <AreasOfBuilding buildingId={place.id} />}
		</RecordFormScreen>
	);
}

export function NewPlaceScene({
	route,
}: Pick<SceneProps<"NewBuilding" | "NewSavedPlace">, "route">) {
	return <PlaceForm kind={route.name === "NewBuilding" ? "building" : "saved"} />;
}

export function EditPlaceScene({
	route: { name, params },
}: Pick<SceneProps<"EditBuilding" | "EditSavedPlace">, "route">) {
	const { t } = useTranslation("places");
	const kind = name === "EditBuilding" ? "building" : "saved";
	return (
		<Loaded query={useRecord(routesOfPlaceKind[kind].get, { params })} title={t(`${kind}.edit`)}>
			{(place) => <PlaceForm kind={kind} place={place} />}
		</Loaded>
	);
}
