import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, useRouteForm } from "../../components";
import { formatWhen } from "../../locales/format-schedule";
import { useShowRequest } from "../requests/use-show-request";

export interface RideStep {
	step: "start" | "end";
	/** Any request on the ride: the others follow it. */
	requestId: string;
	plannedAt: string;
}

export function RideStepSheet(props: RideStep & { onClose: () => void }) {
	const { step, requestId, plannedAt, onClose } = props;
	const { t } = useTranslation("cars");
	const form = useRouteForm(step === "start" ? routes.startRide : routes.completeRequest, {
		params: { id: requestId },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t(`${step}.title`)}
			text={t(`${step}.text`, { when: formatWhen(plannedAt) })}
			form={form}
			submitLabel={t(`${step}.button`)}
			onClose={onClose}
		/>
	);
}
