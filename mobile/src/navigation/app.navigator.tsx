import {
	DefaultTheme,
	type LinkingOptions,
	NavigationContainer,
	type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplash } from "expo-splash-screen";
import { type ComponentType, useMemo } from "react";

import { fonts, useColors, useIsDarkTheme } from "../app/app-theme";
import { useAreas } from "../app/area";
import { JoinScene } from "../scenes/auth/join.component";
import { SignInScene } from "../scenes/auth/sign-in.component";
import { MembershipContext } from "../store/session";
import { useAppSelector } from "../store/store";
import { guardScreen } from "./crash-guard.component";
import { NotifierMessages } from "./notifier-messages.component";
import { headerOptions } from "./header-options";
import type { StackParamList } from "./stack-params";
import { TabsNavigator, tabsOf } from "./tabs.navigator";

const Stack = createNativeStackNavigator();
const noHeader = { headerShown: false, title: "Purser" };

function useNavigationTheme(): Theme {
	const { primary, background, card, text, line, accent } = useColors();
	const font = (fontFamily: string) => ({ fontFamily, fontWeight: "normal" as const });
	return {
		dark: useIsDarkTheme(),
		colors: {
			...DefaultTheme.colors,
			primary,
			background,
			card,
			text,
			border: line,
			notification: accent,
		},
		fonts: {
			regular: font(fonts.regular),
			medium: font(fonts.semibold),
			bold: font(fonts.semibold),
			heavy: font(fonts.bold),
		},
	};
}

export function AppNavigator() {
	const signedIn = useAppSelector((state) => state.session.status === "signedIn");
	const { member, org } = useAppSelector((state) => state.session.me) ?? {};
	const membership = useMemo(() => (member && org ? { member, org } : null), [member, org]);

	const areas = useAreas();
	const screens = areas.flatMap((area) => Object.entries(area.screens));
	const linking: LinkingOptions<StackParamList & Record<"SignIn" | "Join", undefined>> = {
		prefixes: ["purser://"],
		config: {
			initialRouteName: "Tabs",
			screens: {
				Tabs: { screens: Object.fromEntries(tabsOf(areas).map(({ name, path }) => [name, path])) },
				SignIn: "sign-in",
				Join: "join",
				...Object.fromEntries(screens.map(([name, { path }]) => [name, path])),
			},
		},
	};

	return (
		<MembershipContext value={membership}>
			<NavigationContainer theme={useNavigationTheme()} linking={linking} onReady={hideSplash}>
				<Stack.Navigator
					screenLayout={guardScreen}
					screenOptions={{ ...headerOptions, headerBackButtonDisplayMode: "minimal" }}
				>
					{membership ? (
						<>
							<Stack.Screen name="Tabs" component={TabsNavigator} options={noHeader} />
							{screens.map(([name, { component }]) => (
								<Stack.Screen key={name} name={name} component={component as ComponentType} />
							))}
						</>
					) : signedIn ? (
						<Stack.Screen name="Join" component={JoinScene} options={noHeader} />
					) : (
						<Stack.Screen name="SignIn" component={SignInScene} options={noHeader} />
					)}
				</Stack.Navigator>
				{membership && <NotifierMessages />}
			</NavigationContainer>
		</MembershipContext>
	);
}
