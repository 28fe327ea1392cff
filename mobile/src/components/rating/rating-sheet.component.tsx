import { type Rating, type RatingType, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { showDone } from "../feedback/flash.component";
import { FieldNote } from "../forms/field-frame.component";
import { TextField } from "../forms/text-field.component";
import { useRecordForm } from "../forms/use-record-form";
import { useField } from "../forms/use-route-form";
import { FormSheet } from "../sheets/confirm-sheet.component";
import { StarPicker } from "./stars.component";

export interface RatingTarget {
	targetType: RatingType;
	targetId: string;
	/** As in "How was your ride?". */
	question: string;
}

interface RatingSheetProps extends RatingTarget {
	/** The rating to change, or the stars that were tapped to begin one. */
	start: Partial<Rating>;
	onClose: () => void;
}

export function RatingSheet({ question, start, onClose, ...target }: RatingSheetProps) {
	const { t } = useTranslation(["ratings", "common"]);
	const form = useRecordForm(
		{ create: routes.createRating, update: routes.updateRating },
		{
			id: start.id,
			defaults: { ...target, stars: start.stars, comment: start.comment ?? "" },
			onDone() {
				onClose();
				showDone(t("thanks"));
			},
		},
	);
	const stars = useField({ form, name: "stars" });
	return (
		<FormSheet
			title={question}
			form={form}
			submitLabel={t(start.id ? "common:save" : "send")}
			onClose={onClose}
		>
			<StarPicker value={Number(stars.value)} onPick={stars.onChange} />
			<FieldNote error={stars.error} />
			<TextField form={form} name="comment" label={t("comment")} hint={t("whoSees")} multiline />
		</FormSheet>
	);
}
