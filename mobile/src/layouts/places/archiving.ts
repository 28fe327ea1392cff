import type { KnownPlace, Named } from "@purser/contract";
import { t } from "i18next";

/** What the sheet says that archives a building, a saved place or an area. */
export const archiving = (kind: KnownPlace["kind"] | "area", { id, name }: Named) => ({
	params: { id },
	title: t("places:archiveTitle", { name }),
	text: t(`places:${kind}.archiveText`),
	submitLabel: t("places:archive"),
	doneText: t("places:archived", { name }),
});
