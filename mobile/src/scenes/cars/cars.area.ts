import type { Home } from "@purser/contract";
import { t } from "i18next";

import type { Area, Prompt } from "../../app/area";
import type { ForVisit } from "../../layouts/visitors/use-after-request";
import { joinParts } from "../../locales/format";
import { formatWhen } from "../../locales/format-schedule";
import { AssignCarScene } from "./assign-car.component";
import { CarRequestDetail } from "./car-request.component";
import { CarRequestsScene } from "./car-requests.component";
import { DispatchScene } from "./dispatch.component";
import { DriverJobsScene } from "./driver-jobs.component";
import { NewCarRequestScene } from "./new-car-request.component";
import { EditVehicleScene, NewVehicleScene } from "./vehicle-form.component";
import { VehiclesScene } from "./vehicles.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		CarRequests: undefined;
		NewCarRequest: ForVisit | undefined;
		Dispatch: undefined;
		AssignCar: { id: string };
		DriverJobs: undefined;
		Vehicles: undefined;
		NewVehicle: undefined;
		EditVehicle: { id: string };
	}
}

function prompts({ nextCar, driverJobs }: Home): Prompt[] {
	const shown: Prompt[] = [];
	if (driverJobs?.nextAt) {
		const { count, nextAt, underWay } = driverJobs;
		shown.push({
			key: "driverJobs",
			priority: "normal",
			startsAt: nextAt,
			icon: "steering",
			title: underWay ? t("cars:jobs.underWay") : t("cars:jobs.today", { count }),
			subtitle: underWay ? t("cars:jobs.endWhenBack") : formatWhen(nextAt),
			to: ["DriverJobs"],
		});
	}
	if (nextCar) {
		shown.push({
			key: "nextCar",
			priority: "normal",
			startsAt: nextCar.at,
			icon: "car-outline",
			title: t("cars:yourCar", { when: formatWhen(nextCar.at) }),
			subtitle: joinParts(nextCar.plate, nextCar.driverName),
			to: ["Request", { id: nextCar.requestId }],
		});
	}
	return shown;
}

export const carsArea: Area = {
	screens: {
		CarRequests: { component: CarRequestsScene, path: "cars" },
		NewCarRequest: { component: NewCarRequestScene, path: "cars/new" },
		Dispatch: { component: DispatchScene, path: "dispatch" },
		AssignCar: { component: AssignCarScene, path: "dispatch/:id" },
		DriverJobs: { component: DriverJobsScene, path: "driver-jobs" },
		Vehicles: { component: VehiclesScene, path: "admin/vehicles" },
		NewVehicle: { component: NewVehicleScene, path: "admin/vehicles/new" },
		EditVehicle: { component: EditVehicleScene, path: "admin/vehicles/:id" },
	},
	tiles: [
		{
			module: "cars",
			icon: "car-outline",
			label: () => t("cars:title"),
			to: ["CarRequests"],
			count: (home) => home.openRequests?.car,
		},
		{
			module: "cars",
			roles: ["dispatcher"],
			icon: "car-clock",
			label: () => t("cars:dispatch.title"),
			to: ["Dispatch"],
			count: (home) => home.carsToDispatch,
		},
		{
			module: "cars",
			roles: ["driver"],
			icon: "steering",
			label: () => t("cars:jobs.title"),
			to: ["DriverJobs"],
			count: (home) => home.driverJobs?.count,
		},
	],
	prompts,
	adminLinks: [
		{
			module: "cars",
			roles: ["admin"],
			icon: "car-outline",
			label: () => t("cars:vehicles.title"),
			hint: () => t("cars:vehicles.hint"),
			to: ["Vehicles"],
		},
	],
	requestViews: {
		car: {
			icon: "car-outline",
			title: ({ title, partCount }) =>
				partCount > 1 ? t("cars:request.withLegs", { title, count: partCount }) : title,
			statusLabel: (status) => (status === "approved" ? t("cars:request.needsCar") : undefined),
			Detail: CarRequestDetail,
		},
	},
};
