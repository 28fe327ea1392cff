import { type CarRequestInput, maxVehicleSeats, type Named, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	colleagues,
	FieldNote,
	type Form,
	RecordField,
	Row,
	Stepper,
	SwitchField,
	useField,
} from "../../components";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

interface RiderFieldsProps {
	form: Form<CarRequestInput>;
	known: readonly Named[];
	onPick: (colleague: Named) => void;
}

export function RiderFields({ form, known, onPick }: RiderFieldsProps) {
	const { t } = useTranslation("cars");
	const { member } = useMembership();
	const mostSeats = useRecord(routes.getFleet).data?.mostSeats ?? maxVehicleSeats;
	const { value, onChange, error } = useField({ form, name: "passengers" });
	const passengers = Number(value);

	function seatCoRider({ id, name }: Named) {
		onPick({ id, name });
		const riders = new Set([member.id, ...(form.fields.getValues("coRiderIds") ?? [])]);
		onChange(Math.max(passengers, riders.size));
	}

	return (
		<Card>
			<Row
				flush
				title={t("form.passengers")}
				subtitle={t("form.passengersHint")}
				control={
					<Stepper
						name={t("form.passengers")}
						value={passengers}
						min={1}
						max={mostSeats}
						onChange={onChange}
					/>
				}
			/>
			<FieldNote
				error={error}
				hint={passengers >= mostSeats ? t("form.mostSeats", { count: mostSeats }) : undefined}
			/>
			<RecordField
				form={form}
				name="coRiderIds"
				label={t("form.coRiders")}
				noneLabel={t("form.noCoRiders")}
				source={colleagues()}
				known={known}
				several
				onPick={seatCoRider}
			/>
			<SwitchField
				form={form}
				name="carpool"
				label={t("form.carpool")}
				hint={t("form.carpoolHint")}
			/>
		</Card>
	);
}
