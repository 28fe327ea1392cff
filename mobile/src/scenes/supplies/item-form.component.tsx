import { routes, supplyCategories, type SupplyItem } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	ChoiceField,
	FormScreen,
	Loaded,
	MoneyField,
	NumberField,
	showDone,
	TextField,
	useRecordForm,
} from "../../components";
import { PhotoField } from "../../components/photos";
import { BarcodeField } from "../../layouts/supplies/barcode-field.component";
import { IconField } from "../../layouts/supplies/icon-field.component";
import {
	type SceneProps,
	type StackParams,
	useStackNavigation,
} from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

const blankItem = {
	name: "",
	description: "",
	category: "office",
	unit: "",
	stock: 0,
	shelf: "",
	unitCost: "",
	reorderLevel: null,
	code: "",
	barcode: "",
	icon: "box",
	photoId: null,
} as const;

function ItemForm({ item, start }: { item?: SupplyItem; start?: StackParams["NewSupplyItem"] }) {
	const { t } = useTranslation(["supplies", "common"]);
	const navigation = useStackNavigation();
	const { forDelivery, ...initialValues } = start ?? {};
	const form = useRecordForm(
		{ create: routes.createSupplyItem, update: routes.updateSupplyItem },
		{
			id: item?.id,
			defaults: item ? { ...item, stock: undefined } : { ...blankItem, ...initialValues },
			onDone({ id, name }) {
				showDone(t("item.saved", { name }));
				if (forDelivery)
					navigation.popTo("ReceiveSupplies", { createdItemId: id }, { merge: true });
				else navigation.goBack();
			},
		},
	);

	return (
		<FormScreen
			title={t(item ? "item.edit" : "item.new")}
			form={form}
			submitLabel={t(item ? "common:save" : "item.create")}
		>
			<Card>
				<TextField form={form} name="name" label={t("item.name")} />
				<ChoiceField
					form={form}
					name="category"
					label={t("item.category")}
					choices={supplyCategories.map((value) => ({ value, label: t(`category.${value}`) }))}
				/>
				<TextField
					form={form}
					name="unit"
					label={t("item.unit")}
					hint={t("item.unitHint")}
					autoCapitalize="none"
				/>
				{/* The delivery books the quantity, so an opening stock would count it twice. */}
				{!item && !forDelivery && (
					<NumberField form={form} name="stock" label={t("item.openingStock")} />
				)}
			</Card>
			<Card>
				<TextField
					form={form}
					name="shelf"
					label={t("item.shelf")}
					hint={t("item.shelfHint")}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
				<MoneyField form={form} name="unitCost" label={t("item.unitCost")} />
				<NumberField
					form={form}
					name="reorderLevel"
					label={t("item.reorderLevel")}
					hint={t("item.reorderHint")}
				/>
			</Card>
			<Card>
				<TextField
					form={form}
					name="code"
					label={t("item.code")}
					hint={item ? undefined : t("item.codeHint")}
					autoCapitalize="characters"
					autoCorrect={false}
				/>
				<BarcodeField form={form} name="barcode" label={t("item.barcode")} />
			</Card>
			<Card>
				<TextField form={form} name="description" label={t("item.description")} multiline />
				<PhotoField form={form} name="photoId" label={t("item.photo")} />
				<IconField form={form} name="icon" label={t("item.icon")} />
			</Card>
		</FormScreen>
	);
}

export function NewItemScene({ route }: SceneProps<"NewSupplyItem">) {
	return <ItemForm start={route.params} />;
}

export function EditItemScene({ route: { params } }: SceneProps<"EditSupplyItem">) {
	const { t } = useTranslation("supplies");
	return (
		<Loaded query={useRecord(routes.getSupplyItem, { params })} title={t("item.edit")}>
			{(item) => <ItemForm item={item} />}
		</Loaded>
	);
}
