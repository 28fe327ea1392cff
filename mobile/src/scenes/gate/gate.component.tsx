import { routes, runIdOf, runKey, runKeyOf } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { useAreas } from "../../app/area";
import { Button, ScrollScreen } from "../../components";
import { LinkSection } from "../../components/records";
import { Scanner } from "../../components/scanner";
import { RunChoice } from "../../layouts/commute/run-choice.component";
import type { ScanActionsProps } from "../../layouts/gate/gate-extension";
import { Verdict } from "../../layouts/gate/verdict.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";
import { useScan } from "./use-scan";

export function GateScene({ route: { params = {} }, navigation }: SceneProps<"Gate">) {
	const { t } = useTranslation(["gate", "common"]);
	const areas = useAreas();
	const scan = useScan();
	const { busy, result, failure, retry } = scan;

	const hasBuses = isFor(useMembership(), { module: "commute" });
	const chosenRunKey = runKey.safeParse(params).data;
	const boarding = useList(routes.listBoardingRuns, {
		query: { routeId: chosenRunKey?.routeId },
		skip: !hasBuses || !chosenRunKey,
	});
	const run = boarding.data?.find(({ id }) => id === runIdOf(params));
	// A scan doesn't wait for the list to load. The run is dropped only once it is known to be closed.
	const scanRunKey = boarding.data && !run ? undefined : chosenRunKey;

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
			{hasBuses && (
				<RunChoice
					run={run}
					onPick={(picked) => {
						scan.clear();
						navigation.setParams(runKeyOf(picked));
					}}
				/>
			)}
			<Verdict busy={busy} result={result} failure={failure} />
			<Scanner
				// A pass that is still in view is read again for the newly chosen bus.
				key={runIdOf(params)}
				label={t("code")}
				busy={busy}
				onCode={(code) => scan.run({ body: { code, run: scanRunKey } })}
			/>
			<LinkSection title={t("more")} links={areas.flatMap((area) => area.gateLinks ?? [])} />
		</ScrollScreen>
	);
}
