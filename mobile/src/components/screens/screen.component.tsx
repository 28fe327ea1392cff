import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useHeaderHeight } from "@react-navigation/elements";
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { setStatusBarStyle } from "expo-status-bar";
import {
	type PropsWithChildren,
	type ReactNode,
	use,
	useCallback,
	useLayoutEffect,
	useRef,
} from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { color, contentColumn, screenEdge, useIsDarkTheme } from "../../app/app-theme";
import { useAreas } from "../../app/area";
import type { Query } from "../../store/queries";
import { MembershipContext } from "../../store/session";
import { IconButton, type IconButtonProps } from "../basics/button.component";
import { ConnectionBanner } from "../feedback/connection-banner.component";

export interface ScreenProps {
	/** Left out by a screen that draws its own navy header. */
	title?: string;
	/** At the right of the header. `false` stands for one that isn't for this person. */
	headerButtons?: readonly (IconButtonProps | false)[];
	/** Pinned under the header, such as tabs. */
	top?: ReactNode;
	/** Pinned above the safe area and the keyboard: the screen's main action. */
	footer?: ReactNode;
	/** What the screen shows, for the offline banner and for pulling to refresh. */
	query?: Query<unknown>;
}

function useHeader({ title, headerButtons = [] }: ScreenProps) {
	const navigation = useNavigation();
	const buttons = headerButtons.filter((button) => button !== false);
	const latest = useRef(buttons);
	useLayoutEffect(() => {
		latest.current = buttons;
	});

	// Setting options redraws the navigator, so it happens only when the header looks different.
	const looks = JSON.stringify(buttons);
	useLayoutEffect(() => {
		if (title === undefined) return;
		const headerRight = () => (
			<View style={themedStyles.headerButtons}>
				{latest.current.map((button, index) => (
					<IconButton
						key={button.label}
						{...button}
						onPress={() => latest.current[index]?.onPress()}
					/>
				))}
			</View>
		);
		navigation.setOptions({
			title,
			headerRight: latest.current.length > 0 ? headerRight : undefined,
		});
	}, [navigation, title, looks]);

	const onDarkGround = useIsDarkTheme() || title === undefined;
	useFocusEffect(
		useCallback(() => setStatusBarStyle(onDarkGround ? "light" : "dark"), [onDarkGround]),
	);
}

function AreaBars() {
	const areas = useAreas();
	if (!use(MembershipContext)) return null;
	return areas.map(({ Bar }, index) => Bar && <Bar key={index} />);
}

/** The frame of every screen: header, offline banner, safe areas, keyboard and footer. */
export function Screen({ children, ...props }: PropsWithChildren<ScreenProps>) {
	const { title, top, footer, query } = props;
	const styles = useStyleSheet(themedStyles);
	const insets = useSafeAreaInsets();
	const headerHeight = useHeaderHeight();
	const hasHeader = title !== undefined;
	const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
	useHeader(props);

	return (
		// Android draws edge to edge and no longer resizes the window, so both systems need padding.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={(hasHeader ? headerHeight : 0) - bottomInset}
			style={[
				styles.screen,
				hasHeader && styles.underHeader,
				{ paddingLeft: insets.left, paddingRight: insets.right },
			]}
		>
			{!hasHeader && <View style={[styles.statusBar, { height: insets.top }]} />}
			<AreaBars />
			{top}
			<ConnectionBanner query={query} />
			<View style={[styles.body, !footer && { marginBottom: bottomInset }]}>{children}</View>
			{!!footer && (
				<View style={[styles.footer, { paddingBottom: bottomInset }]}>
					<View style={styles.footerContent}>{footer}</View>
				</View>
			)}
		</KeyboardAvoidingView>
	);
}

const themedStyles = StyleService.create({
	screen: { flex: 1, backgroundColor: color.background },
	underHeader: { borderTopWidth: 1, borderColor: color.line },
	headerButtons: { flexDirection: "row" },
	statusBar: { backgroundColor: color.brand },
	body: { flex: 1 },
	footer: { borderTopWidth: 1, borderColor: color.line, backgroundColor: color.card },
	footerContent: { ...contentColumn, gap: 8, paddingHorizontal: screenEdge, paddingVertical: 12 },
});
