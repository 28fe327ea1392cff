import { actsAs, routes } from "@purser/contract";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import {
	Avatar,
	Card,
	Divider,
	Loaded,
	MenuSheet,
	RemoveSheet,
	Row,
	ScrollScreen,
	Text,
} from "../../components";
import { Reach } from "../../layouts/announcements/reach.component";
import { formatMoment, joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { selectOnline } from "../../store/connection.slice";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";
import { useAppSelector } from "../../store/store";
import { useAction } from "../../store/use-action";

function useMarkRead(id: string, unread: boolean | undefined) {
	// The reader asked for nothing, so a failure isn't shown: the dot stays until next time.
	const { run } = useAction(routes.markAnnouncementRead, { onFailure: () => undefined });
	const markRead = useEffectEvent(() => run({ params: { id } }));
	const due = useAppSelector(selectOnline) && unread;
	useEffect(() => {
		if (due) markRead();
	}, [due, id]);
}

export function AnnouncementScene({ route: { params }, navigation }: SceneProps<"Announcement">) {
	const { t } = useTranslation(["announcements", "common"]);
	const isAdmin = actsAs(useMembership().member, "admin");
	const query = useRecord(routes.getAnnouncement, { params });
	const [sheet, setSheet] = useState<"menu" | "withdraw">();
	const closeSheet = () => setSheet(undefined);
	useMarkRead(params.id, query.data?.unread);

	return (
		<Loaded query={query} title={t("one")}>
			{(announcement) => {
				const { title, body, authorName, publishedAt, editedAt, departments } = announcement;
				const audience = departments.map(({ name }) => name).join(", ");
				return (
					<ScrollScreen
						title={t("one")}
						query={query}
						headerButtons={[
							isAdmin && {
								icon: "dots-vertical",
								label: t("common:moreActions"),
								onPress: () => setSheet("menu"),
							},
						]}
					>
						<Card>
							<Text variant="heading" role="heading" aria-level={2}>
								{title}
							</Text>
							<Text selectable>{body}</Text>
							<Divider />
							<Row
								flush
								leading={<Avatar name={authorName} />}
								title={authorName}
								subtitle={joinParts(
									formatMoment(publishedAt),
									editedAt && t("edited"),
									audience ? t("to", { audience }) : t("toEveryone"),
								)}
							/>
						</Card>
						<Reach announcement={announcement} />
						{sheet === "menu" && (
							<MenuSheet
								title={title}
								onClose={closeSheet}
								items={[
									{
										icon: "pencil-outline",
										label: t("edit"),
										onPress: () => navigation.navigate("EditAnnouncement", params),
									},
									{
										icon: "trash-can-outline",
										label: t("withdraw.button"),
										danger: true,
										onPress: () => setSheet("withdraw"),
									},
								]}
							/>
						)}
						{sheet === "withdraw" && (
							<RemoveSheet
								route={routes.withdrawAnnouncement}
								params={params}
								title={t("withdraw.title", { title })}
								text={t("withdraw.text")}
								submitLabel={t("withdraw.button")}
								doneText={t("withdraw.done")}
								onClose={closeSheet}
							/>
						)}
					</ScrollScreen>
				);
			}}
		</Loaded>
	);
}
