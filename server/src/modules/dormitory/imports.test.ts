import { serverForThisFile } from "@purser/test";
import { csvFile, housedOrg } from "@purser/test/support/housed-org";
import { beforeEach, describe, expect, test } from "vitest";

const server = await serverForThisFile();
beforeEach(() => server.clock.travelTo("2031-03-10T12:00Z"));

const messagesOf = ({ errors }) => errors.map(({ row, message }) => `${row}: ${message}`);

describe("rooms and occupants", () => {
	const importAs = (person, ...rows) =>
		person.importDormRooms({ body: csvFile("Building,Room,Beds,Name,Move-in,Move-out", ...rows) });

	test("a file creates rooms and stays, and changes nothing the second time", async () => {
		const { elena, mei, sara } = await housedOrg(server);
		const rows = [
			"Quayside,007,,Mei Lin,2031-01-15,",
			"quayside,007,2,Sara Haddad,,",
			"Quayside,8,1,,,",
		];
		expect(await importAs(elena, ...rows)).toMatchObject({ created: 3, errors: [] });
		expect(await importAs(elena, ...rows)).toMatchObject({ unchanged: 3, errors: [] });
		expect((await elena.listDormRooms()).items).toMatchObject([
			{ number: "007", beds: 2, occupantIds: [mei.id, sara.id] },
			{ number: "8", beds: 1, occupantIds: [] },
		]);
	});

	test("a room number that a spreadsheet saved as a number matches the existing room", async () => {
		const { elena, addRoom } = await housedOrg(server);
		await addRoom("007", 2);
		const result = await importAs(elena, "Quayside,7,2,,,", "Quayside,7.0,2,,,");
		expect(result).toMatchObject({ created: 0, unchanged: 2 });
	});

	test("two people can swap full rooms, whatever the order of the rows", async () => {
		const { elena, mei, sara } = await housedOrg(server);
		await importAs(
			elena,
			"Quayside,1,1,Mei Lin,2031-01-01,",
			"Quayside,2,1,Sara Haddad,2031-01-01,",
		);
		const swap = await importAs(
			elena,
			"Quayside,1,,Sara Haddad,2031-03-01,",
			"Quayside,2,,Mei Lin,2031-03-01,",
			"Quayside,1,,Mei Lin,,2031-03-01",
			"Quayside,2,,Sara Haddad,2031-01-01,2031-03-01",
		);
		expect(swap).toMatchObject({ created: 2, updated: 2, errors: [] });
		const { items } = await elena.listDormRooms();
		expect(items.map(({ occupantIds }) => occupantIds)).toEqual([[sara.id], [mei.id]]);
	});

	test("each row that breaks a rule is named, and nothing is imported", async () => {
		const { admin, elena, addRoom } = await housedOrg(server);
		await addRoom("9", 2, admin, elena);
		const result = await importAs(
			elena,
			"Quayside,1,1,Mei Lin,2031-01-01,",
			"Quayside,1,,Sara Haddad,2031-02-01,",
			"Quayside,2,2,Mei Lin,2031-02-01,",
			"Hillside,1,1,,,",
			"Quayside,3,,,,",
			"Quayside,4,1,Sara Haddad,2031-02-01,2031-01-01",
			"Quayside,9,1,,,",
			"Quayside,5,1,,2031-02-01,",
		);
		expect(messagesOf(result)).toEqual([
			"3: Room 1 has no free bed on 1 February 2031.",
			"4: Mei Lin lives in room 1 at that time. Move them out first.",
			"5: There is no building called Hillside. An administrator can add it.",
			"6: Room 3 is new. Give its number of beds.",
			"7: Move-out must be after move-in.",
			"8: 2 people need a bed here. Move someone out first.",
			"9: Give the person's email address, phone number or name.",
		]);
		expect((await elena.listDormRooms()).items).toMatchObject([{ number: "9", beds: 2 }]);
	});
});

describe("bills", () => {
	async function withResidents() {
		const org = await housedOrg(server);
		const room = await org.addRoom("204", 2);
		await org.addRoom("205", 1);
		await org.moveIn(org.mei, room, "2031-01-01");
		await org.moveIn(org.sara, room, "2031-02-15");
		const importRows = (...rows) =>
			org.elena.importFees({ body: csvFile("Room,Name,Fee,Month,Amount", ...rows) });
		return { ...org, importRows };
	}

	test("a month is billed by person or split by room, and only once", async () => {
		const { elena, importRows } = await withResidents();
		const rows = [
			",Mei Lin,Property,2031-02,140",
			"204,,Electricity,2031-02,90.00",
			"205,,Water,2031-02,0",
		];
		expect(await importRows(...rows)).toMatchObject({ created: 2, unchanged: 1, errors: [] });
		expect(await importRows(...rows)).toMatchObject({ unchanged: 3, errors: [] });
		expect((await elena.listFees({ query: { status: "outstanding" } })).items).toMatchObject([
			{ memberName: "Mei Lin", kind: "property", amount: "140.00", roomNumber: "204", share: null },
			{ memberName: "Mei Lin", kind: "power", amount: "60.00" },
			{ memberName: "Sara Haddad", kind: "power", amount: "30.00", share: { nights: 14 } },
		]);
	});

	test("a row with a Resident name column bills that resident instead of splitting", async () => {
		const { elena } = await withResidents();
		const body = csvFile("Room,Resident name,Fee,Month,Amount", "204,Mei Lin,Rent,2031-02,140");
		await elena.importFees({ body });
		expect((await elena.listFees()).items).toMatchObject([
			{ memberName: "Mei Lin", amount: "140.00" },
		]);
	});

	test("each row that breaks a rule is named, and nothing is billed", async () => {
		const { elena, importRows } = await withResidents();
		await importRows("204,Mei Lin,Water,2031-01,10.00");
		const result = await importRows(
			"204,,Power,2031-02,90.00",
			"204,Sara Haddad,Power,2031-02,5.00",
			"204,Mei Lin,Water,2031-01,11.00",
			"205,,Water,2031-02,5.00",
			"205,Mei Lin,Water,2031-02,5.00",
			",Sara Haddad,Water,2031-01,5.00",
			"999,,Water,2031-02,5.00",
			",,Water,2031-02,5.00",
		);
		expect(messagesOf(result)).toEqual([
			"3: Row 2 bills the same person, room, fee and month.",
			"4: This is already billed with another amount. Correct or void that bill.",
			"5: Nobody lived in room 205 in February 2031.",
			"6: Mei Lin has never lived in room 205.",
			"7: Sara Haddad had no room in January 2031. Name the room.",
			"8: There is no room 999.",
			"9: Name a person, or a room whose bill is to be split.",
		]);
		expect((await elena.listFees()).items).toHaveLength(1);
	});
});
