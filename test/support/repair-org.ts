import { staffedOrg } from "./staffed-org";

/** A staffed organisation in which Elena looks after Line 2 of the Hall, and Noor is service staff too. */
export async function repairOrg(server, details = {}) {
	const org = await staffedOrg(server, details);
	const { admin, hire, mei, daniel } = org;
	const [elena, noor, hall] = await Promise.all([
		hire({ name: "Elena Petrova", roles: ["service"] }),
		hire({ name: "Noor Khan", roles: ["service"] }),
		admin.createBuilding({ body: { name: "Hall" } }),
	]);
	const area = await admin.createArea({
		body: { buildingId: hall.id, name: "Line 2", technicianId: elena.id, points: ["Roller door"] },
	});

	const report = (more = {}) =>
		mei.createRepair({
			body: { areaId: area.id, point: "Roller door", description: "It jams halfway", ...more },
		});
	const quote = (repair, cost, by = elena) =>
		by.attempt.quoteRepair({ params: repair, body: { quote: [{ item: "Cable", cost }] } });

	/** One of Mei's repairs, approved and quoted. */
	async function quoted(cost, payer) {
		const repair = await report();
		await daniel.approveRequest({ params: repair, body: { payer } });
		return (await quote(repair, cost)).body;
	}
	const topUp = (amount) => admin.topUpAccount({ params: mei, body: { amount } });

	return { ...org, elena, noor, hall, area, report, quote, quoted, topUp };
}
