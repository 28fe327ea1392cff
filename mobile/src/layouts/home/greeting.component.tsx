import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { color, contentColumn, screenEdge } from "../../app/app-theme";
import { Text } from "../../components";
import { useNow } from "../../components/use-now";
import { firstNameOf, joinParts } from "../../locales/format";
import type { Membership } from "../../store/session";

/** How far the first card reaches up into the navy. */
const overlap = 52;

export function Greeting({ member, org }: Membership) {
	const { t } = useTranslation("home");
	const styles = useStyleSheet(themedStyles);
	const hour = new Date(useNow(60_000)).getHours();
	const partOfDay = hour < 12 ? "morning" : hour < 18 ? "afternoon" : "evening";
	return (
		<View style={styles.hero}>
			<View style={styles.texts}>
				<Text variant="caption" color="onBrandHint">
					{joinParts(org.name, member.departmentName)}
				</Text>
				<Text variant="title" color="onBrand" role="heading">
					{t(partOfDay, { name: firstNameOf(member.name) })}
				</Text>
			</View>
		</View>
	);
}

const themedStyles = StyleService.create({
	hero: {
		marginBottom: -overlap,
		paddingTop: 24,
		paddingBottom: overlap,
		backgroundColor: color.brand,
	},
	texts: { ...contentColumn, paddingHorizontal: screenEdge },
});
