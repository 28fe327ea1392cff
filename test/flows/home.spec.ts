import { button, expect, test, text } from "../support/browser";
import { hoursFromNow } from "../support/fleet";

const serviceTiles = [
	"Supplies",
	"Private trip",
	"Commute",
	"Official car",
	"Repairs",
	"Visitors",
	"Dormitory",
	"Canteen",
];
const workTilesByRole = {
	employee: [],
	approver: ["Reports"],
	storekeeper: ["Storeroom", "Reports"],
	dispatcher: ["Dispatch"],
	driver: ["Bus mode", "Driver jobs", "Gate"],
	service: ["Repair jobs", "Rooms and bills", "Kitchen"],
	guard: ["Gate", "Visitor desk"],
	admin: ["Storeroom", "Reports", "Admin"],
};

test("each role sees its own work tiles on Home and no others", async ({ server, openApp }) => {
	const { admin, hire } = await server.foundOrg();
	const member = await hire({ name: "Robin Vale" });
	const page = await openApp(member);
	const getTiles = (name) => page.getByRole("group", { name }).getByRole("button");

	for (const [role, workTiles] of Object.entries(workTilesByRole)) {
		await test.step(role, async () => {
			await admin.updateMember({ params: member, body: { name: role, roles: [role] } });
			await page.reload();
			await expect(text(page, new RegExp(`^Good \\w+, ${role}$`))).toBeVisible();
			for (const [section, labels] of [
				["Your work", workTiles],
				["Services", serviceTiles],
			]) {
				await expect(getTiles(section)).toHaveText(labels.map((label) => new RegExp(label)));
			}
		});
	}
});

test("Home collapses a long list of prompts, keeping the most urgent", async ({
	server,
	openApp,
}) => {
	const { admin } = await server.foundOrg();
	const [from, to] = [24, 25].map(hoursFromNow());
	await admin.createVisit({
		body: { visitorName: "Jonas Weber", visitorCompany: "Nordmetall", from, to },
	});
	const page = await openApp(admin);
	const prompts = button(page, /needs you|Set-up step/);

	await expect(prompts).toHaveText([/1 request needs you/, /step 1 of 4/, /step 2 of 4/]);
	await button(page, "Show 2 more").click();
	await expect(prompts).toHaveCount(5);
});
