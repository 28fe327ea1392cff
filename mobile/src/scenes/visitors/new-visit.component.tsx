import { maxVisitDays, routes } from "@purser/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Card,
	colleagues,
	FormScreen,
	RecordField,
	TextField,
	useRouteForm,
} from "../../components";
import { GoesTo } from "../../layouts/requests/goes-to.component";
import { useOpenSubmitted } from "../../layouts/requests/use-show-request";
import { LinksField } from "../../layouts/visitors/links-field.component";
import { VisitorFields } from "../../layouts/visitors/visitor-fields.component";
import { nextWindow, WindowFields } from "../../layouts/visitors/window-fields.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useMembership } from "../../store/session";

const usualHours = 3;

export function NewVisitScene({ route }: SceneProps<"NewVisit">) {
	const { t } = useTranslation("visitors");
	const { member } = useMembership();
	const [window] = useState(() => nextWindow(usualHours));
	const form = useRouteForm(routes.createVisit, {
		defaults: {
			...window,
			visitorName: "",
			visitorCompany: "",
			visitorEmail: "",
			hostId: member.id,
			linkedRequestIds: [],
		},
		onDone: useOpenSubmitted(),
	});

	const madeRequestId = route.params?.madeRequestId;
	const { getValues, setValue } = form.fields;
	useEffect(() => {
		if (!madeRequestId) return;
		const ids = new Set(getValues("linkedRequestIds")).add(madeRequestId);
		setValue("linkedRequestIds", [...ids], { shouldDirty: true });
	}, [madeRequestId, getValues, setValue]);

	return (
		<FormScreen title={t("invite.title")} form={form} submitLabel={t("submit")}>
			<Card>
				<VisitorFields form={form} />
				<TextField
					form={form}
					name="visitorEmail"
					label={t("invite.email")}
					hint={t("invite.emailHint")}
					inputMode="email"
					autoCapitalize="none"
					autoCorrect={false}
				/>
			</Card>
			<Card>
				<WindowFields form={form} hint={t("invite.windowHint", { days: maxVisitDays })} />
				<RecordField
					form={form}
					name="hostId"
					label={t("host")}
					source={colleagues()}
					known={[member]}
				/>
			</Card>
			<LinksField form={form} />
			<GoesTo />
		</FormScreen>
	);
}
