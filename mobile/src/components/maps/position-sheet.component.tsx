import type { Position } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { positionProblemOf, type PositionProblemName } from "../../services/maps/maps";
import { useServices } from "../../services/services-context";
import { Button } from "../basics/button.component";
import { OutlinedInput } from "../forms/text-field.component";
import { ConfirmSheet } from "../sheets/confirm-sheet.component";
import { formatCoordinates, parseCoordinates } from "./coordinates";
import { MapView } from "./map-view.component";
import { PositionProblem } from "./position-problem.component";

interface PositionSheetProps {
	title: string;
	value: Position | null;
	/** Gives null when the coordinates were emptied. */
	onPick: (position: Position | null) => void;
	onClose: () => void;
}

export function PositionSheet({ title, value, onPick, onClose }: PositionSheetProps) {
	const { t } = useTranslation(["places", "common"]);
	const { maps } = useServices();
	const initialText = value ? formatCoordinates(value) : "";
	const [typed, setTyped] = useState(initialText);
	const [focus, setFocus] = useState(value);
	const [locating, setLocating] = useState(false);
	const [problem, setProblem] = useState<PositionProblemName>();
	const [refusedText, setRefusedText] = useState<string>();
	const picked = parseCoordinates(typed);

	function goTo(text: string) {
		setTyped(text);
		setFocus(parseCoordinates(text) ?? focus);
	}

	function locate() {
		setLocating(true);
		setProblem(undefined);
		maps
			.currentPosition()
			.then((position) => goTo(formatCoordinates(position)))
			.catch((error) => setProblem(positionProblemOf(error)))
			.finally(() => setLocating(false));
	}

	function confirm() {
		if (!picked && typed.trim() !== "") return setRefusedText(typed);
		onPick(picked ?? null);
		onClose();
	}

	return (
		<ConfirmSheet
			title={title}
			holdOpen={typed !== initialText}
			confirm={{ label: t("common:done"), onPress: confirm }}
			onClose={onClose}
		>
			<OutlinedInput
				label={t("position.coordinates")}
				hint={t("position.coordinatesHint")}
				error={refusedText === typed ? t("position.unreadable") : undefined}
				value={typed}
				onChangeText={goTo}
				maxLength={80}
				keyboardType="numbers-and-punctuation"
				autoCorrect={false}
				selectTextOnFocus
			/>
			<PositionProblem problem={problem} />
			<Button
				look="ghost"
				icon="crosshairs-gps"
				label={t("position.useMine")}
				action={{ busy: locating, worksOffline: true }}
				onPress={locate}
			/>
			<MapView
				label={t("position.map")}
				height={280}
				movable
				showsPlaces
				focus={focus}
				picked={picked}
				onPick={(position) => setTyped(formatCoordinates(position))}
			/>
		</ConfirmSheet>
	);
}
