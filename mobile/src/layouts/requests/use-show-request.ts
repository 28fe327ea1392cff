import { type RequestDetail, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { showDone } from "../../components";
import { useStackNavigation } from "../../navigation/stack-params";
import { recordArrived } from "../../store/queries";
import { useAppDispatch } from "../../store/store";

/** For a step's `onDone`: shows the request as the server answered with it, without a reload. */
export function useShowRequest(andThen?: () => void): (request: RequestDetail) => void {
	const dispatch = useAppDispatch();
	return (request) => {
		dispatch(recordArrived(routes.getRequest, { params: { id: request.id } }, request));
		andThen?.();
	};
}

/** For a request form's `onDone`: the new request's screen takes the form's place. */
export function useOpenSubmitted(): (request: RequestDetail) => void {
	const { t } = useTranslation("requests");
	const navigation = useStackNavigation();
	const showRequest = useShowRequest();
	return (request) => {
		showRequest(request);
		showDone(t("submitted", { number: request.number }));
		navigation.replace("Request", { id: request.id });
	};
}
