import type { Vehicle } from "@purser/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Inline, Row } from "../../components";
import { NumberPlate } from "./number-plate.component";
import { describeVehicle } from "./vehicle-text";

interface VehicleRowProps {
	vehicle: Vehicle;
	chip?: ReactNode;
	onPress?: () => void;
}

export function VehicleRow({ vehicle, chip, onPress }: VehicleRowProps) {
	return (
		<Row
			icon="car-outline"
			title={describeVehicle(vehicle)}
			subtitle={
				<View style={styles.badges}>
					<Inline>
						<NumberPlate plate={vehicle.plate} />
						{chip}
					</Inline>
				</View>
			}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({ badges: { marginTop: 4 } });
