import { type RequestKindName, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import type { RequestViewProps } from "../../app/area";
import { Loaded } from "../../components";
import { useRequestView } from "../../layouts/requests/use-request-view";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

function KindDetail(props: RequestViewProps<RequestKindName>) {
	const { Detail } = useRequestView(props.request.kind);
	return <Detail {...props} />;
}

export function RequestScene({ route: { params } }: SceneProps<"Request">) {
	const { t } = useTranslation("requests");
	const query = useRecord(routes.getRequest, { params });
	return (
		<Loaded query={query} title={t("one")}>
			{(request) => <KindDetail key={request.id} request={request} query={query} />}
		</Loaded>
	);
}
