import { roomUses, routes, type VisitInput } from "@purser/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	FieldNote,
	type Form,
	IconButton,
	MenuSheet,
	RecordSheet,
	Row,
	RowCard,
	Section,
	toggled,
	useField,
} from "../../components";
import { joinParts } from "../../locales/format";
import { formatWhen } from "../../locales/format-schedule";
import { useOpen } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";
import { isFor, useMembership } from "../../store/session";
import { LinkedRow } from "./linked-row.component";
import { roomIcons } from "./room-icons";

function ChosenRow({ id, onUnlink }: { id: string; onUnlink: () => void }) {
	const { t } = useTranslation(["visitors", "requests"]);
	const request = useRecord(routes.getRequest, { params: { id } }).data;
	const title = request?.number ?? t("requests:one");
	const unlink = (
		<IconButton
			icon="link-off"
			color="hint"
			label={t("links.unlink", { title })}
			onPress={onUnlink}
		/>
	);
	return request ? (
		<LinkedRow request={request} control={unlink} />
	) : (
		<Row icon="link" title={title} control={unlink} />
	);
}

/** The visit's car, lodging and meeting room requests: made from here, or picked from one's own. */
export function LinksField({ form }: { form: Form<VisitInput> }) {
	const { t } = useTranslation("visitors");
	const open = useOpen();
	const hasCars = isFor(useMembership(), { module: "cars" });
	const [sheet, setSheet] = useState<"menu" | "existing">();
	const closeSheet = () => setSheet(undefined);
	const { value, onChange, error } = useField({ form, name: "linkedRequestIds" });
	const ids = value as string[];

	const bookings = roomUses.map((use) => ({
		icon: roomIcons[use],
		label: t(`room.${use}.book`),
		onPress() {
			const { from, to } = form.fields.getValues();
			open(["NewRoomRequest", { use, from, to, forVisit: true }]);
		},
	}));

	return (
		<Section title={t("links.title")}>
			<RowCard>
				{ids.map((id) => (
					<ChosenRow key={id} id={id} onUnlink={() => onChange(toggled(ids, id))} />
				))}
				<Row icon="plus" title={t("links.add")} onPress={() => setSheet("menu")} />
			</RowCard>
			<FieldNote error={error} />
			{sheet === "menu" && (
				<MenuSheet
					title={t("links.title")}
					onClose={closeSheet}
					items={[
						hasCars && {
							icon: "car-outline",
							label: t("links.car"),
							onPress: () => open(["NewCarRequest", { forVisit: true }]),
						},
						...bookings,
						{ icon: "link", label: t("links.existing"), onPress: () => setSheet("existing") },
					]}
				/>
			)}
			{sheet === "existing" && (
				<RecordSheet
					title={t("links.existing")}
					source={{
						route: routes.listLinkableRequests,
						describe: ({ title, number, startsAt }) => ({
							title,
							subtitle: joinParts(number, startsAt && formatWhen(startsAt)),
						}),
						empty: { icon: "link", title: t("links.noneTitle"), text: t("links.noneText") },
					}}
					chosenIds={ids}
					onClose={closeSheet}
					onPick={({ id }) => {
						onChange(toggled(ids, id));
						closeSheet();
					}}
				/>
			)}
		</Section>
	);
}
