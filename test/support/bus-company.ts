import { dayIn } from "@purser/contract";

export const riversideStops = [
	{ name: "Riverside station", lat: 53.5, lng: 9.9 },
	{ name: "Mill Road", lat: 53.5, lng: 9.93 },
	{ name: "East gate", lat: 53.52, lng: 9.93 },
];

/** A new organisation with riders, a driver and a guard, whose routes all run on `date`. */
export async function busCompany(server, date, details = {}) {
	const org = await server.foundOrg(details);
	const [mei, sara, jakub, kofi, omar] = await Promise.all([
		org.hire({ name: "Mei Lin" }),
		org.hire({ name: "Sara Haddad" }),
		org.hire({ name: "Jakub Nowak" }),
		org.hire({ name: "Kofi Mensah", roles: ["driver"] }),
		org.hire({ name: "Omar Aziz", roles: ["guard"] }),
	]);

	/** A route that Kofi drives, and its first run. */
	async function addRoute(more = {}) {
		const body = {
			name: "Riverside line",
			stops: riversideStops,
			departures: ["07:30"],
			capacity: 40,
			driverIds: [kofi.id],
			...more,
		};
		const route = await org.admin.createBusRoute({ body });
		return { route, run: { routeId: route.id, date, departure: route.departures[0] } };
	}

	return { ...org, mei, sara, jakub, kofi, omar, addRoute };
}

/** A time zone in which it is this hour now. */
function zoneAtHour(hour) {
	const hoursAhead = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
	return { hoursAhead, timeZone: `Etc/GMT${hoursAhead > 0 ? "-" : "+"}${Math.abs(hoursAhead)}` };
}

/**
 * For browser tests, whose phones keep the real date: a company in whose time zone it is now between
 * 06:00 and 07:00, and `at`, which sets the server's clock to a time of that morning.
 */
export async function busCompanyAtDawn(server) {
	const { hoursAhead, timeZone } = zoneAtHour(6);
	const date = dayIn(timeZone, new Date());
	const at = (time) =>
		server.clock.travelTo(Date.parse(`${date}T${time}Z`) - hoursAhead * 3_600_000);
	at("06:45");
	return { ...(await busCompany(server, date, { timeZone })), at, date };
}
