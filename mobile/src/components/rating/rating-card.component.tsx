import { type Rating, routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDay } from "../../locales/format";
import { useList } from "../../store/queries";
import { IconButton } from "../basics/button.component";
import { Card } from "../basics/card.component";
import { Row } from "../basics/row.component";
import { Text } from "../basics/text.component";
import { RatingSheet, type RatingTarget } from "./rating-sheet.component";
import { StarPicker, Stars } from "./stars.component";

function GivenRating({ rating, onEdit }: { rating: Rating; onEdit: () => void }) {
	const { t } = useTranslation("ratings");
	const { stars, comment, editableUntil } = rating;
	return (
		<>
			<Row
				flush
				title={t("yours")}
				subtitle={<Stars value={stars} size={24} />}
				control={
					!!editableUntil && <IconButton icon="pencil-outline" label={t("edit")} onPress={onEdit} />
				}
			/>
			{!!comment && <Text selectable>{comment}</Text>}
			{!!editableUntil && (
				<Text variant="caption">{t("editableUntil", { day: formatDay(editableUntil) })}</Text>
			)}
		</>
	);
}

/** Asks for stars on a completed item that the person took part in, or shows those they gave. */
export function RatingCard(target: RatingTarget) {
	const { data } = useList(routes.listMyRatings, { query: { targetId: target.targetId } });
	const [editing, setEditing] = useState<Partial<Rating>>();
	if (!data) return null;

	const [given] = data;
	return (
		<Card>
			{given ? (
				<GivenRating rating={given} onEdit={() => setEditing(given)} />
			) : (
				<>
					<Text variant="strong" centred>
						{target.question}
					</Text>
					<StarPicker value={editing?.stars ?? 0} onPick={(stars) => setEditing({ stars })} />
				</>
			)}
			{editing && <RatingSheet {...target} start={editing} onClose={() => setEditing(undefined)} />}
		</Card>
	);
}
