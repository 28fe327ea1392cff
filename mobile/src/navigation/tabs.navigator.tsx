import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

import { type Area, type Tab, useAreas } from "../app/area";
import { Icon } from "../components";
import { HomeScene } from "../scenes/home/home.component";
import { MeScene } from "../scenes/me/me.component";
import { RequestsScene } from "../scenes/requests/requests.component";
import { isFor, useMembership } from "../store/session";
import { guardScreen } from "./crash-guard.component";
import { headerOptions } from "./header-options";
import type { TabParamList } from "./stack-params";
import { TabBar } from "./tab-bar.component";

export const tabsOf = (areas: readonly Area[]): Tab[] => [
	{ name: "Home", path: "", icon: "home-outline", component: HomeScene },
	{ name: "Requests", path: "requests", icon: "clipboard-check-outline", component: RequestsScene },
	...areas.flatMap((area) => area.tab ?? []),
	{ name: "Me", path: "me", icon: "account-outline", component: MeScene },
];

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabsNavigator() {
	const { t } = useTranslation();
	const membership = useMembership();
	return (
		<Tabs.Navigator
			screenLayout={guardScreen}
			tabBar={(props) => <TabBar {...props} />}
			screenOptions={{ ...headerOptions, headerRightContainerStyle: { paddingEnd: 4 } }}
		>
			{tabsOf(useAreas())
				.filter((tab) => isFor(membership, tab))
				.map(({ name, icon, component }) => (
					<Tabs.Screen
						key={name}
						name={name}
						component={component as ComponentType}
						options={{
							title: t(`tabs.${name}`),
							headerShown: name !== "Home",
							tabBarIcon: ({ focused }) => (
								<Icon name={icon} color={focused ? "primary" : "hint"} />
							),
						}}
					/>
				))}
		</Tabs.Navigator>
	);
}
