import { type PrivateTrip, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, RemoveSheet, TextField, useRouteForm } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";
import { useServices } from "../../services/services-context";
import { formatStart } from "./trip-texts";

interface TripSheetProps {
	trip: PrivateTrip;
	onClose: () => void;
}

export function EditTripSheet({ trip, onClose }: TripSheetProps) {
	const { t } = useTranslation(["trips", "common"]);
	const { id, purpose, startAddress, endAddress } = trip;
	const form = useRouteForm(routes.updateTrip, {
		params: { id },
		defaults: { purpose: purpose ?? "", startAddress, endAddress },
		onDone: onClose,
	});
	return (
		<FormSheet title={t("trip.edit")} form={form} submitLabel={t("common:save")} onClose={onClose}>
			<TextField form={form} name="purpose" label={t("trip.purpose")} />
			<TextField form={form} name="startAddress" label={t("trip.startAddress")} />
			<TextField
				form={form}
				name="endAddress"
				label={t("trip.endAddress")}
				hint={t("trip.addressHint")}
			/>
		</FormSheet>
	);
}

export function DeleteTripSheet({ trip: { id, startAt }, onClose }: TripSheetProps) {
	const { t } = useTranslation("trips");
	const { tracking } = useServices();
	const navigation = useStackNavigation();
	return (
		<RemoveSheet
			route={routes.deleteTrip}
			params={{ id }}
			title={t("trip.deleteTitle", { moment: formatStart(startAt) })}
			text={t("trip.deleteText")}
			submitLabel={t("trip.delete")}
			doneText={t("trip.deleted")}
			onClose={onClose}
			onRemoved={() => {
				void tracking.discard(id);
				navigation.goBack();
			}}
		/>
	);
}

/** For a trip that this phone isn't recording. */
export function EndElsewhereSheet({ trip: { id }, onClose }: TripSheetProps) {
	const { t } = useTranslation("trips");
	const form = useRouteForm(routes.endTrip, {
		params: { id },
		defaults: { fromOtherPhone: true },
		onDone: onClose,
	});
	return (
		<FormSheet
			danger
			title={t("live.endTitle")}
			text={t("trip.endElsewhereText")}
			form={form}
			submitLabel={t("live.end")}
			onClose={onClose}
		/>
	);
}
