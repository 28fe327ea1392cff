import { routes } from "@purser/contract";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, FormScreen, RecordField, Text, TextField, useRouteForm } from "../../components";
import { GoesTo } from "../../layouts/requests/goes-to.component";
import { roomIcons } from "../../layouts/visitors/room-icons";
import { useAfterRequest } from "../../layouts/visitors/use-after-request";
import { nextWindow, WindowFields } from "../../layouts/visitors/window-fields.component";
import { joinParts } from "../../locales/format";
import { formatSpan } from "../../locales/format-schedule";
import type { SceneProps } from "../../navigation/stack-params";

const usualHours = { meeting: 1, lodging: 24 };

export function NewRoomRequestScene({ route: { params } }: SceneProps<"NewRoomRequest">) {
	const { t } = useTranslation("visitors");
	// A deep link can carry any word.
	const use = params.use === "lodging" ? "lodging" : "meeting";
	const [usual] = useState(() => nextWindow(usualHours[use]));
	const form = useRouteForm(routes.createRoomRequest, {
		defaults: {
			roomId: "",
			purpose: "",
			from: params.from ?? usual.from,
			to: params.to ?? usual.to,
		},
		onDone: useAfterRequest(params),
	});
	const [from, to] = useWatch({ control: form.fields.control, name: ["from", "to"] });
	const icon = roomIcons[use];

	return (
		<FormScreen title={t(`room.${use}.book`)} form={form} submitLabel={t("submit")}>
			<Card>
				<WindowFields form={form} />
				<RecordField
					form={form}
					name="roomId"
					label={t(`room.${use}.one`)}
					source={{
						route: routes.listBookableRooms,
						address: { query: { use, from, to } },
						empty: { icon, title: t("rooms.emptyTitle"), text: t("room.askAdmin") },
						describe: ({ name, details, taken }) => ({
							icon,
							title: name,
							subtitle: taken ? (
								<Text variant="caption" color="refused">
									{joinParts(t("room.taken"), formatSpan(taken.from, taken.to))}
								</Text>
							) : (
								joinParts(t("room.free"), details)
							),
						}),
					}}
				/>
				<TextField form={form} name="purpose" label={t("room.purpose")} />
			</Card>
			<GoesTo />
		</FormScreen>
	);
}
