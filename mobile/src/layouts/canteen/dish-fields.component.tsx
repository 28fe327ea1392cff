import { type Dish, maxDishes, type Routes } from "@purser/contract";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { z } from "zod";

import { Button, Card, type Form, IconButton, MoneyField, Row, TextField } from "../../components";

export const blankDish = { name: "", price: "", note: "" };

interface DishFieldsProps {
	form: Form<z.input<Routes["createMenu"]["body"]>>;
	/** The dishes as they are published, with their reservations. */
	published: readonly Dish[];
}

export function DishFields({ form, published }: DishFieldsProps) {
	const { t } = useTranslation("canteen", { keyPrefix: "form" });
	const {
		fields: dishes,
		append,
		remove,
	} = useFieldArray({ control: form.fields.control, name: "dishes", keyName: "key" });

	return (
		<>
			{dishes.map(({ key, id }, index) => {
				const number = index + 1;
				const count = published.find((dish) => dish.id === id)?.total;
				return (
					<View key={key} role="group" aria-label={t("dish", { number })}>
						<Card>
							<Row
								flush
								title={t("dish", { number })}
								subtitle={count ? t("reservedBy", { count }) : undefined}
								control={
									dishes.length > 1 && (
										<IconButton
											icon="trash-can-outline"
											color="hint"
											label={t("removeDish", { number })}
											onPress={() => remove(index)}
										/>
									)
								}
							/>
							<TextField form={form} name={`dishes.${index}.name`} label={t("dishName")} />
							<MoneyField form={form} name={`dishes.${index}.price`} label={t("price")} />
							<TextField
								form={form}
								name={`dishes.${index}.note`}
								label={t("note")}
								placeholder={t("notePlaceholder")}
							/>
						</Card>
					</View>
				);
			})}
			{dishes.length < maxDishes && (
				<Button look="outline" icon="plus" label={t("addDish")} onPress={() => append(blankDish)} />
			)}
		</>
	);
}
