import { historyDays, type Sample } from "./organisation";

const at = (name: string, lat: number, lng: number) => ({ name, position: { lat, lng } });

export const sampleBuildings = {
	office: at("Head office", 53.5212, 9.9685),
	workshop: at("Assembly hall", 53.5191, 9.9738),
	warehouse: at("Warehouse", 53.5163, 9.9692),
	residence: at("Quayside residence", 53.5121, 9.9874),
};

export const samplePlaces = {
	station: at("Central station", 53.5528, 10.0067),
	riverside: at("Riverside station", 53.4561, 9.9917),
	airport: at("Airport", 53.6318, 10.0059),
	nordmetall: at("Nordmetall", 53.5268, 10.1042),
	brandt: at("Brandt Marine", 53.5391, 9.8637),
	fair: at("Exhibition centre", 53.5618, 9.9769),
};

const sampleAreas: Record<keyof typeof sampleBuildings, Record<string, string[]>> = {
	office: {
		"Ground floor": ["Reception", "Canteen", "Washrooms", "Lift"],
		"First floor": ["Sales office", "Meeting rooms", "Kitchenette", "Print room"],
	},
	workshop: {
		"Line 1": ["Conveyor", "Workbench 3", "Extractor hood"],
		"Line 2": ["Conveyor", "Compressed air point", "Roller door"],
		"Changing rooms": ["Lockers", "Showers"],
	},
	warehouse: { "Loading bay": ["Dock 1", "Dock 2", "Forklift charger"] },
	residence: {
		Bedrooms: [],
		"Shared rooms": ["Kitchen", "Laundry", "Bicycle store"],
	},
};

export async function addPlaces({ people: { alex, elena }, travel }: Sample): Promise<void> {
	travel(historyDays, 9);
	for (const body of Object.values(samplePlaces)) await alex.createSavedPlace({ body });
	for (const key of Object.keys(sampleBuildings) as (keyof typeof sampleBuildings)[]) {
		const { id: buildingId } = await alex.createBuilding({ body: sampleBuildings[key] });
		const technicianId = key === "warehouse" ? null : elena.id;
		for (const [name, points] of Object.entries(sampleAreas[key])) {
			await alex.createArea({ body: { buildingId, name, points, technicianId } });
		}
	}
}
