import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Pending, Screen, TextField, useRouteForm } from "../../components";
import { WelcomeForm } from "../../layouts/auth/welcome-form.component";
import { DeleteAccountSheet } from "../../layouts/me/delete-account-sheet.component";
import { useServices } from "../../services/services-context";
import { loadMe } from "../../store/session";
import { meLoaded } from "../../store/session.slice";
import { useAppDispatch, useAppSelector } from "../../store/store";

export function JoinScene() {
	const { t } = useTranslation(["auth", "me"]);
	const { client } = useServices();
	const dispatch = useAppDispatch();
	const { me, failure } = useAppSelector((state) => state.session);
	const [deleting, setDeleting] = useState(false);
	const form = useRouteForm(routes.joinOrg, {
		defaults: { code: "", name: "" },
		onDone: (joined) => dispatch(meLoaded(joined)),
	});
	const signOut = (
		<Button look="ghost" label={t("join.signOut")} onPress={() => void client.endSession()} />
	);

	if (!me) {
		return (
			<Screen footer={signOut}>
				<Pending query={{ failure: failure ?? undefined, reload: () => dispatch(loadMe()) }} />
			</Screen>
		);
	}
	return (
		<WelcomeForm
			title={t("join.title")}
			text={t("join.text", { address: me.identifier })}
			form={form}
			submitLabel={t("join.submit")}
		>
			<TextField
				form={form}
				name="code"
				label={t("join.code")}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<TextField
				form={form}
				name="name"
				label={t("join.name")}
				autoCapitalize="words"
				autoComplete="name"
				onSubmitEditing={form.submit}
			/>
			<View>
				{signOut}
				<Button
					look="ghost"
					danger
					label={t("me:deletion.open")}
					onPress={() => setDeleting(true)}
				/>
			</View>
			{deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
		</WelcomeForm>
	);
}
