import { routes, supplyCategories, type SupplyCategory, type SupplyItem } from "@purser/contract";
import { useTranslation } from "react-i18next";

import {
	Card,
	ChoiceField,
	FormScreen,
	Loaded,
	NumberField,
	showDone,
	TextField,
	useRecordForm,
} from "../../components";
import { IconField } from "../../layouts/supplies/icon-field.component";
import { type SceneProps, useStackNavigation } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function ItemForm({ item, category = "office" }: { item?: SupplyItem; category?: SupplyCategory }) {
	const { t } = useTranslation(["supplies", "common"]);
	const navigation = useStackNavigation();
	const form = useRecordForm(
		{ create: routes.createSupplyItem, update: routes.updateSupplyItem },
		{
			id: item?.id,
			defaults: item
				? { ...item, stock: undefined }
				: { name: "", code: "", category, unit: "", icon: "box", stock: 0 },
			onDone({ name }) {
				showDone(t("item.saved", { name }));
				navigation.goBack();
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
				{!item && <NumberField form={form} name="stock" label={t("item.openingStock")} />}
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
				<IconField form={form} name="icon" label={t("item.icon")} />
			</Card>
		</FormScreen>
	);
}

export function NewItemScene({ route }: SceneProps<"NewSupplyItem">) {
	return <ItemForm category={route.params?.category} />;
}

export function EditItemScene({ route: { params } }: SceneProps<"EditSupplyItem">) {
	const { t } = useTranslation("supplies");
	return (
		<Loaded query={useRecord(routes.getSupplyItem, { params })} title={t("item.edit")}>
			{(item) => <ItemForm item={item} />}
		</Loaded>
	);
}
