import { CommonActions, type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";

export interface TabParams {
	Home: undefined;
	Requests: { view?: "todo" | "mine" } | undefined;
	Commute: { view?: "routes" | "pass" | "live"; routeId?: string } | undefined;
	Announcements: undefined;
	Me: undefined;
}

/** Each area adds its screens from its `.area.ts`. */
export interface StackParams {
	Tabs: NavigatorScreenParams<TabParamList>;
}

// React Navigation wants type aliases, and only interfaces can be added to.
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };
export type StackParamList = { [Name in keyof StackParams]: StackParams[Name] };

export type SceneProps<Name extends keyof StackParams> = NativeStackScreenProps<
	StackParamList,
	Name
>;

export type Screens = {
	[Name in keyof StackParams]?: {
		component: ComponentType<SceneProps<Name>>;
		/** Its deep link, as in purser://requests/:id. */
		path: string;
	};
};

/** A screen and its params, as data. */
export type Destination = {
	[Name in keyof StackParams]: undefined extends StackParams[Name]
		? readonly [Name, StackParams[Name]?]
		: readonly [Name, StackParams[Name]];
}[keyof StackParams];

export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<StackParamList>>();

export function useOpen(): (destination: Destination) => void {
	const navigation = useStackNavigation();
	return ([name, params]) =>
		navigation.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
}
