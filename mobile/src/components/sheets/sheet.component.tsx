import { StyleService, useStyleSheet } from "@ui-kitten/components";
import {
	type ComponentRef,
	type PropsWithChildren,
	type ReactNode,
	useEffect,
	useRef,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Animated, View, type ViewStyle } from "react-native";
import RBSheet from "react-native-raw-bottom-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { color, contentColumn, screenEdge } from "../../app/app-theme";
import { Text } from "../basics/text.component";
import { Notice } from "../feedback/notice.component";
import { FormScrollView } from "../screens/form-scroll-view.component";

export interface SheetProps {
	title: string;
	onClose: () => void;
	/** Pinned under the content. */
	footer?: ReactNode;
	/** For a list that scrolls by itself: the sheet takes most of the screen's height. */
	tall?: boolean;
	/** While it holds typed text, a stray tap or drag doesn't close it, and Android's back asks first. */
	holdOpen?: boolean;
}

/** iOS drops a modal that opens while another is still leaving. */
const betweenSheetsMs = 80;
let lastClosedAt = -Infinity;

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
	title,
	onClose,
	footer,
	tall,
	holdOpen,
	children,
}: PropsWithChildren<SheetProps>) {
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	const insets = useSafeAreaInsets();
	const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
	const [offset] = useState(() => new Animated.Value(-48));
	const [backRequested, setBackRequested] = useState(false);

	useEffect(() => {
		const wait = Math.max(0, lastClosedAt + betweenSheetsMs - performance.now());
		const opening = setTimeout(() => {
			sheet.current?.open();
			Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: false }).start();
		}, wait);
		return () => {
			clearTimeout(opening);
			lastClosedAt = performance.now();
		};
	}, [offset]);

	// The library animates to a fixed height. Ours follows the content, so it slides in instead.
	const position = { bottom: offset, paddingBottom: insets.bottom } as ViewStyle;
	return (
		<RBSheet
			ref={sheet}
			draggable={!holdOpen}
			closeOnPressMask={!holdOpen}
			closeDuration={0}
			onClose={onClose}
			customModalProps={{
				statusBarTranslucent: true,
				navigationBarTranslucent: true,
				"aria-label": title,
				// On an iPhone, a modal otherwise rotates the screen to portrait.
				supportedOrientations: ["portrait", "landscape"],
				onRequestClose: () => (holdOpen ? setBackRequested(true) : onClose()),
			}}
			customAvoidingViewProps={{ behavior: "padding", keyboardVerticalOffset: -insets.bottom }}
			customStyles={{
				wrapper: styles.backdrop,
				container: [styles.sheet, tall && styles.tall, holdOpen && styles.withoutHandle, position],
				draggableIcon: styles.handle,
			}}
		>
			<Text variant="heading" role="heading" aria-level={2} centred style={styles.title}>
				{title}
			</Text>
			{tall ? (
				children
			) : (
				<FormScrollView style={styles.scroll} contentContainerStyle={styles.content}>
					{children}
				</FormScrollView>
			)}
			{holdOpen && backRequested && (
				<View style={styles.footer}>
					<Notice
						tone="waiting"
						title={t("discard.title")}
						button={{ label: t("discard.confirm"), onPress: onClose }}
					/>
				</View>
			)}
			{!!footer && <View style={styles.footer}>{footer}</View>}
		</RBSheet>
	);
}

const themedStyles = StyleService.create({
	backdrop: { backgroundColor: color.backdrop },
	sheet: {
		...contentColumn,
		height: "auto",
		maxHeight: "88%",
		borderTopLeftRadius: 20,
		borderTopRightRadius: 20,
		backgroundColor: color.card,
	},
	tall: { height: "88%" },
	withoutHandle: { paddingTop: 25 },
	handle: { backgroundColor: color.fieldBorder, opacity: 0.5 },
	title: { flexShrink: 0, paddingHorizontal: screenEdge, paddingTop: 4 },
	scroll: { flexGrow: 0 },
	content: { gap: 12, padding: screenEdge, paddingTop: 12 },
	footer: { gap: 8, padding: screenEdge, paddingTop: 4 },
});
