import { type CarRequestInput, maxCarLegs } from "@purser/contract";
import { addHours } from "date-fns/addHours";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Button,
	ButtonRow,
	Card,
	type Form,
	IconButton,
	MomentField,
	Row,
	useNow,
} from "../../components";
import { PlaceField } from "../../components/places";
import { localDay } from "../../locales/format";

type Leg = CarRequestInput["legs"][number];

// Null and not undefined, or react-hook-form would fill a new leg from the draft's old one.
export const emptyLeg = { from: null, to: null, at: "" } as unknown as Leg;

const hoursBetweenLegs = 2;

export function LegFields({ form }: { form: Form<CarRequestInput> }) {
	const { t } = useTranslation("cars");
	const today = localDay(useNow(60_000));
	const { fields, append, remove } = useFieldArray({ control: form.fields.control, name: "legs" });

	/** A new leg begins where the last one ends. */
	function addLeg(to: Leg["to"]) {
		const last = form.fields.getValues("legs").at(-1) ?? emptyLeg;
		append({ from: last.to, to, at: last.at && addHours(last.at, hoursBetweenLegs).toISOString() });
	}

	return (
		<>
			{fields.map(({ id }, index) => (
				<Card key={id}>
					<Row
						flush
						title={t("form.leg", { number: index + 1 })}
						control={
							fields.length > 1 && (
								<IconButton
									icon="close"
									color="hint"
									label={t("form.removeLeg", { number: index + 1 })}
									onPress={() => remove(index)}
								/>
							)
						}
					/>
					<PlaceField form={form} name={`legs.${index}.from`} label={t("form.from")} />
					<PlaceField form={form} name={`legs.${index}.to`} label={t("form.to")} />
					<MomentField form={form} name={`legs.${index}.at`} label={t("form.leaves")} min={today} />
				</Card>
			))}
			{fields.length < maxCarLegs && (
				<ButtonRow>
					<Button
						look="outline"
						icon="plus"
						label={t("form.addLeg")}
						onPress={() => addLeg(emptyLeg.to)}
					/>
					<Button
						look="outline"
						icon="arrow-u-left-top"
						label={t("form.addReturn")}
						onPress={() => addLeg(form.fields.getValues("legs.0.from"))}
					/>
				</ButtonRow>
			)}
		</>
	);
}
