import type { RatingType } from "@purser/contract";
import { t } from "i18next";

import type { Area } from "../../app/area";
import { RatingAveragesScene } from "./rating-averages.component";
import { RatingCommentsScene } from "./rating-comments.component";

declare module "../../navigation/stack-params" {
	interface StackParams {
		RatingAverages: undefined;
		RatingComments: { by: RatingType; subjectId: string };
	}
}

export const ratingsArea: Area = {
	screens: {
		RatingAverages: { component: RatingAveragesScene, path: "admin/ratings" },
		RatingComments: { component: RatingCommentsScene, path: "admin/ratings/:by/:subjectId" },
	},
	adminLinks: [
		{
			module: ["commute", "cars", "repairs"],
			roles: ["admin"],
			icon: "star-outline",
			label: () => t("ratings:title"),
			hint: () => t("ratings:adminHint"),
			to: ["RatingAverages"],
		},
	],
};
