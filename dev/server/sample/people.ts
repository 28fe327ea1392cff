import type { Role } from "@purser/contract";

export const sampleDepartments = ["Assembly", "Sales", "Facilities", "Administration"] as const;

interface SamplePerson {
	name: string;
	department: (typeof sampleDepartments)[number];
	roles: readonly Role[];
	about: string;
}

export const samplePeople = {
	mei: { name: "Mei Lin", department: "Assembly", roles: [], about: "Employee in Assembly" },
	daniel: {
		name: "Daniel Okafor",
		department: "Assembly",
		roles: ["approver"],
		about: "Approver for Assembly",
	},
	tomas: {
		name: "Tomás Ferreira",
		department: "Facilities",
		roles: ["storekeeper"],
		about: "Storekeeper",
	},
	alex: { name: "Alex Morgan", department: "Administration", roles: ["admin"], about: "Admin" },
	sara: { name: "Sara Haddad", department: "Sales", roles: [], about: "Employee in Sales" },
	ingrid: {
		name: "Ingrid Solberg",
		department: "Sales",
		roles: ["approver"],
		about: "Approver for Sales",
	},
	jakub: { name: "Jakub Nowak", department: "Assembly", roles: [], about: "Employee in Assembly" },
	priya: {
		name: "Priya Raman",
		department: "Facilities",
		roles: ["dispatcher"],
		about: "Dispatcher",
	},
	kofi: { name: "Kofi Mensah", department: "Facilities", roles: ["driver"], about: "Driver" },
	elena: {
		name: "Elena Petrova",
		department: "Facilities",
		roles: ["service"],
		about: "Service staff",
	},
	omar: { name: "Omar Aziz", department: "Facilities", roles: ["guard"], about: "Guard" },
} satisfies Record<string, SamplePerson>;

export type SampleName = keyof typeof samplePeople;

export const emailOf = (key: string) => `${key}@example.com`;
