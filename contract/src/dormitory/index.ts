import { z } from "zod";

import { feeRoutes } from "./fees";
import { dormRoomRoutes } from "./rooms";
import { dormStayRoutes } from "./stays";

export { type FeeBill, feeDueOn, type FeeKind, feeKinds, type OutstandingFees } from "./fee-bill";
export { type DormRoom, dormRoomInput } from "./rooms";
export { splitByNights } from "./split";
export type { DormStay } from "./stays";

export const dormitoryRoutes = { ...dormRoomRoutes, ...dormStayRoutes, ...feeRoutes };

export const dormitoryHome = z.object({
	ownFees: z.object({ count: z.number(), overdueCount: z.number() }),
	/** Everyone's overdue bills, for those who run the dormitory. */
	overdueFeeCount: z.number(),
});
export { dormitoryStaff } from "./access";
