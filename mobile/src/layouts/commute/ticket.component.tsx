import { isRunClosed, type SeatBooking } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { t } from "i18next";
import { View } from "react-native";

import { color, radius } from "../../app/app-theme";
import { Icon, type Stop, Text } from "../../components";
import { formatLongDay, formatTimeOfDay } from "../../locales/format";
import { formatBoarding } from "./commute-words";
import { RotatingCode } from "./rotating-code.component";

type Stamp = Pick<Stop, "icon" | "color" | "title"> & { note?: string | null };

/** What takes the code's place once it is of no more use. */
function stampOf(booking: SeatBooking): Stamp | undefined {
	if (booking.status === "cancelled") {
		const title = t("commute:pass.cancelled");
		return { icon: "close-circle", color: "refused", title, note: booking.cancelReason };
	}
	if (booking.status === "boarded") {
		const title = t(booking.completed ? "commute:pass.completed" : "commute:pass.aboard");
		return { icon: "check-circle", color: "done", title, note: formatBoarding(booking) };
	}
	if (!isRunClosed(booking.runState)) return undefined;
	return { icon: "clock-alert-outline", color: "waiting", title: t("commute:pass.missed") };
}

export function Ticket({ booking }: { booking: SeatBooking }) {
	const styles = useStyleSheet(themedStyles);
	const stamp = stampOf(booking);
	return (
		<View>
			<View style={styles.head}>
				<View style={styles.names}>
					<Text variant="heading" color="onBrand" role="heading" aria-level={2}>
						{booking.routeName}
					</Text>
					<Text variant="caption" color="onBrandHint">
						{formatLongDay(booking.date)}
					</Text>
				</View>
				<Text variant="title" color="accent">
					{formatTimeOfDay(booking.departure)}
				</Text>
			</View>
			<View style={styles.body}>
				{stamp ? (
					<View role="status" style={styles.stamp}>
						<Icon name={stamp.icon} color={stamp.color} size={64} />
						<Text variant="heading" centred>
							{stamp.title}
						</Text>
						{!!stamp.note && (
							<Text color="hint" centred>
								{stamp.note}
							</Text>
						)}
					</View>
				) : (
					<RotatingCode key={booking.id} bookingId={booking.id} />
				)}
			</View>
		</View>
	);
}

const themedStyles = StyleService.create({
	head: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 12,
		padding: 16,
		borderTopLeftRadius: radius.card,
		borderTopRightRadius: radius.card,
		backgroundColor: color.brand,
	},
	names: { flexGrow: 1, flexBasis: 140 },
	body: {
		padding: 14,
		borderWidth: 1,
		borderTopWidth: 0,
		borderBottomLeftRadius: radius.card,
		borderBottomRightRadius: radius.card,
		borderColor: color.line,
		backgroundColor: color.card,
	},
	stamp: { alignItems: "center", gap: 4, paddingVertical: 12 },
});
