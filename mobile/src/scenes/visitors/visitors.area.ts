import type { RoomUse } from "@purser/contract";
import { t } from "i18next";

import type { Area, Link } from "../../app/area";
import { ScannedVisitButton } from "../../layouts/visitors/gate-button.component";
import type { ForVisit } from "../../layouts/visitors/use-after-request";
import { formatMoment } from "../../locales/format";
import { GateVisitsScene } from "./gate-visits.component";
import { NewRoomRequestScene } from "./new-room-request.component";
import { NewVisitScene } from "./new-visit.component";
import { EditBookableRoomScene, NewBookableRoomScene } from "./room-form.component";
import { RoomRequestDetail } from "./room-request.component";
import { BookableRoomsScene } from "./rooms.component";
import { VisitDetail } from "./visit-request.component";
import { VisitsScene } from "./visits.component";
import { WalkInScene } from "./walk-in.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Visits: undefined;
		/** A car or room form comes back with the request that it made. */
		NewVisit: { madeRequestId: string } | undefined;
		NewRoomRequest: ForVisit & { use: RoomUse; from?: string; to?: string };
		GateVisits: undefined;
		WalkIn: undefined;
		BookableRooms: undefined;
		NewBookableRoom: undefined;
		EditBookableRoom: { id: string };
	}
}

const visitorDesk: Link = {
	module: "visitors",
	roles: ["guard"],
	icon: "clipboard-account-outline",
	label: () => t("visitors:gate.title"),
	hint: () => t("visitors:gate.hint"),
	to: ["GateVisits"],
};

export const visitorsArea: Area = {
	screens: {
		Visits: { component: VisitsScene, path: "visitors" },
		NewVisit: { component: NewVisitScene, path: "visitors/new" },
		NewRoomRequest: { component: NewRoomRequestScene, path: "visitors/book/:use" },
		GateVisits: { component: GateVisitsScene, path: "visitors/desk" },
		WalkIn: { component: WalkInScene, path: "visitors/walk-in" },
		BookableRooms: { component: BookableRoomsScene, path: "admin/guest-rooms" },
		NewBookableRoom: { component: NewBookableRoomScene, path: "admin/guest-rooms/new" },
		EditBookableRoom: { component: EditBookableRoomScene, path: "admin/guest-rooms/:id" },
	},
	tiles: [
		{
			module: "visitors",
			icon: "badge-account-outline",
			label: () => t("visitors:title"),
			to: ["Visits"],
			count: (home) => home.openRequests?.visit,
		},
		{ ...visitorDesk, count: (home) => home.gateVisits?.expected },
	],
	prompts: ({ guestsOnSite = [] }) =>
		guestsOnSite.map(({ id, visitorName, checkInAt, from }) => ({
			key: id,
			priority: "high",
			icon: "badge-account-outline",
			title: t("visitors:arrived", { name: visitorName }),
			subtitle: t("visitors:presence.since", { time: formatMoment(checkInAt ?? from) }),
			to: ["Request", { id }],
		})),
	gateLinks: [visitorDesk],
	scanActions: { visitor: ScannedVisitButton },
	adminLinks: [
		{
			module: "visitors",
			roles: ["admin"],
			icon: "door",
			label: () => t("visitors:rooms.title"),
			hint: () => t("visitors:rooms.hint"),
			to: ["BookableRooms"],
		},
	],
	requestViews: {
		visit: { icon: "badge-account-outline", title: ({ title }) => title, Detail: VisitDetail },
		room: {
			icon: "door",
			title: ({ title }) => title,
			statusLabel: (status) => (status === "approved" ? t("visitors:room.booked") : undefined),
			Detail: RoomRequestDetail,
		},
	},
};
