import { useTranslation } from "react-i18next";

import { RequestForm } from "../../layouts/supplies/request-form.component";
import { cart, setQtyInCart } from "../../store/cart";
import { useAppDispatch, useAppSelector } from "../../store/store";

export function CartScene() {
	const { t } = useTranslation("supplies");
	const dispatch = useAppDispatch();
	return (
		<RequestForm
			title={t("cart.title")}
			draft={useAppSelector(cart.select)}
			onQtyChange={(item, qty) => dispatch(setQtyInCart(item, qty))}
			onReasonChange={(reason) => dispatch(cart.change((saved) => ({ ...saved, reason })))}
			onSubmitted={() => dispatch(cart.clear())}
		/>
	);
}
