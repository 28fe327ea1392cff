import { type Dish, routes } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { color, radius, touchTarget, useColors } from "../../app/app-theme";
import { Icon, Text, Touchable } from "../../components";
import { selectOnline } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";
import { useAction } from "../../store/use-action";

interface ReserveToggleProps {
	dish: Dish;
	/** The toggle stays busy until this resolves, so that it never shows the previous state. */
	reloadMenus: () => Promise<unknown>;
}

/** One tap reserves the dish, and another cancels. */
export function ReserveToggle({ dish: { id, name, reserved }, reloadMenus }: ReserveToggleProps) {
	const { t } = useTranslation("canteen");
	const styles = useStyleSheet(themedStyles);
	const colors = useColors();
	const online = useAppSelector(selectOnline);
	const reserve = useAction(routes.reserveDish, { onDone: reloadMenus });
	const cancel = useAction(routes.cancelDishReservation, { onDone: reloadMenus });
	const busy = reserve.busy || cancel.busy;
	const ink = reserved ? "onDone" : online ? "primary" : "hint";

	return (
		<Touchable
			role="checkbox"
			aria-label={t("reserveDish", { name })}
			aria-checked={reserved}
			aria-busy={busy}
			disabled={!online}
			style={styles.target}
			onPress={() => (reserved ? cancel : reserve).run({ params: { id } })}
		>
			<View style={[styles.pill, reserved ? styles.reserved : { borderColor: colors[ink] }]}>
				{busy ? (
					<ActivityIndicator color={colors[ink]} aria-hidden />
				) : (
					<>
						{reserved && <Icon name="check" color={ink} size={16} />}
						<Text variant="label" color={ink}>
							{t(reserved ? "reserved" : "reserve")}
						</Text>
					</>
				)}
			</View>
		</Touchable>
	);
}

const themedStyles = StyleService.create({
	target: { minHeight: touchTarget, justifyContent: "center" },
	pill: {
		minWidth: 100,
		minHeight: 36,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		paddingHorizontal: 8,
		borderWidth: 1,
		borderRadius: radius.pill,
	},
	reserved: { borderColor: color.doneFill, backgroundColor: color.doneFill },
});
