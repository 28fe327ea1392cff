import type { BusStop } from "@purser/contract";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
	Button,
	Card,
	FieldNote,
	type FieldProps,
	Icon,
	MenuSheet,
	Row,
	Section,
	useField,
} from "../../components";
import { RouteMap } from "./route-parts.component";
import { getStopMark } from "./stop-mark";
import { StopSheet } from "./stop-sheet.component";

/** A route's stops in their order. */
export function StopsField<Values extends FieldValues>(field: FieldProps<Values>) {
	const { t } = useTranslation("commute");
	const { value, onChange, error } = useField(field);
	const stops = value as BusStop[];
	const [{ sheet, index }, setOpen] = useState<{ sheet?: "menu" | "form"; index: number }>({
		index: 0,
	});
	const close = () => setOpen({ index });
	const chosen = stops[index];
	const others = stops.filter((_, each) => each !== index);
	const put = (stop: BusStop, at: number) =>
		onChange([...others.slice(0, at), stop, ...others.slice(at)]);

	return (
		<Section title={field.label}>
			<Card>
				{stops.length > 1 && <RouteMap route={{ name: field.label, stops }} height={160} />}
				{stops.length > 0 && (
					<View>
						{stops.map(({ name }, each) => {
							const { icon, color } = getStopMark(each, stops.length);
							return (
								<Row
									key={each}
									leading={<Icon name={icon} color={color} />}
									title={name}
									trailing={<Icon name="dots-vertical" color="hint" />}
									onPress={() => setOpen({ sheet: "menu", index: each })}
								/>
							);
						})}
					</View>
				)}
				<Button
					look="outline"
					icon="plus"
					label={t("stop.add")}
					onPress={() => setOpen({ sheet: "form", index: stops.length })}
				/>
				<FieldNote error={error} />
			</Card>
			{sheet === "menu" && chosen && (
				<MenuSheet
					title={chosen.name}
					onClose={close}
					items={[
						{
							icon: "pencil-outline",
							label: t("stop.edit"),
							onPress: () => setOpen({ sheet: "form", index }),
						},
						index > 0 && {
							icon: "arrow-up",
							label: t("stop.earlier"),
							onPress: () => put(chosen, index - 1),
						},
						index < others.length && {
							icon: "arrow-down",
							label: t("stop.later"),
							onPress: () => put(chosen, index + 1),
						},
						{
							icon: "trash-can-outline",
							label: t("stop.remove"),
							danger: true,
							onPress: () => onChange(others),
						},
					]}
				/>
			)}
			{sheet === "form" && (
				<StopSheet stop={chosen} onDone={(stop) => put(stop, index)} onClose={close} />
			)}
		</Section>
	);
}
