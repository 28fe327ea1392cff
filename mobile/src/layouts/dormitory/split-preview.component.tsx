import { decimalsProblem, positiveMoneyInput, routes, splitByNights } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Notice, Pending, Row, RowCard, RowFigure, Section } from "../../components";
import { formatMoney, formatMonth } from "../../locales/format";
import { useRecord } from "../../store/queries";
import { useMembership } from "../../store/session";

interface SplitPreviewProps {
	roomId: string;
	period: string;
	/** As far as it has been typed. */
	amount: string;
}

/** Who would be billed what, by the same rule that the server then applies. */
export function SplitPreview({ roomId, period, amount }: SplitPreviewProps) {
	const { t } = useTranslation("dormitory");
	const { currency } = useMembership().org;
	const query = useRecord(routes.getDormRoomNights, { params: { id: roomId }, query: { period } });
	const residents = query.data?.residents;
	if (!residents) return <Pending query={query} />;
	if (residents.length === 0) {
		return <Notice tone="waiting" text={t("split.nobody", { month: formatMonth(period) })} />;
	}

	const total = positiveMoneyInput.safeParse(amount).data;
	const shares =
		total && !decimalsProblem(total, currency) ? splitByNights(total, residents, currency) : [];
	return (
		<Section title={t("split.preview")}>
			<RowCard>
				{residents.map(({ memberId, name, nights }, index) => (
					<Row
						key={memberId}
						leading={<Avatar name={name} />}
						title={name}
						subtitle={t("split.nights", { count: nights })}
						trailing={
							shares[index] && <RowFigure value={formatMoney(shares[index].amount, currency)} />
						}
					/>
				))}
			</RowCard>
		</Section>
	);
}
