import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { Button, Row, RowCard, ScrollScreen } from "../../components";
import { Scanner } from "../../components/scanner";
import type { ScanActionsProps } from "../../layouts/gate/gate-extension";
import { Verdict } from "../../layouts/gate/verdict.component";
import { useOpen } from "../../navigation/stack-params";
import { isFor, useMembership } from "../../store/session";
import { useScan } from "./use-scan";

export function GateScene() {
	const { t } = useTranslation(["gate", "common"]);
	const membership = useMembership();
	const areas = useAreas();
	const open = useOpen();
	const scan = useScan();
	const { busy, result, failure, retry } = scan;

	function actionsFor(props: ScanActionsProps) {
		const { kind, recordId } = props.result;
		const [Actions] = areas.flatMap((area) => area.scanActions?.[kind] ?? []);
		return Actions && recordId !== undefined && <Actions key={recordId} {...props} />;
	}

	return (
		<ScrollScreen
			title={t("title")}
			footer={
				retry ? (
					<Button label={t("common:retry")} action={scan} onPress={retry} />
				) : (
					result && !busy && actionsFor({ result, onDone: scan.clear })
				)
			}
		>
			<Verdict busy={busy} result={result} failure={failure} />
			<Scanner label={t("code")} busy={busy} onCode={(code) => scan.run({ body: { code } })} />
			<RowCard>
				{areas
					.flatMap((area) => area.gateLinks ?? [])
					.filter((link) => isFor(membership, link))
					.map(({ icon, label, hint, to }) => (
						<Row
							key={label()}
							icon={icon}
							title={label()}
							subtitle={hint?.()}
							onPress={() => open(to)}
						/>
					))}
			</RowCard>
		</ScrollScreen>
	);
}
