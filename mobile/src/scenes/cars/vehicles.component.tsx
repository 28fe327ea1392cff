import { routes, type Vehicle } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Chip, type Tone } from "../../components";
import { RecordListScreen } from "../../components/records";
import { VehicleRow } from "../../layouts/cars/vehicle-row.component";
import type { SceneProps } from "../../navigation/stack-params";

const tones: Record<Vehicle["status"], Tone> = {
	available: "done",
	inUse: "info",
	maintenance: "waiting",
};

export function VehiclesScene({ navigation }: SceneProps<"Vehicles">) {
	const { t } = useTranslation("cars");
	return (
		<RecordListScreen
			title={t("vehicles.title")}
			route={routes.listVehicles}
			searchLabel={t("vehicles.search")}
			create={{ label: t("vehicles.create"), onPress: () => navigation.navigate("NewVehicle") }}
			empty={{
				icon: "car-outline",
				title: t("vehicles.emptyTitle"),
				text: t("vehicles.emptyText"),
			}}
			renderItem={(vehicle) => (
				<VehicleRow
					vehicle={vehicle}
					chip={
						<Chip tone={tones[vehicle.status]} label={t(`vehicles.status.${vehicle.status}`)} />
					}
					onPress={() => navigation.navigate("EditVehicle", { id: vehicle.id })}
				/>
			)}
		/>
	);
}
