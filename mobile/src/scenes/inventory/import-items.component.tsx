import {
	itemImportDefaults,
	routes,
	supplyCategories,
	type SupplyCategory,
	supplyItemInput,
} from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, OutlinedInput, Row, RowCard, Sheet, SwitchRow } from "../../components";
import { ImportFlow } from "../../components/spreadsheets";
import { joinParts } from "../../locales/format";

export function ImportItemsScene() {
	const { t } = useTranslation(["inventory", "supplies", "common"]);
	const [stockCount, setStockCount] = useState(false);
	const [unit, setUnit] = useState<string>(itemImportDefaults.unit);
	const [defaultCategory, setCategory] = useState<SupplyCategory>(itemImportDefaults.category);
	const [editing, setEditing] = useState(false);
	const defaultUnit = unit.trim() || itemImportDefaults.unit;
	const close = () => setEditing(false);

	return (
		<>
			<ImportFlow
				route={routes.importSupplyItems}
				title={t("import.title")}
				intro={t("import.intro")}
				query={{ stockCount, defaultUnit, defaultCategory }}
			>
				<RowCard>
					<SwitchRow
						title={t("import.stockCount")}
						subtitle={t(stockCount ? "import.stockCountOn" : "import.stockCountOff")}
						value={stockCount}
						onChange={setStockCount}
					/>
					<Row
						title={t("import.defaults")}
						subtitle={joinParts(defaultUnit, t(`supplies:category.${defaultCategory}`))}
						onPress={() => setEditing(true)}
					/>
				</RowCard>
			</ImportFlow>
			{editing && (
				<Sheet
					title={t("import.defaults")}
					onClose={close}
					footer={<Button label={t("common:done")} onPress={close} />}
				>
					<OutlinedInput
						label={t("import.unit")}
						hint={t("import.defaultsHint")}
						value={unit}
						onChangeText={setUnit}
						maxLength={supplyItemInput.shape.unit.maxLength ?? undefined}
						autoCapitalize="none"
					/>
					<RowCard>
						{supplyCategories.map((category) => (
							<Row
								key={category}
								title={t(`supplies:category.${category}`)}
								checked={category === defaultCategory}
								onPress={() => setCategory(category)}
							/>
						))}
					</RowCard>
				</Sheet>
			)}
		</>
	);
}
