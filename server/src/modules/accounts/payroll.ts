import { Big, inCurrency, routes, text } from "@purser/contract";
import { sql } from "kysely";

import { handle, type MemberContext } from "../../platform";
import {
	cells,
	type Columns,
	exportSheet,
	importSheet,
	repeats,
	type SheetRow,
	type Verdict,
} from "../../platform/spreadsheets";
import { notify } from "../notifications";
import { spellAmount } from "./amounts";
import { selectOpenAccounts } from "./balances";
import { postEntries } from "./ledger";
import { memberColumns, memberFinder } from "./member-finder";
import { getPayrollKey } from "./payroll-key";

const columns = {
	...memberColumns,
	amount: {
		headers: ["Deducted", "Amount", "Amount deducted", "Deduction"],
		cell: cells.money(),
		required: true,
	},
	reference: {
		headers: ["Reference", "Ref", "Payroll reference", "Payroll run", "Pay run"],
		cell: cells.code(text(60)),
	},
} satisfies Columns;

interface Deduction {
	memberId: string;
	amount: string;
	payrollReference: string;
	payrollKey: string;
}

async function planDeductions({ db, org }: MemberContext, rows: SheetRow<typeof columns>[]) {
	const findMember = await memberFinder(db);
	const keys = [...new Set(rows.map(({ reference = "" }) => getPayrollKey(reference)))];
	const recorded = await db
		.selectFrom("accountEntries")
		.select(["memberId", "payrollKey", "amount"])
		.where(sql<boolean>`payroll_key = any (${keys}::text[])`)
		.execute();
	const keyOf = (entry: (typeof recorded)[number]) => `${entry.memberId} ${entry.payrollKey}`;
	const recordedAmounts = new Map(recorded.map((entry) => [keyOf(entry), entry.amount]));
	const earlierRow = repeats();

	return ({ amount, reference, ...row }: SheetRow<typeof columns>): Verdict<Deduction> => {
		if (new Big(amount).eq(0)) return { outcome: "unchanged" };
		const member = findMember(row);
		if (typeof member === "string") return { outcome: "error", detail: member };
		if (!reference) {
			return { outcome: "error", detail: "Give a reference, so that it is recorded only once." };
		}
		const payrollKey = getPayrollKey(reference);
		if (!payrollKey) {
			const detail = `The reference ${reference} could be two dates. Write it with the year first.`;
			return { outcome: "error", detail };
		}

		const change = {
			memberId: member.id,
			amount,
			payrollReference: reference,
			payrollKey,
		};
		const twin = earlierRow(keyOf(change), row.row);
		if (twin) return { outcome: "error", detail: `Row ${twin} has the same person and reference.` };
		const before = recordedAmounts.get(keyOf(change));
		if (!before) {
			return {
				outcome: "created",
				detail: `${spellAmount(org, amount)} for ${member.name}`,
				change,
			};
		}
		if (new Big(before).eq(amount)) return { outcome: "unchanged" };
		const detail = `${reference} is already recorded for ${member.name}, as ${spellAmount(org, before)}.`;
		return { outcome: "error", detail };
	};
}

async function recordDeductions(context: MemberContext, deductions: Deduction[]) {
	await postEntries(context, { kind: "topUp" }, deductions);
	await notify(context, {
		topic: "money",
		to: deductions.map(({ memberId }) => memberId),
		subject: "Your staff account was topped up from payroll",
		text: "What payroll deducted has been added to your staff account. The statement is under Me in Purser.",
	});
}

export const payrollHandlers = [
	handle(routes.importPayrollDeductions, (call) =>
		importSheet(call, {
			columns,
			identifiedBy: ["name", "email", "phone"],
			plan: (rows) => planDeductions(call, rows),
			apply: (deductions: Deduction[]) => recordDeductions(call, deductions),
		}),
	),
	handle(routes.exportStaffAccounts, async (call) => {
		const { currency } = call.org;
		const accounts = await selectOpenAccounts(call)
			.select(["m.email", "m.phone"])
			.orderBy("m.search")
			.orderBy("m.id")
			.execute();
		const owed = (balance: Big) => inCurrency(balance.lt(0) ? balance.neg() : 0, currency);
		return exportSheet(call, "balances", accounts, [
			{ header: "Name", value: ({ name }) => name },
			{ header: "Email", value: ({ email }) => email },
			{ header: "Phone", value: ({ phone }) => phone },
			{ header: "Department", value: ({ departmentName }) => departmentName },
			{ header: "Currency", value: () => currency },
			{ header: "Balance", value: ({ balance }) => balance, decimal: true },
			{ header: "Owed", value: ({ balance }) => owed(new Big(balance)), decimal: true },
		]);
	}),
];
