import { type RequestDetail, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Loaded } from "../../components";
import { RequestForm } from "../../layouts/supplies/request-form.component";
import type { SceneProps } from "../../navigation/stack-params";
import { type CartLine, withQty } from "../../store/cart";
import { useRecord } from "../../store/queries";

/** It keeps its own lines, so that a cart in the making stays as it is. */
function Repeat({ request }: { request: RequestDetail }) {
	const { t } = useTranslation("supplies");
	const past = request.kind === "supply" ? request : { lines: [], reason: "" };
	const [lines, setLines] = useState<CartLine[]>(() =>
		past.lines.map((line) => ({
			qty: line.qty,
			item: { ...line, id: line.itemId, reorderLevel: null, archived: false },
		})),
	);
	return (
		<RequestForm
			title={t("again.title")}
			draft={{ lines, reason: past.reason }}
			onQtyChange={(item, qty) => setLines(withQty(lines, item, qty))}
		/>
	);
}

export function RequestAgainScene({ route: { params } }: SceneProps<"RequestSuppliesAgain">) {
	const { t } = useTranslation("supplies");
	return (
		<Loaded query={useRecord(routes.getRequest, { params })} title={t("again.title")}>
			{(request) => <Repeat key={request.id} request={request} />}
		</Loaded>
	);
}
