import { t } from "i18next";

import type { Area, Link } from "../../app/area";
import { placeIcons } from "../../components/places";
import { EditAreaScene, NewAreaScene } from "./area-form.component";
import { AreasScene } from "./areas.component";
import { EditPlaceScene, NewPlaceScene } from "./place-form.component";
import { PlacesScene } from "./places.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Buildings: undefined;
		NewBuilding: undefined;
		EditBuilding: { id: string };
		SavedPlaces: undefined;
		NewSavedPlace: undefined;
		EditSavedPlace: { id: string };
		Areas: undefined;
		NewArea: { buildingId: string } | undefined;
		EditArea: { id: string };
	}
}

const linkTo = (kind: keyof typeof placeIcons, to: Link["to"]): Link => ({
	roles: ["admin"],
	icon: placeIcons[kind],
	label: () => t(`places:${kind}.title`),
	hint: () => t(`places:${kind}.hint`),
	to,
});

export const placesArea: Area = {
	screens: {
		Buildings: { component: PlacesScene, path: "admin/buildings" },
		NewBuilding: { component: NewPlaceScene, path: "admin/buildings/new" },
		EditBuilding: { component: EditPlaceScene, path: "admin/buildings/:id" },
		SavedPlaces: { component: PlacesScene, path: "admin/saved-places" },
		NewSavedPlace: { component: NewPlaceScene, path: "admin/saved-places/new" },
		EditSavedPlace: { component: EditPlaceScene, path: "admin/saved-places/:id" },
		Areas: { component: AreasScene, path: "admin/areas" },
		NewArea: { component: NewAreaScene, path: "admin/areas/new" },
		EditArea: { component: EditAreaScene, path: "admin/areas/:id" },
	},
	adminLinks: [
		linkTo("building", ["Buildings"]),
		linkTo("saved", ["SavedPlaces"]),
		{ ...linkTo("area", ["Areas"]), module: "repairs" },
	],
};
