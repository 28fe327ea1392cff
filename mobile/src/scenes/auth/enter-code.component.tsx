import { routes } from "@purser/contract";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { Button, showDone, useRouteForm } from "../../components";
import { useNow } from "../../components/use-now";
import { CodeField } from "../../layouts/auth/code-field.component";
import { WelcomeForm } from "../../layouts/auth/welcome-form.component";
import { startSession } from "../../store/session";
import { useAppDispatch } from "../../store/store";
import { useAction } from "../../store/use-action";

const resendAfterSeconds = 45;

export function EnterCode({ identifier, onBack }: { identifier: string; onBack: () => void }) {
	const { t } = useTranslation("auth");
	const dispatch = useAppDispatch();
	const form = useRouteForm(routes.signIn, {
		defaults: { identifier, code: "" },
		onDone: (tokens) => dispatch(startSession(tokens)),
	});

	const now = useNow(1000);
	const [sentAt, setSentAt] = useState(now);
	const secondsLeft = resendAfterSeconds - Math.max(0, Math.round((now - sentAt) / 1000));
	const resend = useAction(routes.sendSignInCode, {
		onDone() {
			setSentAt(Date.now());
			form.fields.reset();
			showDone(t("code.resent"));
		},
	});

	useEffect(() => {
		if (Platform.OS !== "android") return;
		const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => backButton.remove();
	}, [onBack]);

	return (
		<WelcomeForm
			title={t("code.title")}
			text={t("code.text", { address: identifier })}
			form={form}
			submitLabel={t("code.submit")}
		>
			<CodeField
				key={sentAt}
				form={form}
				name="code"
				label={t("code.label")}
				onFilled={form.submit}
			/>
			<View>
				<Button
					look="ghost"
					label={
						secondsLeft > 0
							? t("code.resendIn", { seconds: String(secondsLeft).padStart(2, "0") })
							: t("code.resend")
					}
					disabled={secondsLeft > 0}
					action={resend}
					onPress={() => resend.run({ body: { identifier } })}
				/>
				<Button look="ghost" label={t("code.changeAddress")} onPress={onBack} />
			</View>
		</WelcomeForm>
	);
}
