import { z } from "zod";

import { feeRoutes } from "./fees";
import { dormRoomRoutes } from "./rooms";
import { dormStayRoutes } from "./stays";

export {
	canPayFee,
	type FeeBill,
	feeDueOn,
	type FeeKind,
	feeKinds,
	type OutstandingFees,
} from "./fee-bill";
export { type DormRoom, dormRoomInput } from "./rooms";
export { splitByNights } from "./split";
export type { DormStay } from "./stays";

export const dormitoryRoutes = { ...dormRoomRoutes, ...dormStayRoutes, ...feeRoutes };

export const dormitoryHome = z.object({
	ownFees: z.object({ count: z.number(), overdueCount: z.number() }),
	/** All members' overdue bills, counted up to 100. Only for service staff and admins. */
	overdueFeeCount: z.number(),
});
export { dormitoryStaff } from "./access";
