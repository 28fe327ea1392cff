import { type QueryOf, type Routes, routes } from "@purser/contract";
import { useTranslation } from "react-i18next";

import { RecordListScreen } from "../../components/records";
import { MemberRow } from "./member-row.component";

interface MemberListProps {
	title: string;
	filter: Pick<QueryOf<Routes["listMembers"]>, "inviteId" | "departmentId" | "status">;
	empty: { title: string; text: string };
}

/** A searchable screen of the members who match `filter`. */
export function MemberList({ title, filter, empty }: MemberListProps) {
	const { t } = useTranslation("admin");
	return (
		<RecordListScreen
			title={title}
			route={routes.listMembers}
			address={{ query: filter }}
			searchLabel={t("members.search")}
			create={false}
			empty={{ icon: "account-multiple-outline", ...empty }}
			renderItem={(member) => <MemberRow member={member} />}
		/>
	);
}
