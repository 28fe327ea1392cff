import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { ApplicationProvider, IconRegistry } from "@ui-kitten/components";
import { useFonts } from "expo-font";
import { useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { Flash } from "../components/feedback/flash.component";
import { AppNavigator } from "../navigation/app.navigator";
import { useAppSelector } from "../store/store";
import { appIconsPack } from "./app-icons-pack";
import { appMapping } from "./app-mapping";
import { evaThemeOf, PaletteContext, useSystemPalette } from "./app-theme";

const fontFiles = {
	OpenSans_400Regular,
	OpenSans_600SemiBold,
	OpenSans_700Bold,
	...MaterialCommunityIcons.font,
};

export function App() {
	const colors = useSystemPalette();
	const theme = useMemo(() => evaThemeOf(colors), [colors]);
	const [fontsLoaded, fontError] = useFonts(fontFiles);
	const starting = useAppSelector((state) => state.session.status === "starting");
	if (starting || !(fontsLoaded || fontError)) return null;

	return (
		<GestureHandlerRootView>
			<IconRegistry icons={appIconsPack} />
			<ApplicationProvider mapping={appMapping} theme={theme}>
				<PaletteContext value={colors}>
					<SafeAreaProvider initialMetrics={initialWindowMetrics}>
						<AppNavigator />
						<Flash />
					</SafeAreaProvider>
				</PaletteContext>
			</ApplicationProvider>
		</GestureHandlerRootView>
	);
}
