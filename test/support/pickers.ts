import { button, sheet } from "./browser";

const opener = (within, label) => within.getByRole("button", { name: `${label}: ` });
const pageOf = (within) => ("page" in within ? within.page() : within);

/** Picks a day, as in 2027-01-07, in the field with this label. */
export async function pickDay(within, label, day) {
	await opener(within, label).click();
	const calendar = sheet(pageOf(within)).last();
	const shownMonth = async () =>
		new Date(`1 ${await calendar.getByText(/^\w+ \d{4}$/).textContent()} UTC`)
			.toISOString()
			.slice(0, 7);
	for (let month = await shownMonth(); month !== day.slice(0, 7); month = await shownMonth()) {
		await button(calendar, month < day ? "Next month" : "Previous month").click();
	}
	await calendar
		.getByRole("radio")
		.nth(Number(day.slice(8)) - 1)
		.click();
}

/** Picks a time at five-minute steps, as in 07:30. */
export async function pickTime(within, label, time) {
	await opener(within, label).click();
	const clock = sheet(pageOf(within)).last();
	for (const name of [time.slice(0, 2), time.slice(2)])
		await clock.getByRole("radio", { name, exact: true }).click();
	await button(clock, "Done").click();
}

/** Picks a choice or a record by its name. */
export async function pick(within, label, name) {
	await opener(within, label).click();
	await sheet(pageOf(within)).last().getByRole("checkbox", { name }).click();
}
