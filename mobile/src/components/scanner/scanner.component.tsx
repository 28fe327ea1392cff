import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "../basics/button.component";
import { Card } from "../basics/card.component";
import { OutlinedInput } from "../forms/text-field.component";
import { Viewfinder } from "./viewfinder.component";

interface ScannerProps {
	/** Names the field for typing, as in "Pickup code". */
	label: string;
	hint?: string;
	error?: string;
	/** While the last code is being looked up, the next one waits. */
	busy?: boolean;
	onCode: (code: string) => void;
}

/** A code counts as new once the camera has lost sight of it for this long. */
const forgetAfterMs = 3000;
/** With a hardware reader attached, iOS reports a low bar as its keyboard. */
const lowestKeyboard = 120;

function useKeyboardIsUp(): boolean {
	const [height, setHeight] = useState(0);
	useEffect(() => {
		const listeners = [
			Keyboard.addListener("keyboardDidShow", (event) => setHeight(event.endCoordinates.height)),
			Keyboard.addListener("keyboardDidHide", () => setHeight(0)),
		];
		return () => listeners.forEach((listener) => listener.remove());
	}, []);
	return height > lowestKeyboard;
}

/** Takes one code after another: from the camera, from a hand, or from a reader that types. */
export function Scanner({ busy = false, onCode, ...field }: ScannerProps) {
	const { t } = useTranslation("gate");
	const keyboardIsUp = useKeyboardIsUp();
	const [typed, setTyped] = useState("");
	const lastSeenAt = useRef(new Map<string, number>());
	const waiting = useRef<string[]>([]);

	function onSeen(code: string) {
		const now = performance.now();
		const isNew = now - (lastSeenAt.current.get(code) ?? -Infinity) > forgetAfterMs;
		if (isNew && busy) return;
		lastSeenAt.current.set(code, now);
		if (isNew) onCode(code);
	}

	function submit(text: string) {
		const code = text.trim();
		setTyped("");
		if (!code) return;
		if (busy) waiting.current.push(code);
		else onCode(code);
	}

	const takeNext = useEffectEvent(() => {
		const code = waiting.current.shift();
		if (code) onCode(code);
	});
	useEffect(() => {
		if (!busy) takeNext();
	}, [busy]);

	return (
		<>
			{!keyboardIsUp && <Viewfinder onSeen={onSeen} />}
			<Card>
				<View style={styles.typing}>
					<View style={styles.field}>
						<OutlinedInput
							{...field}
							value={typed}
							autoCapitalize="characters"
							autoComplete="off"
							autoCorrect={false}
							enterKeyHint="go"
							blurOnSubmit={false}
							onChangeText={setTyped}
							// A reader types faster than the screen redraws, so the event's own text is taken.
							onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
						/>
					</View>
					<View style={styles.button}>
						<Button
							label={t("camera.check")}
							action={{ busy, worksOffline: true }}
							onPress={() => submit(typed)}
						/>
					</View>
				</View>
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	typing: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: 8 },
	field: { flexGrow: 100, flexBasis: 140 },
	button: { flexGrow: 1, marginTop: 9 },
});
