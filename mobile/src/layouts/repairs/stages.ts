import type { RequestOf, RequestStatus } from "@purser/contract";
import { t } from "i18next";

export type Repair = RequestOf<"repair">;

const steps = ["quote", "accept", "pay", "complete"] as const;
type RepairStep = (typeof steps)[number];

const stepsTaken: Partial<Record<RequestStatus, number>> = {
	submitted: 0,
	approved: 0,
	quoted: 1,
	accepted: 2,
	paid: 3,
};

export const isFree = ({ quoteTotal }: Pick<Repair, "quoteTotal">): boolean =>
	quoteTotal !== null && Number(quoteTotal) === 0;

/** What must still happen after approval, in order. */
export function stepsAhead(
	repair: Pick<Repair, "status" | "quoteTotal"> & Partial<Pick<Repair, "payer">>,
): RepairStep[] {
	const skipsPayment = isFree(repair) || repair.payer === "organisation";
	return steps
		.slice(stepsTaken[repair.status] ?? steps.length)
		.filter((step) => step !== "pay" || !skipsPayment);
}

function whoTakes(step: RepairStep, repair: Repair): string {
	if (step === "quote" || step === "complete") {
		return repair.technicianName ?? t("repairs:serviceStaff");
	}
	return repair.payer === "organisation"
		? (repair.approverName ?? t("repairs:theApprover"))
		: repair.requesterName;
}

/** For the timeline. The next stage says whom it waits for. */
export const stagesAhead = (repair: Repair) =>
	stepsAhead(repair).map((step, index) => {
		const title = t(`repairs:stage.${step}`);
		if (index > 0 || repair.status === "submitted") return { title };
		const note = repair.actions.includes(step)
			? t("requests:waitingForYou")
			: t("requests:waitingFor", { name: whoTakes(step, repair) });
		return { title, note };
	});
