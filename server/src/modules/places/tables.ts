import type { KnownPlace } from "@purser/contract";
import type { Generated, GeneratedAlways } from "kysely";

interface PlaceTable {
	id: Generated<string>;
	name: string;
	lat: number | null;
	lng: number | null;
	archived: Generated<boolean>;
	search: GeneratedAlways<string>;
}

declare module "../../platform/database" {
	interface Tables {
		buildings: PlaceTable;
		savedPlaces: PlaceTable;
		knownPlaces: Omit<PlaceTable, "archived"> & Pick<KnownPlace, "kind">;
		areas: {
			id: Generated<string>;
			buildingId: string;
			name: string;
			technicianId: string | null;
			points: Generated<string[]>;
			archived: Generated<boolean>;
			search: GeneratedAlways<string>;
		};
	}
}
