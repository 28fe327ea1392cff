import { signInCodeLength } from "@purser/contract";
import { addMinutes } from "date-fns";

import {
	type Budget,
	invalid,
	randomCode,
	refund,
	Refusal,
	spend,
	type System,
	unavailable,
} from "../../platform";

const codeMinutes = 10;
const triesPerCode = 5;

const sendsPerAddress: Budget = { name: "code sent to", limit: 5, windowMinutes: 15 };
/** Wide enough for a whole office that signs in on one morning from one address. */
const sendsPerIp: Budget = { name: "code asked from", limit: 3000, windowMinutes: 15 };
const failuresPerAddress: Budget = { name: "code failed for", limit: 10, windowMinutes: 60 };

const hashOf = ({ secrets }: System, identifier: string, code: string) =>
	secrets.sign("sign-in code", `${identifier} ${code}`);

/** Budgets outlive a deleted account, so they hold a hash in place of its address. */
const budgetSubject = ({ secrets }: System, identifier: string) =>
	secrets.sign("budget subject", identifier);

/** Does the same for every address, so that the answer can't show whether one is known. */
export async function sendCode(system: System, identifier: string, ip: string): Promise<void> {
	const { ownerDb: db, messenger } = system;
	const now = system.clock();
	const send = identifier.includes("@") ? messenger.sendMail : messenger.sendSms;
	if (!send)
		throw invalid({ identifier: "Codes can't be sent by SMS here. Use your email address." });
	await spend({ db, now }, sendsPerAddress, budgetSubject(system, identifier));
	await spend({ db, now }, sendsPerIp, ip);

	const code = randomCode(signInCodeLength, "0123456789");
	const fresh = {
		hash: hashOf(system, identifier, code),
		triesLeft: triesPerCode,
		expiresAt: addMinutes(now, codeMinutes),
	};
	await db
		.insertInto("signInCodes")
		.values({ identifier, ...fresh })
		.onConflict((existing) => existing.column("identifier").doUpdateSet(fresh))
		.execute();

	// Not through the job queue, which would store the code in the clear.
	await send({
		to: identifier,
		subject: "Your Purser sign-in code",
		text: `${code} is your Purser sign-in code. It works once, for ${codeMinutes} minutes. If you didn't ask for it, ignore this message.`,
	}).catch(async (error: unknown) => {
		// Otherwise retries during a mail outage would lock the address out after it ends.
		await refund({ db, now }, sendsPerAddress, budgetSubject(system, identifier));
		throw unavailable("The code could not be sent. Try again in a moment.", error);
	});
}

/** Uses a code up, or refuses. Each statement commits by itself, so a failed try always counts. */
export async function redeemCode(system: System, identifier: string, code: string): Promise<void> {
	const db = system.ownerDb;
	const now = system.clock();
	await spend({ db, now }, failuresPerAddress, budgetSubject(system, identifier));

	const hash = hashOf(system, identifier, code);
	const tried = await db
		.updateTable("signInCodes")
		.set((eb) => ({
			triesLeft: eb
				.case()
				.when("hash", "=", hash)
				.then(0)
				.else(eb("triesLeft", "-", 1))
				.end(),
		}))
		.where("identifier", "=", identifier)
		.where("triesLeft", ">", 0)
		.where("expiresAt", ">", now.toISOString())
		.returning("hash")
		.executeTakeFirst();
	if (tried?.hash !== hash) {
		const message = "That code is wrong or has expired. Check it, or ask for a new one.";
		throw new Refusal(401, "wrong_code", message, { code: message });
	}
	await refund({ db, now }, failuresPerAddress, budgetSubject(system, identifier));
}

export async function sweepCodes({ ownerDb, clock }: System): Promise<void> {
	await ownerDb.deleteFrom("signInCodes").where("expiresAt", "<", clock().toISOString()).execute();
}
