import { z } from "zod";

import { month, optionalText, pageOf, pageQuery, positiveMoneyInput, route } from "../core";
import { photoId } from "../files";
import { exporting, exportQuery } from "../spreadsheets";
import { expenseTypes, tripExpense, tripVoucher, voucherSummary } from "./trip";

const forMembers = { access: "member", module: "trips" } as const;
const forAdmins = { access: ["admin"], module: "trips" } as const;

const expenseInput = z.object({
	type: z.enum(expenseTypes),
	amount: positiveMoneyInput,
	note: optionalText(200),
	receiptId: photoId.nullish(),
});

/** The month in which the vouchers were generated, by default the current one. */
const inMonth = { month: month.optional() };

export const claimRoutes = {
	listTripExpenses: route({
		method: "GET",
		path: "/trips/:id/expenses",
		summary: "The expenses of one's own trip",
		...forMembers,
		query: pageQuery,
		response: pageOf(tripExpense),
	}),
	createTripExpense: route({
		method: "POST",
		path: "/trips/:id/expenses",
		summary: "Add an expense to an unclaimed trip",
		...forMembers,
		body: expenseInput,
		response: tripExpense,
		creates: true,
	}),
	getTripExpense: route({
		method: "GET",
		path: "/trips/:id/expenses/:expenseId",
		summary: "Read an expense",
		...forMembers,
		response: tripExpense,
	}),
	updateTripExpense: route({
		method: "PATCH",
		path: "/trips/:id/expenses/:expenseId",
		summary: "Change an expense of an unclaimed trip",
		...forMembers,
		body: expenseInput.partial(),
		response: tripExpense,
	}),
	deleteTripExpense: route({
		method: "DELETE",
		path: "/trips/:id/expenses/:expenseId",
		summary: "Delete an expense of an unclaimed trip",
		...forMembers,
	}),
	createVoucher: route({
		method: "POST",
		path: "/trips/:id/voucher",
		summary: "Claim an ended trip and lock it. A repeat answers with the same voucher",
		...forMembers,
		body: z.object({
			/** The driver's word that a trip is complete, though its phone never sent End. */
			confirmMissingEnd: z.boolean().optional(),
		}),
		response: tripVoucher,
		creates: true,
	}),
	getVoucher: route({
		method: "GET",
		path: "/vouchers/:id",
		summary: "Read one's own voucher, or as an admin anyone's",
		...forMembers,
		response: tripVoucher,
	}),
	storeVoucherPdf: route({
		method: "POST",
		path: "/vouchers/:id/pdf",
		summary: "Store the PDF of one's own voucher. The first one stays",
		...forMembers,
		upload: true,
		response: tripVoucher,
	}),
	listVouchers: route({
		method: "GET",
		path: "/vouchers",
		summary: "A month's vouchers, newest first",
		...forAdmins,
		query: pageQuery.extend(inMonth),
		response: pageOf(voucherSummary),
	}),
	exportVouchers: route({
		...exporting,
		path: "/vouchers/export",
		summary: "A month's vouchers as a spreadsheet",
		...forAdmins,
		query: exportQuery.extend(inMonth),
	}),
};
