import { sortRows } from "./valid-call";

/**
 * By route, the valid input that follows from neither its schema nor the names of its ids. `tables`
 * holds the sample organisation's rows, and `member` is one of its people.
 */
export function createOverrides(tables, member) {
	const findRow = (table, predicate) => sortRows(tables[table]).find(predicate);
	const getStatus = (table, id) => tables[table].find((row) => row.id === id).status;

	const item = findRow("supply_items", (row) => !row.archived);
	const shelfCount = item.stock + item.awaiting_pickup;
	const delivery = findRow("stock_movements", (row) => row.kind === "delivery");
	const pickup = findRow(
		"supply_requests",
		(row) => getStatus("requests", row.request_id) === "approved",
	);
	const handedLine = findRow("supply_lines", (row) => row.handed_qty > row.returned_qty);
	const payment = findRow("account_entries", (row) => row.kind === "payment");
	const expense = findRow("trip_expenses", (row) => getStatus("trips", row.trip_id) !== "claimed");
	const seat = findRow("seat_bookings", (row) => row.status === "boarded");
	const stay = findRow("dorm_stays", (row) => row.move_out === null);
	const busRoute = findRow("bus_routes", (row) => row.running_days.length === 7);
	const busRun = { routeId: busRoute.id, departure: busRoute.departures.at(-1) };

	return {
		sendSignInCode: { body: { identifier: "someone@example.com" } },
		signIn: { body: { identifier: "someone@example.com", code: "000000" } },
		refreshTokens: { body: { refreshToken: member.tokens().refreshToken } },
		findSupplyItem: { query: { code: item.code } },
		countSupplyItem: { params: { id: item.id }, body: { expected: shelfCount, reason: "Count" } },
		reverseStockMovement: {
			params: { id: delivery.item_id },
			body: { movementId: String(delivery.id) },
		},
		findSupplyPickup: { body: { code: pickup.pickup_code } },
		returnSupplies: {
			params: { id: handedLine.request_id },
			body: { lines: [{ itemId: handedLine.item_id, qty: 1 }] },
		},
		refundPayment: {
			params: { id: payment.member_id },
			body: { paidRef: payment.reference, amount: "0.01" },
		},
		updateTripExpense: { params: { id: expense.trip_id, expenseId: expense.id } },
		createRating: { body: { targetId: seat.id } },
		getBusManifest: { query: busRun },
		cancelBusRun: { body: busRun },
		restoreBusRun: { body: busRun },
		endBusRun: { body: busRun },
		bookSeat: { body: busRun },
		createFee: { body: { roomId: stay.room_id, memberId: stay.member_id } },
		splitRoomFee: { body: { roomId: stay.room_id } },
		publishAnnouncement: { body: { audience: [] } },
	};
}
