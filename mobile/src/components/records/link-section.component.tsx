import type { Link } from "../../app/area";
import { useOpen } from "../../navigation/stack-params";
import { isFor, useMembership } from "../../store/session";
import { RowCard, Section } from "../basics/card.component";
import { Row } from "../basics/row.component";

/** Those of the links that are for this person, under a heading. Without any it draws nothing. */
export function LinkSection({ title, links }: { title: string; links: readonly Link[] }) {
	const membership = useMembership();
	const open = useOpen();
	const shown = links.filter((link) => isFor(membership, link));
	if (shown.length === 0) return null;
	return (
		<Section title={title}>
			<RowCard>
				{shown.map(({ icon, label, hint, to }) => (
					<Row
						key={label()}
						icon={icon}
						title={label()}
						subtitle={hint?.()}
						onPress={() => open(to)}
					/>
				))}
			</RowCard>
		</Section>
	);
}
