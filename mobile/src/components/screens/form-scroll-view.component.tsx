import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, View } from "react-native";

/** Space below the focused input, for its hint or error. */
const inputBottomMargin = 32;

/**
 * Scrolls the focused input into view when the keyboard opens. KeyboardAvoidingView only resizes
 * the viewport, and iOS leaves a multiline input outside it.
 */
export function FormScrollView({ children, contentContainerStyle, ...props }: ScrollViewProps) {
	const scrollView = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const viewport = useRef({ offsetY: 0, height: 0 });

	function scrollToFocusedInput() {
		if (!Keyboard.isVisible() || !content.current) return;
		// measureLayout doesn't call back for an input outside `content`.
		TextInput.State.currentlyFocusedInput()?.measureLayout(
			content.current,
			(_x, y, _width, height) => {
				const minOffsetY = y + height + inputBottomMargin - viewport.current.height;
				if (viewport.current.offsetY < minOffsetY) scrollView.current?.scrollTo({ y: minOffsetY });
			},
		);
	}

	// The viewport shrinks before this event on iOS and after it on Android, hence `onLayout` too.
	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", scrollToFocusedInput);
		return () => subscription.remove();
	}, []);

	return (
		<ScrollView
			{...props}
			ref={scrollView}
			keyboardShouldPersistTaps="handled"
			scrollEventThrottle={100}
			onScroll={({ nativeEvent }) => {
				viewport.current.offsetY = nativeEvent.contentOffset.y;
			}}
			onLayout={({ nativeEvent }) => {
				viewport.current.height = nativeEvent.layout.height;
				scrollToFocusedInput();
			}}
		>
			<View ref={content} collapsable={false} style={contentContainerStyle}>
				{children}
			</View>
		</ScrollView>
	);
}
