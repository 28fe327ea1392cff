import type { Vehicle } from "@purser/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Inline, Row, Text } from "../../components";
import { NumberPlate } from "./number-plate.component";

interface VehicleRowProps {
	vehicle: Vehicle;
	chip?: ReactNode;
	onPress?: () => void;
}

export function VehicleRow({ vehicle, chip, onPress }: VehicleRowProps) {
	const { t } = useTranslation("cars");
	return (
		<Row
			icon="car-outline"
			title={vehicle.model ?? t("vehicle")}
			subtitle={
				<View style={styles.badges}>
					<Inline>
						<NumberPlate plate={vehicle.plate} />
						<Text variant="caption">{t("seats", { count: vehicle.seats })}</Text>
						{chip}
					</Inline>
				</View>
			}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({ badges: { marginTop: 4 } });
