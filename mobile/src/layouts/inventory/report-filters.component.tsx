import { actsAs, type Named, routes } from "@purser/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, contentColumn, radius, screenEdge, touchTarget } from "../../app/app-theme";
import { Icon, MenuSheet, RecordSheet, Text, Touchable } from "../../components";
import { useMembership } from "../../store/session";
import { PeriodSheet } from "./period-sheet.component";
import { nameOfPeriod, type Period } from "./periods";

export interface ReportFilter extends Period {
	department?: Named;
}

interface ReportFiltersProps {
	filter: ReportFilter;
	thisMonth: string;
	ownDepartments: Named[] | null | undefined;
	onChange: (filter: ReportFilter) => void;
}

interface PillProps {
	label: string;
	shown: string;
	icon: "chevron-down" | "close";
	onPress: () => void;
}

function Pill({ label, shown, icon, onPress }: PillProps) {
	const styles = useStyleSheet(themedStyles);
	return (
		<Touchable aria-label={`${label}: ${shown}`} style={styles.target} onPress={onPress}>
			<View style={styles.pill}>
				<Text variant="label" color="primary" numberOfLines={1}>
					{shown}
				</Text>
				<Icon name={icon} size={18} />
			</View>
		</Touchable>
	);
}

export function ReportFilters({ filter, thisMonth, ownDepartments, onChange }: ReportFiltersProps) {
	const { t } = useTranslation("inventory");
	const styles = useStyleSheet(themedStyles);
	const seesAll = actsAs(useMembership().member, "storekeeper");
	const [sheet, setSheet] = useState<"period" | "department">();
	const close = () => setSheet(undefined);
	const change = (changed: Partial<ReportFilter>) => {
		onChange({ ...filter, ...changed });
		close();
	};
	const departmentLabel = t("reports.by.department");

	return (
		<View style={styles.bar}>
			<View style={styles.pills}>
				<Pill
					label={t("period.title")}
					shown={nameOfPeriod(filter, thisMonth)}
					icon="chevron-down"
					onPress={() => setSheet("period")}
				/>
				{filter.department ? (
					<Pill
						label={t("reports.clear")}
						shown={filter.department.name}
						icon="close"
						onPress={() => change({ department: undefined })}
					/>
				) : (
					ownDepartments?.length !== 0 && (
						<Pill
							label={departmentLabel}
							shown={t(seesAll ? "reports.allDepartments" : "reports.ownDepartments")}
							icon="chevron-down"
							onPress={() => setSheet("department")}
						/>
					)
				)}
			</View>
			{sheet === "period" && (
				<PeriodSheet period={filter} thisMonth={thisMonth} onPick={change} onClose={close} />
			)}
			{sheet === "department" && seesAll && (
				<RecordSheet
					title={departmentLabel}
					source={{ route: routes.listDepartments, describe: ({ name }) => ({ title: name }) }}
					chosenIds={[]}
					onPick={(department) => change({ department })}
					onClose={close}
				/>
			)}
			{sheet === "department" && ownDepartments && (
				<MenuSheet
					title={departmentLabel}
					items={ownDepartments.map((department) => ({
						label: department.name,
						onPress: () => change({ department }),
					}))}
					onClose={close}
				/>
			)}
		</View>
	);
}

const themedStyles = StyleService.create({
	bar: { backgroundColor: color.card },
	pills: {
		...contentColumn,
		flexDirection: "row",
		gap: 8,
		paddingHorizontal: screenEdge,
		paddingTop: 4,
	},
	target: { flexShrink: 1, minHeight: touchTarget, justifyContent: "center" },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingLeft: 12,
		paddingRight: 8,
		paddingVertical: 7,
		borderRadius: radius.pill,
		backgroundColor: color.tint,
	},
});
