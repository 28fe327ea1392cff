import { type RequestOf, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, showDone } from "../../components";
import { useRecord } from "../../store/queries";
import { useAction } from "../../store/use-action";
import type { ScanActionsProps } from "../gate/gate-extension";
import { useShowRequest } from "../requests/use-show-request";

interface GateButtonProps {
	visit: RequestOf<"visit">;
	onDone?: () => void;
}

/** Check out for a visitor who is on site, and Check in for any other. */
export function GateButton({ visit: { id, onSite, visitorName }, onDone }: GateButtonProps) {
	const { t } = useTranslation("visitors");
	const way = onSite ? "checkOut" : "checkIn";
	const record = useAction(onSite ? routes.checkVisitorOut : routes.checkVisitorIn, {
		onDone: useShowRequest(() => {
			showDone(t(`${way}.done`, { name: visitorName }));
			onDone?.();
		}),
	});
	return (
		<Button
			icon={onSite ? "logout" : "login"}
			label={t(`${way}.button`)}
			action={record}
			onPress={() => record.run({ params: { id }, body: {} })}
		/>
	);
}

export function ScannedVisitButton({ result, onDone }: ScanActionsProps) {
	const { t } = useTranslation();
	const query = useRecord(routes.getRequest, { params: { id: result.recordId ?? "" } });
	if (query.data?.kind === "visit") return <GateButton visit={query.data} onDone={onDone} />;
	return (
		<Button
			look="outline"
			label={t(query.failure ? "retry" : "loading")}
			action={{ busy: !query.failure }}
			onPress={() => void query.reload()}
		/>
	);
}
