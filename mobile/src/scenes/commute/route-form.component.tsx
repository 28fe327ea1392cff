import { type BusRoute, routes } from "@purser/contract";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
	Card,
	colleagues,
	Loaded,
	NumberField,
	RecordField,
	SwitchField,
	TextField,
	useRecordForm,
} from "../../components";
import { RecordFormScreen, useLeaveWith } from "../../components/records";
import { StopsField } from "../../layouts/commute/stops-field.component";
import {
	DeparturesField,
	RunningDaysField,
} from "../../layouts/commute/timetable-fields.component";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

const blank = { name: "", stops: [], departures: [], runningDays: [1, 2, 3, 4, 5], driverIds: [] };

function RouteForm({ route }: { route?: BusRoute }) {
	const { t } = useTranslation(["commute", "common"]);
	const navigation = useStackNavigation();
	const leaveWith = useLeaveWith();
	const form = useRecordForm(
		{ create: routes.createBusRoute, update: routes.updateBusRoute },
		{
			id: route?.id,
			defaults: route ? { ...route, driverIds: route.drivers.map(({ id }) => id) } : blank,
			onDone: ({ name }) => leaveWith(t("route.saved", { name })),
		},
	);
	const [departures, runningDays] = useWatch({
		control: form.fields.control,
		name: ["departures", "runningDays"],
	});
	const removesRuns =
		route?.departures.some((time) => !departures.includes(time)) ||
		route?.runningDays.some((day) => !runningDays?.includes(day));

	return (
		<RecordFormScreen
			title={t(route ? "route.edit" : "route.new")}
			form={form}
			submitLabel={t(route ? "common:save" : "route.create")}
			removal={
				route && {
					route: routes.archiveBusRoute,
					params: { id: route.id },
					title: t("route.archiveTitle", { name: route.name }),
					text: t("route.archiveText"),
					submitLabel: t("route.archive"),
					doneText: t("route.archived", { name: route.name }),
					// Past the route's own screen too.
					onRemoved: () => navigation.pop(2),
				}
			}
		>
			<Card>
				<TextField form={form} name="name" label={t("route.name")} />
				<NumberField form={form} name="capacity" label={t("route.capacity")} />
				<RecordField
					form={form}
					name="driverIds"
					label={t("route.drivers")}
					hint={t("route.driversHint")}
					source={colleagues("driver")}
					known={route?.drivers}
					several
				/>
			</Card>
			<DeparturesField
				form={form}
				name="departures"
				label={t("route.departures")}
				hint={t("route.departuresHint")}
			/>
			{removesRuns && (
				<Card>
					<SwitchField
						form={form}
						name="cancelBookings"
						label={t("route.cancelBookings")}
						hint={t("route.cancelBookingsHint")}
					/>
				</Card>
			)}
			<RunningDaysField form={form} name="runningDays" label={t("route.runningDays")} />
			<StopsField form={form} name="stops" label={t("route.stops")} />
		</RecordFormScreen>
	);
}

export function NewRouteScene() {
	return <RouteForm />;
}

export function EditRouteScene({ route: { params } }: SceneProps<"EditBusRoute">) {
	const { t } = useTranslation("commute");
	return (
		<Loaded query={useRecord(routes.getBusRoute, { params })} title={t("route.edit")}>
			{(route) => <RouteForm route={route} />}
		</Loaded>
	);
}
