import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type FieldProps, OutlinedInput, Picker, Row, useField, useSearch } from "../../components";
import { PickOrTypeSheet, placeIcons } from "../../components/places";
import type { Query } from "../../store/queries";

interface PointSheetProps {
	points: Query<string[]>;
	chosen: string;
	onPick: (point: string) => void;
	onClose: () => void;
}

function PointSheet({ points, chosen, onPick, onClose }: PointSheetProps) {
	const { t } = useTranslation("repairs", { keyPrefix: "report" });
	const search = useSearch(t("searchPoints"));
	const matching = points.data?.filter((point) =>
		point.toLowerCase().includes(search.q.toLowerCase()),
	);
	function pick(point: string) {
		onPick(point);
		onClose();
	}
	return (
		<PickOrTypeSheet
			title={t("point")}
			search={search}
			list={{ ...points, data: matching?.map((id) => ({ id })), loadMore: undefined }}
			renderItem={({ id }) => <Row title={id} checked={id === chosen} onPress={() => pick(id)} />}
			empty={{ icon: placeIcons.saved, title: t("point"), text: t("pointHint") }}
			onTyped={pick}
			onClose={onClose}
		/>
	);
}

/** One of an area's points, or any other spot. Where none are listed, it is simply typed. */
export function PointField<Values extends FieldValues>({
	points,
	...field
}: FieldProps<Values> & Pick<PointSheetProps, "points">) {
	const { value, onChange, focusTarget, error } = useField(field);
	const frame = { label: field.label, hint: field.hint, error };
	const point = value as string;
	if (!points.data?.length) {
		return <OutlinedInput {...frame} ref={focusTarget} value={point} onChangeText={onChange} />;
	}
	return (
		<Picker {...frame} shown={point || undefined}>
			{(close) => <PointSheet points={points} chosen={point} onPick={onChange} onClose={close} />}
		</Picker>
	);
}
