import { t } from "i18next";
import { Component, type PropsWithChildren, type ReactElement } from "react";

import { EmptyState } from "../components";

interface CrashGuardProps {
	navigation: { canGoBack: () => boolean; goBack: () => void };
}

/** Keeps a fault in one screen from taking the app with it. Only a class can catch one. */
class CrashGuard extends Component<PropsWithChildren<CrashGuardProps>> {
	override state = { crashed: false };

	static getDerivedStateFromError() {
		return { crashed: true };
	}

	override render() {
		const { navigation, children } = this.props;
		if (!this.state.crashed) return children;
		return (
			<EmptyState
				icon="alert-circle-outline"
				title={t("crash.title")}
				text={t("crash.text")}
				buttons={[
					navigation.canGoBack() && { label: t("back"), onPress: () => navigation.goBack() },
					{ label: t("retry"), onPress: () => this.setState({ crashed: false }) },
				]}
			/>
		);
	}
}

/** For a navigator's `screenLayout`. */
export const guardScreen = ({
	navigation,
	children,
}: CrashGuardProps & { children: ReactElement }) => (
	<CrashGuard navigation={navigation}>{children}</CrashGuard>
);
