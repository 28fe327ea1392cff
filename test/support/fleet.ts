import { staffedOrg } from "./staffed-org";

const hourMs = 3_600_000;

/** Instants so many hours after the full hour in which it was called. */
export function hoursFromNow() {
	const start = Math.floor(Date.now() / hourMs) * hourMs;
	return (hours) => new Date(start + hours * hourMs).toISOString();
}

/** A staffed organisation where Priya dispatches, and Kofi and Lena drive a saloon and a van. */
export async function orgWithFleet(server, details = {}) {
	const org = await staffedOrg(server, details);
	const { admin, hire, assembly, daniel } = org;
	const [jakub, priya, kofi, lena, saloon, van] = await Promise.all([
		hire({ name: "Jakub Nowak", departmentId: assembly.id }),
		hire({ name: "Priya Raman", roles: ["dispatcher"] }),
		hire({ name: "Kofi Mensah", roles: ["driver"] }),
		hire({ name: "Lena Vogel", roles: ["driver"] }),
		admin.createVehicle({ body: { plate: "HW 204", seats: 4 } }),
		admin.createVehicle({ body: { plate: "HW 310", seats: 8 } }),
	]);

	const at = hoursFromNow();
	const leg = (hour, from = "Head office", to = "Airport") => ({
		from: { label: from },
		to: { label: to },
		at: at(hour),
	});
	const carBody = (hour, more = {}) => ({
		purpose: "Supplier audit",
		legs: [leg(hour)],
		passengers: 1,
		...more,
	});
	const askForCar = (person, hour, more) => person.createCarRequest({ body: carBody(hour, more) });
	const approvedCar = async (person, hour, more) =>
		daniel.approveRequest({ params: await askForCar(person, hour, more) });
	const assign = (params, vehicle = saloon, driver = kofi, more = {}) =>
		priya.attempt.assignCar({
			params,
			body: { vehicleId: vehicle.id, driverId: driver.id, ...more },
		});

	const people = { jakub, priya, kofi, lena };
	return { ...org, ...people, saloon, van, at, leg, carBody, askForCar, approvedCar, assign };
}
