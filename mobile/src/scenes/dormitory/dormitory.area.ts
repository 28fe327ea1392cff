import { t } from "i18next";

import type { Area } from "../../app/area";
import { FeeBillScene } from "./bill.component";
import { EditBillScene, NewBillScene } from "./bill-form.component";
import { DormitoryScene } from "./dormitory.component";
import { ImportBillsScene, ImportRoomsScene } from "./imports.component";
import { OfficeScene, type OfficeView } from "./office.component";
import { RoomScene } from "./room.component";
import { EditRoomScene, NewRoomScene } from "./room-form.component";
import { SplitBillScene } from "./split-bill.component";
import { EditStayScene, NewStayScene } from "./stay-form.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Dormitory: undefined;
		DormOffice: { view?: OfficeView } | undefined;
		DormRoom: { id: string };
		NewDormRoom: undefined;
		EditDormRoom: { id: string };
		NewDormStay: { roomId: string };
		EditDormStay: { id: string };
		FeeBill: { id: string };
		NewFeeBill: { roomId: string } | undefined;
		SplitFeeBill: { roomId: string } | undefined;
		EditFeeBill: { id: string };
		ImportDormRooms: undefined;
		ImportFeeBills: undefined;
	}
}

export const dormitoryArea: Area = {
	screens: {
		Dormitory: { component: DormitoryScene, path: "dormitory" },
		DormOffice: { component: OfficeScene, path: "dormitory/office" },
		NewDormRoom: { component: NewRoomScene, path: "dormitory/new-room" },
		DormRoom: { component: RoomScene, path: "dormitory/rooms/:id" },
		EditDormRoom: { component: EditRoomScene, path: "dormitory/rooms/:id/edit" },
		NewDormStay: { component: NewStayScene, path: "dormitory/rooms/:roomId/move-in" },
		EditDormStay: { component: EditStayScene, path: "dormitory/stays/:id" },
		NewFeeBill: { component: NewBillScene, path: "dormitory/new-bill" },
		SplitFeeBill: { component: SplitBillScene, path: "dormitory/split-bill" },
		FeeBill: { component: FeeBillScene, path: "dormitory/bills/:id" },
		EditFeeBill: { component: EditBillScene, path: "dormitory/bills/:id/edit" },
		ImportDormRooms: { component: ImportRoomsScene, path: "dormitory/import-rooms" },
		ImportFeeBills: { component: ImportBillsScene, path: "dormitory/import-bills" },
	},
	tiles: [
		{
			module: "dormitory",
			icon: "bed-outline",
			label: () => t("dormitory:title"),
			to: ["Dormitory"],
			count: (home) => home.ownFees?.count,
		},
		{
			module: "dormitory",
			roles: ["service"],
			icon: "receipt-text-outline",
			label: () => t("dormitory:office.title"),
			to: ["DormOffice"],
			count: (home) => home.overdueFeeCount,
		},
	],
	prompts({ ownFees }) {
		const count = ownFees?.overdueCount;
		if (!count) return [];
		return [
			{
				key: "overdueFees",
				priority: "high",
				icon: "receipt-text-clock-outline",
				title: t("dormitory:overduePrompt", { count }),
				subtitle: t("dormitory:overduePromptHint"),
				to: ["Dormitory"],
			},
		];
	},
	adminLinks: [
		{
			module: "dormitory",
			roles: ["admin"],
			icon: "bed-outline",
			label: () => t("dormitory:rooms.link"),
			hint: () => t("dormitory:rooms.linkHint"),
			to: ["DormOffice", { view: "rooms" }],
		},
		{
			module: "dormitory",
			roles: ["admin"],
			icon: "receipt-text-outline",
			label: () => t("dormitory:bills.link"),
			hint: () => t("dormitory:bills.linkHint"),
			to: ["DormOffice"],
		},
	],
};
