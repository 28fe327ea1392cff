import { requestsArea } from "../scenes/requests/requests.area";
import { suppliesArea } from "../scenes/supplies/supplies.area";
import { placesArea } from "../scenes/places/places.area";
import { ratingsArea } from "../scenes/ratings/ratings.area";
import { accountsArea } from "../scenes/accounts/accounts.area";
import { inventoryArea } from "../scenes/inventory/inventory.area";
import { tripsArea } from "../scenes/trips/trips.area";
import { commuteArea } from "../scenes/commute/commute.area";
import { carsArea } from "../scenes/cars/cars.area";
import { gateArea } from "../scenes/gate/gate.area";
import { repairsArea } from "../scenes/repairs/repairs.area";
import { visitorsArea } from "../scenes/visitors/visitors.area";
import { dormitoryArea } from "../scenes/dormitory/dormitory.area";
import { canteenArea } from "../scenes/canteen/canteen.area";
import { announcementsArea } from "../scenes/announcements/announcements.area";
import { adminArea } from "../scenes/admin/admin.area";
import { notificationsArea } from "../scenes/notifications/notifications.area";
import type { Area } from "./area";

/** In the order of their tiles on Home. */
export const areas: readonly Area[] = [
	requestsArea,
	suppliesArea,
	placesArea,
	ratingsArea,
	accountsArea,
	inventoryArea,
	tripsArea,
	commuteArea,
	carsArea,
	gateArea,
	repairsArea,
	visitorsArea,
	dormitoryArea,
	canteenArea,
	announcementsArea,
	notificationsArea,
	adminArea,
];
