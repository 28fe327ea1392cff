import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TextField, useRouteForm } from "../../components";
import { WelcomeForm } from "../../layouts/auth/welcome-form.component";
import { EnterCode } from "./enter-code.component";

export function SignInScene() {
	const { t } = useTranslation("auth");
	const [sentTo, setSentTo] = useState<string>();
	const form = useRouteForm(routes.sendSignInCode, {
		defaults: { identifier: "" },
		onDone: (answer) => setSentTo(answer.sentTo),
	});
	if (sentTo) return <EnterCode identifier={sentTo} onBack={() => setSentTo(undefined)} />;

	return (
		<WelcomeForm
			title={t("address.title")}
			text={t("address.text")}
			form={form}
			submitLabel={t("address.submit")}
		>
			<TextField
				form={form}
				name="identifier"
				label={t("address.label")}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
				onSubmitEditing={form.submit}
			/>
		</WelcomeForm>
	);
}
