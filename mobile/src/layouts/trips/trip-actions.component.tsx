import { type PrivateTrip, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ConfirmSheet, Text } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";
import { pointsUnsent } from "../../services/trips/recording";
import { useAction } from "../../store/use-action";
import { ShareVoucherButton } from "./share-voucher-button.component";
import { EndElsewhereSheet } from "./trip-sheets.component";
import { formatKm } from "./trip-texts";
import { useRecordings } from "./use-recordings";
import { useVoucherSharing } from "./use-voucher-sharing";

/** The foot of a trip's screen: its expenses, its end and its voucher. */
export function TripActions({ trip }: { trip: PrivateTrip }) {
	const { t } = useTranslation("trips");
	const navigation = useStackNavigation();
	const params = { id: trip.id };
	const onPhone = useRecordings().own.find(({ id }) => id === trip.id);
	const sharing = useVoucherSharing();
	const claim = useAction(routes.createVoucher, { onDone: ({ id }) => sharing.share(id) });
	const [sheet, setSheet] = useState<"end" | "confirm">();
	const closeSheet = () => setSheet(undefined);
	const { voucher } = trip;

	if (voucher) return <ShareVoucherButton voucherId={voucher.id} sharing={sharing} />;

	return (
		<>
			{trip.status === "ended" && (
				<Text variant="caption" centred>
					{onPhone ? t("queue.points", { count: pointsUnsent(onPhone) }) : t("voucher.locks")}
				</Text>
			)}
			<ButtonRow>
				<Button
					look="outline"
					label={t("expense.add")}
					needsServer
					onPress={() => navigation.navigate("NewTripExpense", params)}
				/>
				{trip.status === "ended" ? (
					<Button
						label={t("voucher.generate")}
						action={{ busy: claim.busy || sharing.busy }}
						disabled={!!onPhone}
						onPress={() =>
							trip.flags.includes("endMissing") ? setSheet("confirm") : claim.run({ params })
						}
					/>
				) : (
					!onPhone && (
						<Button danger needsServer label={t("live.end")} onPress={() => setSheet("end")} />
					)
				)}
			</ButtonRow>
			{sheet === "end" && <EndElsewhereSheet trip={trip} onClose={closeSheet} />}
			{sheet === "confirm" && (
				<ConfirmSheet
					title={t("voucher.confirmTitle")}
					text={t("voucher.confirmText", { distance: formatKm(trip.distanceKm) })}
					confirm={{
						label: t("voucher.generate"),
						needsServer: true,
						onPress() {
							closeSheet();
							claim.run({ params, body: { confirmMissingEnd: true } });
						},
					}}
					onClose={closeSheet}
				/>
			)}
		</>
	);
}
