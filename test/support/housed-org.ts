import { monthOf, monthsAfter } from "@purser/contract";

/** A month whose bills are not overdue, whenever a test runs. */
export const comingMonth = monthsAfter(monthOf(new Date().toISOString()), 1);

/** A new organisation with a residence: Elena runs it, and Mei and Sara need a room. */
export async function housedOrg(server, details = {}) {
	const org = await server.foundOrg(details);
	const { admin, hire } = org;
	const [building, elena, mei, sara] = await Promise.all([
		admin.createBuilding({ body: { name: "Quayside" } }),
		hire({ name: "Elena Petrova", roles: ["service"] }),
		hire({ name: "Mei Lin" }),
		hire({ name: "Sara Haddad" }),
	]);

	const addRoom = (number, beds, ...occupants) =>
		elena.createDormRoom({
			body: { buildingId: building.id, number, beds, occupantIds: occupants.map(({ id }) => id) },
		});
	const moveIn = (person, room, from, until = undefined) =>
		elena.attempt.createDormStay({
			params: room,
			body: { memberId: person.id, moveIn: from, moveOut: until },
		});
	const termsOf = (person, room, amount, more = {}) => ({
		roomId: room.id,
		memberId: person.id,
		kind: "water",
		period: comingMonth,
		amount,
		...more,
	});
	const bill = (...terms) => elena.createFee({ body: termsOf(...terms) });
	const topUp = (person, amount) => admin.topUpAccount({ params: person, body: { amount } });

	return { ...org, building, elena, mei, sara, addRoom, moveIn, termsOf, bill, topUp };
}

export const csvFile = (...lines) => new File([lines.join("\n")], "sheet.csv");
