import { orgWithFleet } from "./fleet";

/** An organisation with a fleet, Omar at the gate and a boardroom. Times are hours from now. */
export async function orgWithGate(server, details = {}) {
	const org = await orgWithFleet(server, details);
	const { admin, hire, mei, daniel, at } = org;
	const omar = await hire({ name: "Omar Aziz", roles: ["guard"] });
	const boardroom = await admin.createBookableRoom({ body: { name: "Boardroom", use: "meeting" } });

	const visitBody = (from, to, more = {}) => ({
		visitorName: "Jonas Weber",
		visitorCompany: "Nordmetall",
		from: at(from),
		to: at(to),
		...more,
	});
	const invite = (from, to, more) => mei.createVisit({ body: visitBody(from, to, more) });
	const approvedVisit = async (from, to, more) =>
		daniel.approveRequest({ params: await invite(from, to, more) });
	const book = (person, from, to, room = boardroom) =>
		person.attempt.createRoomRequest({ body: { roomId: room.id, from: at(from), to: at(to) } });

	return { ...org, omar, boardroom, visitBody, invite, approvedVisit, book };
}
