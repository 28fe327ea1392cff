import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Button, ListScreen } from "../../components";
import { RequestRow } from "../../layouts/requests/request-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { carDraft } from "../../store/car-draft";
import { useList } from "../../store/queries";
import { useAppSelector } from "../../store/store";

export function CarRequestsScene({ navigation }: SceneProps<"CarRequests">) {
	const { t } = useTranslation("cars");
	const list = useList(routes.listRequests, { query: { kind: "car" } });
	const hasDraft = useAppSelector((state) => !!carDraft.select(state).values);
	const request = {
		label: t(hasDraft ? "continueDraft" : "form.title"),
		onPress: () => navigation.navigate("NewCarRequest"),
	};
	return (
		<ListScreen
			title={t("title")}
			list={list}
			separateCards
			renderItem={(item) => <RequestRow request={item} />}
			empty={{
				icon: "car-outline",
				title: t("empty.title"),
				text: t("empty.text"),
				buttons: [request],
			}}
			footer={list.data?.length !== 0 && <Button {...request} />}
		/>
	);
}
