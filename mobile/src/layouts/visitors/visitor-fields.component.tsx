import type { Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type Form, TextField } from "../../components";

export function VisitorFields<Values extends { visitorName: string; visitorCompany?: string }>({
	form,
}: {
	form: Form<Values>;
}) {
	const { t } = useTranslation("visitors");
	return (["visitorName", "visitorCompany"] as const).map((name) => (
		<TextField
			key={name}
			form={form}
			name={name as Path<Values>}
			label={t(name)}
			autoCapitalize="words"
			autoCorrect={false}
		/>
	));
}
