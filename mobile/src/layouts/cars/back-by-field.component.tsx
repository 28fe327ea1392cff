import { type CarRequestInput, hoursBackAfterLastLeg } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Card, type Form, MomentField } from "../../components";
import { localDay } from "../../locales/format";

export function BackByField({ form }: { form: Form<CarRequestInput> }) {
	const { t } = useTranslation("cars");
	const [legs, backBy] = useWatch({ control: form.fields.control, name: ["legs", "backBy"] });
	const lastLegAt = legs.at(-1)?.at;
	return (
		<Card>
			<MomentField
				form={form}
				name="backBy"
				label={t("form.backBy")}
				hint={backBy ? undefined : t("form.backByHint", { hours: hoursBackAfterLastLeg })}
				min={lastLegAt ? localDay(lastLegAt) : undefined}
			/>
			{!!backBy && (
				<Button
					look="ghost"
					label={t("form.clearBackBy", { hours: hoursBackAfterLastLeg })}
					onPress={() => {
						form.fields.setValue("backBy", null);
						form.fields.clearErrors("backBy");
					}}
				/>
			)}
		</Card>
	);
}
