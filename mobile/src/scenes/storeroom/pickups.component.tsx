import { routes } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, failureText, ListScreen, ScrollScreen, useSearch } from "../../components";
import { Scanner } from "../../components/scanner";
import { PickupRow } from "../../layouts/storeroom/pickup-row.component";
import type { SceneProps } from "../../navigation/stack-params";
import { useList } from "../../store/queries";
import { useAction } from "../../store/use-action";

export function PickupsScene({ navigation }: SceneProps<"SupplyPickups">) {
	const { t } = useTranslation("supplies");
	const search = useSearch(t("pickups.search"));
	const list = useList(routes.listSupplyPickups, { query: { q: search.q } });
	const isBare = list.data?.length === 0 && !search.q;
	return (
		<ListScreen
			title={t("pickups.title")}
			search={isBare ? undefined : search}
			list={list}
			separateCards
			renderItem={(pickup) => <PickupRow pickup={pickup} />}
			empty={{
				icon: "package-variant-closed-check",
				title: t("pickups.emptyTitle"),
				text: t("pickups.emptyText"),
			}}
			footer={
				!isBare && (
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
