import { type CarRequestInput, type Named, routes } from "@purser/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card, ConfirmSheet, FormScreen, TextField, useRouteForm } from "../../components";
import { BackByField } from "../../layouts/cars/back-by-field.component";
import { emptyLeg, LegFields } from "../../layouts/cars/leg-fields.component";
import { RiderFields } from "../../layouts/cars/rider-fields.component";
import { GoesTo } from "../../layouts/requests/goes-to.component";
import { useAfterRequest } from "../../layouts/visitors/use-after-request";
import type { SceneProps } from "../../navigation/stack-params";
import { carDraft } from "../../store/car-draft";
import { useAppDispatch, useAppSelector } from "../../store/store";

const blank: CarRequestInput = {
	purpose: "",
	legs: [emptyLeg],
	backBy: null,
	passengers: 1,
	coRiderIds: [],
	carpool: false,
};

export function NewCarRequestScene({ route, navigation }: SceneProps<"NewCarRequest">) {
	const { t } = useTranslation(["cars", "common"]);
	const dispatch = useAppDispatch();
	const draft = useAppSelector(carDraft.select);
	const [defaults] = useState(draft.values ?? blank);
	const [discarding, setDiscarding] = useState(false);
	const goOn = useAfterRequest(route.params);
	const form = useRouteForm(routes.createCarRequest, {
		defaults,
		onDone(request) {
			goOn(request);
			dispatch(carDraft.clear());
		},
	});

	const { subscribe } = form.fields;
	useEffect(() => {
		let lastSaved = JSON.stringify(defaults);
		// The form changes its values in place, and also reports when nothing has changed.
		function saveCopy({ values }: { values: CarRequestInput }) {
			if (JSON.stringify(values) === lastSaved) return;
			lastSaved = JSON.stringify(values);
			dispatch(carDraft.change((saved) => ({ ...saved, values: structuredClone(values) })));
		}
		return subscribe({ formState: { values: true }, callback: saveCopy });
	}, [subscribe, dispatch, defaults]);

	const keepName = (picked: Named) =>
		dispatch(carDraft.change((saved) => ({ ...saved, colleagues: [...saved.colleagues, picked] })));

	function discard() {
		dispatch(carDraft.clear());
		navigation.goBack();
	}

	return (
		<FormScreen
			title={t("form.title")}
			// Leaving loses nothing, as the draft is kept.
			form={{ ...form, changed: false }}
			submitLabel={t("form.submit")}
			headerButtons={[
				!!draft.values && {
					icon: "trash-can-outline",
					label: t("form.discard"),
					onPress: () => setDiscarding(true),
				},
			]}
		>
			<Card>
				<TextField form={form} name="purpose" label={t("form.purpose")} />
			</Card>
			<LegFields form={form} />
			<BackByField form={form} />
			<RiderFields form={form} known={draft.colleagues} onPick={keepName} />
			<GoesTo />
			{discarding && (
				<ConfirmSheet
					title={t("form.discardTitle")}
					confirm={{ label: t("common:discard.confirm"), danger: true, onPress: discard }}
					onClose={() => setDiscarding(false)}
				/>
			)}
		</FormScreen>
	);
}
