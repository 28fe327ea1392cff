import { serverForThisFile } from "@purser/test";
import { repairOrg } from "@purser/test/support/repair-org";
import { expect, test } from "vitest";

const server = await serverForThisFile();
const { mei, elena, quote, quoted } = await repairOrg(server);

test("a quote's lines add up exactly, and a bad cost is named", async () => {
	const params = await quoted("1");
	const send = (...costs) =>
		elena.attempt.quoteRepair({
			params,
			body: { quote: costs.map((cost) => ({ item: "Washer", cost })) },
		});
	expect((await send("0.1", "0,2", "7")).body).toMatchObject({
		quote: [{ cost: "0.10" }, { cost: "0.20" }, { cost: "7.00" }],
		quoteTotal: "7.30",
	});
	for (const cost of ["-5", "1.005", "1,000.00", ""]) {
		expect(Object.keys((await send("5", cost)).body.fields)).toEqual(["quote.1.cost"]);
	}
	expect((await send()).status).toBe(422);
	expect((await mei.getRequest({ params })).quoteTotal).toBe("7.30");
});

test("a declined quote needs a reason, and goes back for another", async () => {
	const params = await quoted("80");
	expect((await mei.attempt.declineQuote({ params, body: { reason: " " } })).status).toBe(422);
	expect(await mei.declineQuote({ params, body: { reason: "Too dear" } })).toMatchObject({
		status: "approved",
		quote: [],
		quoteTotal: null,
		declinedQuote: [{ item: "Cable", cost: "80.00" }],
	});
	expect((await mei.attempt.acceptQuote({ params })).status).toBe(409);
	const { timeline } = (await quote(params, "50")).body;
	expect(timeline.slice(2).map(({ note }) => note)).toEqual(["80.00 EUR", "Too dear", "50.00 EUR"]);
});

test("a quote that changed after it was read is not accepted", async () => {
	const params = await quoted("80");
	await quote(params, "800");
	const { body } = await mei.attempt.acceptQuote({ params, body: { quoteTotal: "80.00" } });
	expect(body.code).toBe("quote_changed");
	expect((await mei.cancelRequest({ params })).status).toBe("cancelled");
});

test("an accepted quote can't be changed, declined or cancelled", async () => {
	const params = await mei.acceptQuote({ params: await quoted("80"), body: { quoteTotal: "80" } });
	expect((await quote(params, "90")).status).toBe(409);
	expect((await mei.attempt.declineQuote({ params, body: { reason: "No" } })).status).toBe(409);
	expect((await mei.attempt.cancelRequest({ params })).status).toBe(409);
	expect((await mei.getRequest({ params })).quoteTotal).toBe("80.00");
});
