import { routes, type Vehicle } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Card, ChoiceField, Loaded, NumberField, TextField, useRecordForm } from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function VehicleForm({ vehicle }: { vehicle?: Vehicle }) {
	const { t } = useTranslation(["cars", "admin", "common"]);
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createVehicle, update: routes.updateVehicle },
		{
			id: vehicle?.id,
			defaults: {
				...(vehicle ?? { plate: "", model: "", seats: 4 }),
				status: vehicle?.status === "maintenance" ? "maintenance" : "available",
			},
			onDone: ({ plate }) => leaveWith(t("admin:saved", { name: plate })),
		},
	);

	return (
		<RecordFormScreen
			title={t(vehicle ? "vehicles.edit" : "vehicles.new")}
			form={form}
			submitLabel={t(vehicle ? "common:save" : "vehicles.create")}
			removal={
				vehicle && {
					route: routes.archiveVehicle,
					params: { id: vehicle.id },
					title: t("vehicles.archiveTitle", { plate: vehicle.plate }),
					text: t("vehicles.archiveText"),
					submitLabel: t("vehicles.archive"),
					doneText: t("vehicles.archived", { plate: vehicle.plate }),
				}
			}
		>
			<Card>
				<TextField
					form={form}
					name="plate"
					label={t("vehicles.plate")}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
				<TextField
					form={form}
					name="model"
					label={t("vehicles.model")}
					hint={t("vehicles.modelHint")}
				/>
				<NumberField
					form={form}
					name="seats"
					label={t("vehicles.seats")}
					hint={t("vehicles.seatsHint")}
				/>
				<ChoiceField
					form={form}
					name="status"
					label={t("vehicles.condition")}
					choices={[
						{ value: "available", icon: "check-circle-outline", label: t("vehicles.inService") },
						{
							value: "maintenance",
							icon: "wrench-outline",
							label: t("vehicles.status.maintenance"),
							hint: t("vehicles.maintenanceHint"),
						},
					]}
				/>
			</Card>
		</RecordFormScreen>
	);
}

export function NewVehicleScene() {
	return <VehicleForm />;
}

export function EditVehicleScene({ route: { params } }: SceneProps<"EditVehicle">) {
	const { t } = useTranslation("cars");
	return (
		<Loaded query={useRecord(routes.getVehicle, { params })} title={t("vehicles.edit")}>
			{(vehicle) => <VehicleForm vehicle={vehicle} />}
		</Loaded>
	);
}
