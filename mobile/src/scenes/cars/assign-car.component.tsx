import { type DispatchOptions, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card, FormScreen, Loaded, Section, SwitchRow, useRouteForm } from "../../components";
import { useLeaveWith } from "../../components/records";
import { RouteCard } from "../../layouts/cars/car-request-cards.component";
import { CarpoolOffer } from "../../layouts/cars/carpool-offer.component";
import { CrewField } from "../../layouts/cars/crew-field.component";
import { describeVehicle } from "../../layouts/cars/vehicle-text";
import { useShowRequest } from "../../layouts/requests/use-show-request";
import { joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { type Query, useRecord } from "../../store/queries";

interface AssignFormProps {
	options: DispatchOptions;
	query: Query<unknown>;
	alone: boolean;
	onAlone: (alone: boolean) => void;
}

const firstFree = (options: { id: string; obstacle: object | null }[]) =>
	options.find(({ obstacle }) => !obstacle)?.id;

function AssignForm({ options, query, alone, onAlone }: AssignFormProps) {
	const { t } = useTranslation("cars");
	const { request, vehicles, drivers, carpools } = options;
	const leaveWith = useLeaveWith();
	const onDone = useShowRequest(() => leaveWith(t("assign.done", { number: request.number })));
	const keptRide = alone ? null : request.ride;
	const form = useRouteForm(routes.assignCar, {
		params: { id: request.id },
		defaults: {
			alone,
			vehicleId: keptRide?.vehicle.id ?? firstFree(vehicles),
			driverId: keptRide?.driver.id ?? firstFree(drivers),
		},
		onDone,
	});

	return (
		<FormScreen
			title={t(request.ride ? "assign.again" : "assign.title")}
			query={query}
			// Two picks are no work to lose, and joining a carpool leaves them unsaved.
			form={{ ...form, changed: false }}
			submitLabel={t("assign.submit")}
		>
			<Section title={joinParts(request.number, request.requesterName)}>
				<RouteCard request={request} />
			</Section>
			{carpools.length > 0 && (
				<Section title={t("assign.sameWay")}>
					{carpools.map((ride) => (
						<CarpoolOffer key={ride.id} request={request} ride={ride} onJoined={onDone} />
					))}
				</Section>
			)}
			<Section title={t("assign.crew")}>
				<Card>
					{!!request.ride?.sharedWith.length && (
						<SwitchRow
							title={t("assign.alone")}
							subtitle={t("assign.aloneHint")}
							value={alone}
							onChange={onAlone}
						/>
					)}
					<CrewField
						form={form}
						name="vehicleId"
						label={t("vehicle")}
						icon="car-outline"
						options={vehicles.map((car) => ({
							...car,
							name: car.plate,
							about: describeVehicle(car),
						}))}
						query={query}
						empty={{ title: t("vehicles.emptyTitle"), text: t("assign.noVehicles") }}
					/>
					<CrewField
						form={form}
						name="driverId"
						label={t("driver")}
						icon="steering"
						options={drivers}
						query={query}
						empty={{ title: t("assign.noDriversTitle"), text: t("assign.noDrivers") }}
					/>
				</Card>
			</Section>
		</FormScreen>
	);
}

export function AssignCarScene({ route: { params } }: SceneProps<"AssignCar">) {
	const { t } = useTranslation("cars");
	const [alone, setAlone] = useState(false);
	const query = useRecord(routes.getDispatchOptions, { params, query: { alone: String(alone) } });
	return (
		<Loaded query={query} title={t("assign.title")}>
			{(options) => (
				<AssignForm
					// Cached options can predate the last assignment, so the form's defaults reset when it changes.
					key={[alone, options.request.vehicleId, options.request.driverId].join()}
					options={options}
					query={query}
					alone={alone}
					onAlone={setAlone}
				/>
			)}
		</Loaded>
	);
}
