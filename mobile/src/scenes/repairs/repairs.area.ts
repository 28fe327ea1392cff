import { t } from "i18next";

import type { Area } from "../../app/area";
import { NewRepairScene } from "./new-repair.component";
import { QuoteFormScene } from "./quote-form.component";
import { RepairJobsScene } from "./repair-jobs.component";
import { RepairRequestDetail } from "./repair-request.component";
import { RepairsScene } from "./repairs.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		Repairs: undefined;
		NewRepair: { buildingId?: string; point?: string } | undefined;
		RepairJobs: undefined;
		RepairQuote: { id: string };
	}
}

export const repairsArea: Area = {
	screens: {
		Repairs: { component: RepairsScene, path: "repairs" },
		NewRepair: { component: NewRepairScene, path: "repairs/new" },
		RepairJobs: { component: RepairJobsScene, path: "repairs/jobs" },
		RepairQuote: { component: QuoteFormScene, path: "repairs/:id/quote" },
	},
	tiles: [
		{
			module: "repairs",
			icon: "wrench-outline",
			label: () => t("repairs:title"),
			to: ["Repairs"],
			count: (home) => home.openRequests?.repair,
		},
		{
			module: "repairs",
			roles: ["service"],
			icon: "hammer-wrench",
			label: () => t("repairs:jobs.title"),
			to: ["RepairJobs"],
			count: (home) => home.repairJobs,
		},
	],
	prompts: ({ repairsToRate = [] }) =>
		repairsToRate.map(({ id, title }) => ({
			key: id,
			priority: "low",
			icon: "star-outline",
			title: t("repairs:ratePrompt"),
			subtitle: title,
			to: ["Request", { id }],
		})),
	requestViews: {
		repair: {
			icon: "wrench-outline",
			title: ({ title }) => title,
			statusLabel: (status) => (status === "approved" ? t("repairs:status.approved") : undefined),
			decidedAlone: true,
			Detail: RepairRequestDetail,
		},
	},
};
