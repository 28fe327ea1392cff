import { type PrivateTrip, routes, type TripExpense } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Loaded, Notice, ScrollScreen } from "../../components";
import { ExpenseList } from "../../layouts/trips/expense-list.component";
import { TripActions } from "../../layouts/trips/trip-actions.component";
import { TripFacts } from "../../layouts/trips/trip-facts.component";
import { TripMap } from "../../layouts/trips/trip-map.component";
import { DeleteTripSheet, EditTripSheet } from "../../layouts/trips/trip-sheets.component";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { type Query, useRecord } from "../../store/queries";

function Trip({ trip, query }: { trip: PrivateTrip; query: Query<unknown> }) {
	const { t } = useTranslation("trips");
	const navigation = useStackNavigation();
	const [sheet, setSheet] = useState<"edit" | "delete">();
	const closeSheet = () => setSheet(undefined);
	const { voucher } = trip;
	const editExpense = ({ id: expenseId }: TripExpense) =>
		navigation.navigate("EditTripExpense", { id: trip.id, expenseId });

	return (
		<ScrollScreen
			title={t("trip.title")}
			query={query}
			headerButtons={[
				!voucher && {
					icon: "pencil-outline",
					label: t("trip.edit"),
					onPress: () => setSheet("edit"),
				},
				!voucher && {
					icon: "trash-can-outline",
					label: t("trip.delete"),
					onPress: () => setSheet("delete"),
				},
			]}
			footer={<TripActions trip={trip} />}
		>
			{voucher && (
				<Notice
					tone="done"
					icon="lock-outline"
					title={t("voucher.claimed", { number: voucher.number })}
					text={t("voucher.locked")}
				/>
			)}
			{trip.pointCount > 0 && <TripMap trip={trip} />}
			<TripFacts trip={trip} />
			{trip.status === "ended" && !(trip.startAddress && trip.endAddress) && (
				<Notice
					tone="info"
					text={t("trip.placesMissing")}
					button={{ label: t("trip.addPlaces"), onPress: () => setSheet("edit") }}
				/>
			)}
			<ExpenseList
				expenses={trip.expenses}
				total={trip.expenseTotal}
				voucher={voucher}
				onEdit={voucher ? undefined : editExpense}
			/>
			{sheet === "edit" && <EditTripSheet trip={trip} onClose={closeSheet} />}
			{sheet === "delete" && <DeleteTripSheet trip={trip} onClose={closeSheet} />}
		</ScrollScreen>
	);
}

export function TripScene({ route: { params } }: SceneProps<"Trip">) {
	const { t } = useTranslation("trips");
	const query = useRecord(routes.getTrip, { params });
	return (
		<Loaded query={query} title={t("trip.title")}>
			{(trip) => <Trip trip={trip} query={query} />}
		</Loaded>
	);
}
