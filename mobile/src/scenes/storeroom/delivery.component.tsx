import { routes, type SupplyItem } from "@purser/contract";
import { useEffect, useEffectEvent, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
	Button,
	ButtonRow,
	Card,
	FormScreen,
	IconButton,
	Loaded,
	MoneyField,
	NumberField,
	RecordSheet,
	Row,
	showDone,
	TextField,
	useRouteForm,
} from "../../components";
import { describeItem } from "../../layouts/storeroom/describe-item";
import { ItemPicture } from "../../layouts/supplies/item-picture.component";
import { Availability } from "../../layouts/supplies/item-row.component";
import { ItemScanner } from "../../layouts/supplies/item-scanner.component";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { useAction } from "../../store/use-action";

/** The quantity starts empty, so that a line can't be booked without someone having counted it. */
const newLine = (item: SupplyItem) => ({
	itemId: item.id,
	qty: null as never,
	unitCost: item.unitCost ?? "",
});

interface DeliveryFormProps {
	first?: SupplyItem;
	/** An item that was just created from this form, and becomes its next line. */
	createdItemId?: string;
}

function DeliveryForm({ first, createdItemId }: DeliveryFormProps) {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	const [items, setItems] = useState(first ? [first] : []);
	const [adding, setAdding] = useState<"byName" | "byScan">();
	const stopAdding = () => setAdding(undefined);
	const form = useRouteForm(routes.receiveSupplyDelivery, {
		defaults: { reference: "", lines: first ? [newLine(first)] : [] },
		onDone(delivery) {
			showDone(t("receive.done", { count: delivery.items.length }));
			navigation.goBack();
		},
	});
	const lines = useFieldArray({ control: form.fields.control, name: "lines" });
	const itemIds = lines.fields.map((line) => line.itemId);

	function add(item: SupplyItem) {
		stopAdding();
		if (itemIds.includes(item.id)) return showDone(t("receive.listed", { name: item.name }));
		setItems([item, ...items]);
		lines.append(newLine(item), { focusName: `lines.${itemIds.length}.qty` });
	}

	const loadItem = useAction(routes.getSupplyItem, { onDone: add });
	const addCreatedItem = useEffectEvent((id: string) => loadItem.run({ params: { id } }));
	useEffect(() => {
		if (createdItemId) addCreatedItem(createdItemId);
	}, [createdItemId]);

	return (
		<FormScreen title={t("receive.title")} form={form} submitLabel={t("receive.submit")}>
			<Card>
				<TextField
					form={form}
					name="reference"
					label={t("receive.reference")}
					hint={t("receive.referenceHint")}
				/>
			</Card>
			{lines.fields.map(({ id, itemId }, index) => {
				const item = items.find((each) => each.id === itemId);
				return (
					item && (
						<Card key={id}>
							<Row
								flush
								leading={<ItemPicture item={item} />}
								title={item.name}
								subtitle={<Availability item={item} qty={0} />}
								control={
									<IconButton
										icon="close"
										color="hint"
										label={t("cart.remove", { name: item.name })}
										onPress={() => lines.remove(index)}
									/>
								}
							/>
							<View style={styles.pair}>
								<View style={styles.half}>
									<NumberField form={form} name={`lines.${index}.qty`} label={t("receive.qty")} />
								</View>
								<View style={styles.half}>
									<MoneyField
										form={form}
										name={`lines.${index}.unitCost`}
										label={t("item.unitCost")}
									/>
								</View>
							</View>
						</Card>
					)
				);
			})}
			{adding === "byScan" && <ItemScanner forDelivery onFound={add} />}
			<Card>
				{itemIds.length === 0 && (
					<Row
						flush
						icon="truck-delivery-outline"
						title={t("receive.emptyTitle")}
						subtitle={t("receive.emptyText")}
					/>
				)}
				<ButtonRow>
					<Button
						look="outline"
						icon="plus"
						label={t("receive.addItem")}
						onPress={() => setAdding("byName")}
					/>
					<Button
						look="outline"
						icon="barcode-scan"
						label={t(adding === "byScan" ? "scan.stop" : "receive.scan")}
						onPress={adding === "byScan" ? stopAdding : () => setAdding("byScan")}
					/>
				</ButtonRow>
			</Card>
			{adding === "byName" && (
				<RecordSheet
					title={t("receive.addItem")}
					source={{
						route: routes.listSupplyItems,
						describe: describeItem,
						empty: {
							icon: "package-variant",
							title: t("empty.title"),
							text: t("empty.forStorekeeper"),
						},
					}}
					footer={
						<Button
							look="outline"
							label={t("item.create")}
							onPress={() => {
								stopAdding();
								navigation.navigate("NewSupplyItem", { forDelivery: true });
							}}
						/>
					}
					chosenIds={itemIds}
					onPick={add}
					onClose={stopAdding}
				/>
			)}
		</FormScreen>
	);
}

export function DeliveryScene({ route }: SceneProps<"ReceiveSupplies">) {
	const { t } = useTranslation("supplies");
	const { itemId: id = "", createdItemId } = route.params ?? {};
	const query = useRecord(routes.getSupplyItem, { params: { id }, skip: !id });
	if (!id) return <DeliveryForm createdItemId={createdItemId} />;
	return (
		<Loaded query={query} title={t("receive.title")}>
			{(item) => <DeliveryForm first={item} createdItemId={createdItemId} />}
		</Loaded>
	);
}

const styles = StyleSheet.create({
	pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	half: { flexGrow: 1, flexBasis: 132 },
});
