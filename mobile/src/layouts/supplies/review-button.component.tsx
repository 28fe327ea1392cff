import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";

export function ReviewButton({ count }: { count: number }) {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	return (
		<Button
			icon="cart-outline"
			label={t("review", { count })}
			onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
		/>
	);
}
