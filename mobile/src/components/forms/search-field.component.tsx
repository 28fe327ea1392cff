import { maxSearchLength } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { color, radius, touchTarget, useColors } from "../../app/app-theme";
import { IconButton } from "../basics/button.component";
import { Icon } from "../basics/icon.component";
import { inputText } from "./field-frame.component";

const minSearchIntervalMs = 150;

export interface Search {
	placeholder: string;
	/** The words to ask the server for. They follow the typing, throttled. */
	q: string;
	setQ: (q: string) => void;
	autoFocus?: boolean;
}

export function useSearch(placeholder: string): Search {
	const [q, setQ] = useState("");
	return { placeholder, q, setQ };
}

export function SearchField({ search: { placeholder, q, setQ, autoFocus } }: { search: Search }) {
	const { t } = useTranslation();
	const styles = useStyleSheet(themedStyles);
	const colors = useColors();
	// Kept here, so that a keystroke redraws the field and not the list.
	const [typed, setTyped] = useState(q);
	const lastSearchTime = useRef(-Infinity);
	useEffect(() => {
		const words = typed.trim();
		if (words === q) return;
		const delayMs = lastSearchTime.current + minSearchIntervalMs - performance.now();
		const timer = setTimeout(
			() => {
				lastSearchTime.current = performance.now();
				setQ(words);
			},
			Math.max(0, delayMs),
		);
		return () => clearTimeout(timer);
	}, [typed, q, setQ]);

	return (
		<View style={styles.field}>
			<Icon name="magnify" color="hint" />
			<TextInput
				role="searchbox"
				aria-label={placeholder}
				placeholder={placeholder}
				placeholderTextColor={colors.hint}
				style={styles.input}
				value={typed}
				onChangeText={setTyped}
				maxLength={maxSearchLength}
				autoFocus={autoFocus}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
			/>
			{typed !== "" && (
				<IconButton
					icon="close"
					color="hint"
					label={t("clearSearch")}
					onPress={() => setTyped("")}
				/>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	field: {
		flexDirection: "row",
		alignItems: "center",
		paddingStart: 14,
		borderRadius: radius.pill,
		backgroundColor: color.muted,
	},
	input: { ...inputText, flex: 1, minHeight: touchTarget, paddingHorizontal: 12 },
});
