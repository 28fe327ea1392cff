import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Button,
	failureText,
	ListScreen,
	ScrollScreen,
	TopTabs,
	useSearch,
} from "../../components";
import { Scanner } from "../../components/scanner";
import { PickupRow } from "../../layouts/storeroom/pickup-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useAction } from "../../store/use-action";

const views = ["waiting", "collected"] as const;

export function PickupsScene({ route, navigation }: SceneProps<"SupplyPickups">) {
	const { t } = useTranslation("supplies");
	const view = route.params?.view ?? "waiting";
	const search = useSearch(t("pickups.search"));
	const list = useList(routes.listSupplyPickups, { query: { view, q: search.q } });
	const isBare = list.data?.length === 0 && !search.q;
	return (
		<ListScreen
			title={t("pickups.title")}
			top={
				<TopTabs
					tabs={views.map((value) => ({ value, label: t(`pickups.${value}.tab`) }))}
					value={view}
					onChange={(chosen) => navigation.setParams({ view: chosen })}
				/>
			}
			search={isBare ? undefined : search}
			list={list}
			separateCards
			renderItem={(pickup) => <PickupRow pickup={pickup} />}
			empty={{
				icon: "package-variant-closed-check",
				title: t(`pickups.${view}.emptyTitle`),
				text: t(`pickups.${view}.emptyText`),
			}}
			footer={
				!isBare &&
				view === "waiting" && (
					<Button
						icon="qrcode-scan"
						label={t("pickups.scan")}
						needsServer
						onPress={() => navigation.navigate("ScanSupplyPickup")}
					/>
				)
			}
		/>
	);
}

export function ScanPickupScene({ navigation }: SceneProps<"ScanSupplyPickup">) {
	const { t } = useTranslation("supplies");
	const [error, setError] = useState<string>();
	const find = useAction(routes.findSupplyPickup, {
		onDone: ({ id }) => navigation.replace("Request", { id }),
		onFailure: (failure) => setError(failureText(failure)),
	});
	return (
		<ScrollScreen title={t("pickups.scan")}>
			<Scanner
				label={t("request.pickupCode")}
				hint={t("pickups.scanHint")}
				error={error}
				busy={find.busy}
				onCode={(code) => {
					setError(undefined);
					find.run({ body: { code } });
				}}
			/>
			<Button
				look="ghost"
				label={t("pickups.withoutCode")}
				onPress={() => navigation.popTo("SupplyPickups")}
			/>
		</ScrollScreen>
	);
}
