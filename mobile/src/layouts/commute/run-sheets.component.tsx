import { type BusRun, routes, runKeyOf } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, showDone, SwitchField, TextField, useRouteForm } from "../../components";
import { formatLongDay } from "../../locales/format";
import { nameAndTime } from "./commute-words";

interface RunSheetProps {
	run: BusRun;
	onClose: () => void;
}

export function CancelRunSheet({ run, onClose }: RunSheetProps) {
	const { t } = useTranslation("commute");
	const form = useRouteForm(routes.cancelBusRun, {
		defaults: { ...runKeyOf(run), reason: "", wholeDay: false },
		onDone: onClose,
	});
	return (
		<FormSheet
			title={t("run.cancelTitle", nameAndTime(run))}
			text={t("run.cancelText", { day: formatLongDay(run.date) })}
			form={form}
			submitLabel={t("run.cancel")}
			danger
			onClose={onClose}
		>
			<TextField form={form} name="reason" label={t("run.reason")} />
			<SwitchField form={form} name="wholeDay" label={t("run.wholeDay")} />
		</FormSheet>
	);
}

export function EndRunSheet({ run, onClose }: RunSheetProps) {
	const { t } = useTranslation("commute");
	const form = useRouteForm(routes.endBusRun, {
		defaults: runKeyOf(run),
		onDone() {
			onClose();
			showDone(t("mode.ended"));
		},
	});
	return (
		<FormSheet
			title={t("mode.endTitle", nameAndTime(run))}
			text={t("mode.endText")}
			form={form}
			submitLabel={t("mode.end")}
			danger
			onClose={onClose}
		/>
	);
}
