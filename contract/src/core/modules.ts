/** The services that an organisation can switch on and off. */
export const moduleNames = [
	"supplies",
	"trips",
	"commute",
	"cars",
	"repairs",
	"visitors",
	"dormitory",
	"canteen",
	"announcements",
] as const;
export type ModuleName = (typeof moduleNames)[number];
