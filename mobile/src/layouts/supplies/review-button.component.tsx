import { useTranslation } from "react-i18next";

import { Button } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";
import { cart } from "../../store/cart";
import { useAppSelector } from "../../store/store";

export function ReviewButton() {
	const { t } = useTranslation("supplies");
	const navigation = useStackNavigation();
	const count = useAppSelector((state) => cart.select(state).lines.length);
	return (
		<Button
			icon="cart-outline"
			label={t("review", { count })}
			onPress={() => navigation.navigate("Cart", undefined, { pop: true })}
		/>
	);
}
