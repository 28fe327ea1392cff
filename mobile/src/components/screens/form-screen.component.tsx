import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../basics/button.component";
import { FormProblem } from "../forms/form-problem.component";
import type { FormStatus } from "../forms/use-route-form";
import { ConfirmSheet } from "../sheets/confirm-sheet.component";
import type { ScreenProps } from "./screen.component";
import { ScrollScreen } from "./scroll-screen.component";

interface FormScreenProps extends Omit<ScreenProps, "footer"> {
	form: FormStatus;
	submitLabel: string;
}

/** Fields over one submit button. Leaving with unsaved changes, by any way back, asks first. */
export function FormScreen({
	form,
	submitLabel,
	children,
	...screen
}: PropsWithChildren<FormScreenProps>) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState<NavigationAction>();
	usePreventRemove(form.changed, ({ data }) => {
		if (form.wasSaved()) navigation.dispatch(data.action);
		else setLeaving(data.action);
	});

	return (
		<ScrollScreen
			{...screen}
			footer={
				<>
					<FormProblem form={form} />
					<Button label={submitLabel} action={form} onPress={form.submit} />
				</>
			}
		>
			{children}
			{leaving && (
				<ConfirmSheet
					title={t("discard.title")}
					text={t("discard.text")}
					confirm={{
						label: t("discard.confirm"),
						danger: true,
						onPress: () => navigation.dispatch(leaving),
					}}
					onClose={() => setLeaving(undefined)}
				/>
			)}
		</ScrollScreen>
	);
}
