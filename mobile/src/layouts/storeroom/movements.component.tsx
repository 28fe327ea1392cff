import { reversibleKinds, routes, type StockMovement, type SupplyItem } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	FormSheet,
	MenuSheet,
	Pending,
	Row,
	RowCard,
	Section,
	TextField,
	useRouteForm,
} from "../../components";
import { useOpen } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { MovementRow, signed, titleOf } from "./movement-row.component";

interface ReverseSheetProps {
	itemId: string;
	movement: StockMovement;
	onClose: () => void;
}

function ReverseSheet({ itemId, movement, onClose }: ReverseSheetProps) {
	const { t } = useTranslation("supplies");
	const form = useRouteForm(routes.reverseStockMovement, {
		params: { id: itemId },
		defaults: { movementId: movement.id, reason: "" },
		onDone: onClose,
	});
	return (
		<FormSheet
			title={t("movements.reverseTitle")}
			text={t("movements.reverseText", {
				entry: titleOf(movement),
				delta: signed(-movement.delta),
			})}
			form={form}
			submitLabel={t("movements.reverse")}
			danger
			onClose={onClose}
		>
			<TextField form={form} name="reason" label={t("reason")} multiline />
		</FormSheet>
	);
}

export function Movements({ item }: { item: SupplyItem }) {
	const { t } = useTranslation("supplies");
	const open = useOpen();
	const list = useList(routes.listStockMovements, {
		params: { id: item.id },
		query: { limit: 20 },
	});
	const [chosen, setChosen] = useState<StockMovement>();
	const [mistake, setMistake] = useState<StockMovement>();

	const requestOpener = ({ requestId: id }: StockMovement) =>
		id ? () => open(["Request", { id }]) : undefined;
	const openChosenRequest = chosen && requestOpener(chosen);
	const mayReverse = ({ kind, reversed }: StockMovement) =>
		reversibleKinds.includes(kind) && !reversed && !item.archived;

	if (!list.data) return <Pending query={list} />;
	return (
		<Section title={t("movements.title")}>
			<RowCard>
				{list.data.map((movement) => (
					<MovementRow
						key={movement.id}
						movement={movement}
						onPress={mayReverse(movement) ? () => setChosen(movement) : requestOpener(movement)}
					/>
				))}
				{list.data.length === 0 && (
					<Row icon="history" title={t("movements.none")} subtitle={t("movements.noneHint")} />
				)}
			</RowCard>
			{list.loadMore && (
				<Button look="ghost" label={t("movements.earlier")} needsServer onPress={list.loadMore} />
			)}
			{chosen && (
				<MenuSheet
					title={`${titleOf(chosen)} ${signed(chosen.delta)}`}
					onClose={() => setChosen(undefined)}
					items={[
						!!openChosenRequest && {
							icon: "clipboard-text-outline",
							label: t("movements.open", { number: chosen.requestNumber }),
							onPress: openChosenRequest,
						},
						{
							icon: "undo-variant",
							label: t("movements.reverse"),
							hint: t("movements.reverseHint"),
							onPress: () => setMistake(chosen),
						},
					]}
				/>
			)}
			{mistake && (
				<ReverseSheet itemId={item.id} movement={mistake} onClose={() => setMistake(undefined)} />
			)}
		</Section>
	);
}
