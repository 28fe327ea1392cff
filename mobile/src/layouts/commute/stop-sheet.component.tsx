import { type BusStop, busStop, position, routes } from "@purser/contract";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ConfirmSheet, createResolver, RecordField, TextField } from "../../components";
import { PositionField } from "../../components/maps";

const stopValues = z.object({
	placeId: z.string().optional(),
	name: busStop.shape.name,
	position: position.nullable().pipe(position),
});

interface StopSheetProps {
	/** Left out for a new stop. */
	stop?: BusStop;
	onDone: (stop: BusStop) => void;
	onClose: () => void;
}

export function StopSheet({ stop, onDone, onClose }: StopSheetProps) {
	const { t } = useTranslation(["commute", "common"]);
	const [shownFields] = useState(() => new Set<string>());
	const fields = useForm<z.input<typeof stopValues>>({
		defaultValues: { name: stop?.name ?? "", position: stop ?? null },
		resolver: createResolver(stopValues),
	});
	const form = { fields, shownFields };
	const submit = fields.handleSubmit((values) => {
		onDone(busStop.parse({ ...values.position, name: values.name }));
		onClose();
	});

	return (
		<ConfirmSheet
			title={t(stop ? "stop.edit" : "stop.add")}
			holdOpen
			confirm={{ label: t("common:done"), onPress: () => void submit() }}
			onClose={onClose}
		>
			<RecordField
				form={form}
				name="placeId"
				label={t("stop.known")}
				hint={t("stop.knownHint")}
				source={{
					route: routes.listPlaces,
					describe: ({ name }) => ({ title: name, icon: "map-marker-outline" }),
				}}
				onPick={(place) => fields.reset({ ...place, placeId: place.id })}
			/>
			<TextField form={form} name="name" label={t("stop.name")} />
			<PositionField form={form} name="position" label={t("stop.position")} />
		</ConfirmSheet>
	);
}
