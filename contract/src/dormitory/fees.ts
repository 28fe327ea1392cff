import { z } from "zod";

import { id, month, pageOf, positiveMoneyInput, route, searchQuery } from "../core";
import { importing } from "../spreadsheets";
import { forResidents, forStaff } from "./access";
import { feeBill, feeKinds, outstandingFees } from "./fee-bill";

const roomBillInput = z.object({
	roomId: id,
	kind: z.enum(feeKinds),
	period: month,
	amount: positiveMoneyInput,
});
const feeInput = roomBillInput.extend({ memberId: id });

export const feeRoutes = {
	listFees: route({
		method: "GET",
		path: "/fees",
		summary: "One's own bills, or for staff everyone's. Outstanding ones come oldest first",
		...forResidents,
		query: searchQuery.extend({
			status: z.enum(["outstanding", "overdue", "paid", "voided"]).optional(),
			memberId: id.optional(),
			roomId: id.optional(),
			period: month.optional(),
		}),
		response: pageOf(feeBill),
	}),
	getOutstandingFees: route({
		method: "GET",
		path: "/fees/outstanding",
		summary: "What all residents still have to pay",
		...forStaff,
		response: outstandingFees,
	}),
	createFee: route({
		method: "POST",
		path: "/fees",
		summary: "Issue a bill to someone who lives or lived in the room",
		...forStaff,
		body: feeInput,
		response: feeBill,
		creates: true,
	}),
	splitRoomFee: route({
		method: "POST",
		path: "/fees/split",
		summary: "Issue a room's bill to its occupants, by the nights each lived there in the period",
		...forStaff,
		body: roomBillInput,
		response: z.object({ items: z.array(feeBill) }),
		creates: true,
	}),
	importFees: route({
		...importing,
		path: "/fees/import",
		summary: "Issue bills from a spreadsheet. A row that names only a room is split by nights",
		...forStaff,
	}),
	getFee: route({
		method: "GET",
		path: "/fees/:id",
		summary: "Read a bill",
		...forResidents,
		response: feeBill,
	}),
	updateFee: route({
		method: "PATCH",
		path: "/fees/:id",
		summary: "Correct an unpaid bill",
		...forStaff,
		body: feeInput
			.extend({ status: z.never("The status changes only by paying or voiding.") })
			.partial(),
		response: feeBill,
	}),
	voidFee: route({
		method: "DELETE",
		path: "/fees/:id",
		summary: "Void an unpaid bill",
		...forStaff,
	}),
	payFee: route({
		method: "POST",
		path: "/fees/:id/pay",
		summary:
			"Pay one's own bill, or as an admin a former member's, from its member's staff account. With `amount`, only if the bill still has that amount",
		...forResidents,
		body: z.object({ amount: positiveMoneyInput.optional() }),
		response: feeBill,
	}),
};
