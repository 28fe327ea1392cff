import { inShelfOrder, type RequestOf, routes, setAsideQty } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { FormSheet, Notice, RowCard, TextField, useRouteForm } from "../../components";
import { firstNameOf, formatNumber, joinParts } from "../../locales/format";
import type { StepSheetProps } from "../requests/step-sheets.component";
import { useShowRequest } from "../requests/use-show-request";
import { StepperLine } from "../supplies/request-lines.component";
import type { Quantities } from "../supplies/use-quantities";

interface HandOverProps {
	request: RequestOf<"supply">;
	quantities: Quantities;
}

/** The picking list: what was approved, in shelf order, with a stepper to hand over fewer. */
export function LinesToHandOver({ request, quantities }: HandOverProps) {
	const { t } = useTranslation("supplies");
	return (
		<>
			<RowCard>
				{inShelfOrder(request.lines.filter(setAsideQty)).map((line) => {
					const { shelf, unit } = line;
					const qty = formatNumber(setAsideQty(line));
					return (
						<StepperLine
							key={line.itemId}
							line={line}
							quantities={quantities}
							max={setAsideQty(line)}
							caption={joinParts(
								t("request.qtyOfUnit", { qty, unit }),
								shelf && t("onShelf", { shelf }),
							)}
							warning={t("request.onlyApproved", { qty })}
						/>
					);
				})}
			</RowCard>
			{quantities.allZero && <Notice tone="waiting" text={t("request.nothingToHand")} />}
		</>
	);
}

export function HandOverSheet({ request, quantities, onClose }: HandOverProps & StepSheetProps) {
	const { t } = useTranslation("supplies");
	const form = useRouteForm(routes.completeRequest, {
		params: { id: request.id },
		defaults: { ...quantities.asBody, reason: "" },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("request.handOverTitle", { number: request.number })}
			text={t(quantities.changed ? "request.handOverFewerText" : "request.handOverText", {
				name: request.requesterName,
			})}
			form={form}
			submitLabel={t("request.handOver")}
			onClose={onClose}
		>
			{quantities.changed && <TextField form={form} name="reason" label={t("reason")} multiline />}
		</FormSheet>
	);
}

export function ReleaseSheet({ request, onClose }: StepSheetProps) {
	const { t } = useTranslation("supplies");
	const form = useRouteForm(routes.releaseSupplyRequest, {
		params: { id: request.id },
		defaults: { reason: "" },
		onDone: useShowRequest(onClose),
	});
	return (
		<FormSheet
			title={t("release.title", { number: request.number })}
			text={t("release.text")}
			form={form}
			submitLabel={t("release.button")}
			danger
			onClose={onClose}
		>
			<TextField
				form={form}
				name="reason"
				label={t("reason")}
				hint={t("release.hint", { name: firstNameOf(request.requesterName) })}
				multiline
			/>
		</FormSheet>
	);
}
