import { t } from "i18next";

import type { Area } from "../../app/area";
import { RecordingBar } from "../../layouts/trips/recording-bar.component";
import { EditExpenseScene, NewExpenseScene } from "./expense-form.component";
import { TripScene } from "./trip.component";
import { TripHistoryScene } from "./trip-history.component";
import { TripsScene } from "./trips.component";
import { VoucherScene } from "./voucher.component";
import { VouchersScene } from "./vouchers.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Trips: undefined;
		TripHistory: undefined;
		Trip: { id: string };
		NewTripExpense: { id: string };
		EditTripExpense: { id: string; expenseId: string };
		Vouchers: undefined;
		Voucher: { id: string };
	}
}

export const tripsArea: Area = {
	screens: {
		Trips: { component: TripsScene, path: "trips" },
		TripHistory: { component: TripHistoryScene, path: "trips/history" },
		Trip: { component: TripScene, path: "trips/:id" },
		NewTripExpense: { component: NewExpenseScene, path: "trips/:id/expenses/new" },
		EditTripExpense: { component: EditExpenseScene, path: "trips/:id/expenses/:expenseId" },
		Vouchers: { component: VouchersScene, path: "vouchers" },
		Voucher: { component: VoucherScene, path: "vouchers/:id" },
	},
	tiles: [
		{
			module: "trips",
			icon: "map-marker-path",
			label: () => t("trips:tile"),
			to: ["Trips"],
			count: (home) => home.tripsToClaim,
		},
	],
	meLinks: [
		{
			module: "trips",
			icon: "history",
			label: () => t("trips:history.title"),
			hint: () => t("trips:history.hint"),
			to: ["TripHistory"],
		},
	],
	adminLinks: [
		{
			module: "trips",
			roles: ["admin"],
			icon: "file-document-outline",
			label: () => t("trips:vouchers.title"),
			hint: () => t("trips:vouchers.hint"),
			to: ["Vouchers"],
		},
	],
	Bar: RecordingBar,
};
