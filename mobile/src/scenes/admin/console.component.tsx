import { actsAs, type ModuleName } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { type Link, useAreas } from "../../app/area";
import { EmptyState, Screen, ScrollScreen } from "../../components";
import { LinkSection } from "../../components/records";
import { useMembership } from "../../store/session";
import { ownLinks } from "./own-links";

const groups = ["people", "organisation", "supplies", "travel", "site"] as const;
type Group = (typeof groups)[number];

const groupOfModule: Record<ModuleName, Group> = {
	announcements: "people",
	supplies: "supplies",
	trips: "travel",
	commute: "travel",
	cars: "travel",
	repairs: "site",
	visitors: "site",
	dormitory: "site",
	canteen: "site",
};

/** What serves several modules, or none, belongs to the organisation as a whole. */
const groupOf = ({ module }: Link): Group =>
	typeof module === "string" ? groupOfModule[module] : "organisation";

const leadingLinks: Partial<Record<Group, readonly Link[]>> = ownLinks;

export function ConsoleScene() {
	const { t } = useTranslation("admin");
	const links = useAreas().flatMap((area) => area.adminLinks ?? []);
	// A deep link leads here too, and so does going back after giving up the role.
	if (!actsAs(useMembership().member, "admin")) {
		return (
			<Screen title={t("title")}>
				<EmptyState icon="lock-outline" title={t("forAdmins")} text={t("forAdminsHint")} />
			</Screen>
		);
	}
	return (
		<ScrollScreen title={t("title")}>
			{groups.map((group) => (
				<LinkSection
					key={group}
					title={t(`groups.${group}`)}
					links={[
						...(leadingLinks[group] ?? []),
						...links.filter((link) => groupOf(link) === group),
					]}
				/>
			))}
		</ScrollScreen>
	);
}
