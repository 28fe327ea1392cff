import { z } from "zod";

import {
	moneyInput,
	optionalText,
	pageOf,
	pageQuery,
	positiveMoneyInput,
	route,
	searchQuery,
	text,
} from "../core";
import { exporting, importing } from "../spreadsheets";
import { accountEntry, accountsOverview, staffAccount } from "./account";

const forAdmins = { access: ["admin"] } as const;
const entryInput = z.object({ amount: positiveMoneyInput, note: optionalText(200) });
const recordsEntry = {
	method: "POST",
	...forAdmins,
	response: staffAccount,
	creates: true,
} as const;

export const accountRoutes = {
	getMyAccount: route({
		method: "GET",
		path: "/me/account",
		summary: "The caller's staff account",
		access: "member",
		response: staffAccount,
	}),
	listMyAccountEntries: route({
		method: "GET",
		path: "/me/account/entries",
		summary: "The caller's statement, newest first",
		access: "member",
		query: pageQuery,
		response: pageOf(accountEntry),
	}),
	listStaffAccounts: route({
		method: "GET",
		path: "/accounts",
		summary: "Search the accounts of members, and of former members who still have a balance",
		...forAdmins,
		query: searchQuery.extend({ balance: z.enum(["owing", "inCredit"]).optional() }),
		response: pageOf(staffAccount),
	}),
	getAccountsOverview: route({
		method: "GET",
		path: "/accounts/overview",
		summary: "The credit limit and the totals of all accounts",
		...forAdmins,
		response: accountsOverview,
	}),
	setCreditLimit: route({
		method: "PUT",
		path: "/accounts/credit-limit",
		summary: "Set how far below zero a payment may take any account",
		...forAdmins,
		body: z.object({ creditLimit: moneyInput }),
		response: accountsOverview,
	}),
	exportStaffAccounts: route({
		...exporting,
		path: "/accounts/export",
		summary: "Every balance, for payroll",
		...forAdmins,
	}),
	importPayrollDeductions: route({
		...importing,
		path: "/accounts/import",
		summary: "Record what payroll deducted as top-ups, once per person and reference",
		...forAdmins,
	}),
	getStaffAccount: route({
		method: "GET",
		path: "/members/:id/account",
		summary: "A member's staff account",
		...forAdmins,
		response: staffAccount,
	}),
	listAccountEntries: route({
		method: "GET",
		path: "/members/:id/account/entries",
		summary: "A member's statement, newest first",
		...forAdmins,
		query: pageQuery,
		response: pageOf(accountEntry),
	}),
	topUpAccount: route({
		...recordsEntry,
		path: "/members/:id/top-ups",
		summary: "Record money that a member paid in",
		body: entryInput,
	}),
	refundPayment: route({
		...recordsEntry,
		path: "/members/:id/refunds",
		summary: "Return all or part of a payment to the member's account",
		body: entryInput.extend({ paidRef: text(40) }),
	}),
	payOutBalance: route({
		...recordsEntry,
		path: "/members/:id/payouts",
		summary: "Record money handed back from a balance, or reverse a mistaken top-up",
		body: entryInput,
	}),
};
