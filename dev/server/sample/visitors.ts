import type { RoomUse, VisitInput } from "@purser/contract";
import { addHours, startOfHour, subMinutes } from "date-fns";

import type { Person } from "../staff";
import { daysAhead, sampleLeg } from "./cars";
import type { Sample } from "./organisation";
import { sampleBuildings, samplePlaces } from "./places";

const lasting = (hours: number, from: Date) => ({
	from: from.toISOString(),
	to: addHours(from, hours).toISOString(),
});

const guest = (visitorName: string, visitorCompany: string) => ({ visitorName, visitorCompany });

export async function addVisitors({ server, people, travel }: Sample): Promise<void> {
	const { alex, mei, sara, jakub, daniel, ingrid, omar } = people;
	const minutesAgo = (minutes: number) => server.clock.travelTo(subMinutes(new Date(), minutes));
	const thisHour = startOfHour(new Date());

	async function approved(host: Person, body: VisitInput) {
		const params = await host.createVisit({ body });
		server.clock.advance({ minutes: 12 });
		return (host === sara ? ingrid : daniel).approveRequest({ params });
	}

	travel(7, 8);
	const addRoom = (name: string, use: RoomUse, details: string) =>
		alex.createBookableRoom({ body: { name, use, details } });
	const boardroom = await addRoom("Boardroom", "meeting", "Head office, 12 seats, video");
	await addRoom("Pilot room", "meeting", "Assembly hall, 6 seats");
	const guestRoom = await addRoom("Guest room 1", "lodging", "Quayside residence, double bed");
	await addRoom("Guest room 2", "lodging", "Quayside residence, two beds");

	const past = await approved(mei, {
		...guest("Amara Diallo", "Elbe Certification"),
		...lasting(4, daysAhead(-7, 10)),
	});
	travel(7, 10.1);
	await omar.checkVisitorIn({ params: past, body: {} });
	travel(7, 14.2);
	await omar.checkVisitorOut({ params: past, body: {} });

	minutesAgo(26 * 60);
	const linked = [
		await mei.createRoomRequest({
			body: { roomId: guestRoom.id, purpose: "Jonas Weber", ...lasting(19, daysAhead(4, 15)) },
		}),
		await mei.createRoomRequest({
			body: { roomId: boardroom.id, purpose: "Press handover", ...lasting(3, daysAhead(4, 10)) },
		}),
		await mei.createCarRequest({
			body: {
				purpose: "Collecting Jonas Weber",
				legs: [sampleLeg(samplePlaces.station, sampleBuildings.office, daysAhead(4, 8.5))],
				passengers: 1,
			},
		}),
	];
	await approved(mei, {
		...guest("Jonas Weber", "Nordmetall"),
		...lasting(32, daysAhead(4, 9)),
		visitorEmail: "jonas.weber@example.org",
		linkedRequestIds: linked.map(({ id }) => id),
	});
	for (const params of linked) await daniel.approveRequest({ params });

	await approved(sara, { ...guest("Henrik Dahl", "Brandt Marine"), ...lasting(6, thisHour) });
	const onSite = await approved(sara, {
		...guest("Lucía Romero", "Puerto Logistics"),
		...lasting(7, addHours(thisHour, -1)),
	});
	minutesAgo(50);
	await omar.checkVisitorIn({ params: onSite, body: {} });
	minutesAgo(6);
	await omar.registerWalkIn({
		body: { ...guest("Piet de Vries", "Kranservice Nord"), hostId: jakub.id },
	});
}
