import { routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { Avatar, Loaded, Row, RowCard, ScrollScreen } from "../../components";
import { ExpenseList } from "../../layouts/trips/expense-list.component";
import { ShareVoucherButton } from "../../layouts/trips/share-voucher-button.component";
import { TripFacts } from "../../layouts/trips/trip-facts.component";
import { useVoucherSharing } from "../../layouts/trips/use-voucher-sharing";
import { formatDay, joinParts } from "../../locales/format";
import type { SceneProps } from "../../navigation/stack-params";
import { useRecord } from "../../store/queries";

/** A claim as an admin sees it, without its trace. */
export function VoucherScene({ route: { params } }: SceneProps<"Voucher">) {
	const { t } = useTranslation("trips");
	const query = useRecord(routes.getVoucher, { params });
	const sharing = useVoucherSharing();
	return (
		<Loaded query={query} title={t("voucher.title")}>
			{(voucher) => (
				<ScrollScreen
					title={voucher.number}
					query={query}
					footer={<ShareVoucherButton voucherId={voucher.id} sharing={sharing} />}
				>
					<RowCard>
						<Row
							leading={<Avatar name={voucher.memberName} />}
							title={voucher.memberName}
							subtitle={joinParts(
								voucher.departmentName,
								t("document.issued", { day: formatDay(voucher.createdAt) }),
							)}
						/>
					</RowCard>
					<TripFacts trip={voucher.trip} />
					<ExpenseList expenses={voucher.expenses} total={voucher.total} voucher={voucher} />
				</ScrollScreen>
			)}
		</Loaded>
	);
}
