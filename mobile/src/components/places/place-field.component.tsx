import { type Place, routes } from "@purser/contract";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useList } from "../../store/queries";
import { Row } from "../basics/row.component";
import { Picker } from "../forms/picker-field.component";
import { useSearch } from "../forms/search-field.component";
import { type FieldProps, useField } from "../forms/use-route-form";
import { PickOrTypeSheet } from "./pick-or-type-sheet.component";
import { placeIcons } from "./place-icons";

interface PlaceSheetProps {
	title: string;
	chosenLabel: string | undefined;
	onPick: (place: Place) => void;
	onClose: () => void;
}

const nowhere = { lat: null, lng: null };

function PlaceSheet({ title, chosenLabel, onPick, onClose }: PlaceSheetProps) {
	const { t } = useTranslation("places");
	const search = useSearch(t("field.search"));
	const list = useList(routes.listPlaces, { query: { q: search.q } });
	const pick = (place: Place) => {
		onPick(place);
		onClose();
	};
	return (
		<PickOrTypeSheet
			title={title}
			onClose={onClose}
			onTyped={(label) => pick({ label, ...nowhere })}
			list={list}
			search={search}
			empty={{ icon: placeIcons.saved, title: t("saved.empty"), text: t("field.typeOne") }}
			renderItem={({ kind, name, position }) => (
				<Row
					icon={placeIcons[kind]}
					title={name}
					subtitle={t(`${kind}.one`)}
					checked={name === chosenLabel}
					onPress={() => pick({ label: name, ...(position ?? nowhere) })}
				/>
			)}
		/>
	);
}

/** A `Place`: a building or a saved place with its position, or any label that is typed. */
export function PlaceField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { label, hint } = field;
	const { value, onChange, error } = useField(field);
	const chosenLabel = (value as Place | undefined)?.label || undefined;
	return (
		<Picker label={label} hint={hint} error={error} shown={chosenLabel}>
			{(close) => (
				<PlaceSheet title={label} chosenLabel={chosenLabel} onPick={onChange} onClose={close} />
			)}
		</Picker>
	);
}
