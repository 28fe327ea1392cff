import type { BodyOf, Routes } from "@purser/contract";

import { invalid, type MemberContext } from "../../platform";
import { attachPhotos } from "../files";
import { findArea } from "../places";
import { submitRequest } from "../requests";

const longestTitle = 70;

/** The start of the description, on one line, names the repair in lists and mail. */
function titleOf(description: string): string {
	const letters = [...description.replace(/[\r\n].*/s, "").trim()];
	if (letters.length <= longestTitle) return letters.join("");
	const start = letters.slice(0, longestTitle).join("");
	return `${start.replace(/[\s.,;:]+\S{0,15}$/, "")}…`;
}

export async function reportRepair(context: MemberContext, body: BodyOf<Routes["createRepair"]>) {
	const { buildingId, areaId, point, description } = body;
	const area = await findArea(context.db, areaId);
	if (!area || (buildingId && area.buildingId !== buildingId)) {
		throw invalid({ areaId: "Choose one of the building's areas." });
	}
	const photoIds = [...new Set(body.photoIds)];
	return submitRequest(context, { kind: "repair", title: titleOf(description) }, async (id) => {
		await attachPhotos(context, { kind: "repair", id }, photoIds, "photoIds");
		await context.db
			.insertInto("repairs")
			.values({ requestId: id, areaId, point, description, photoIds })
			.execute();
	});
}
