import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { type Form, MomentField, useNow } from "../../components";
import { localDay } from "../../locales/format";

interface Window {
	from: string;
	to: string;
}

/** A window of so many hours, from the next full hour. */
export function nextWindow(hours: number): Window {
	const from = addHours(startOfHour(Date.now()), 1);
	return { from: from.toISOString(), to: addHours(from, hours).toISOString() };
}

interface WindowFieldsProps<Values extends Window> {
	form: Form<Values>;
	hint?: string;
}

/** A start and an end. As in a calendar, moving the start moves the end along. */
export function WindowFields<Values extends Window>(props: WindowFieldsProps<Values>) {
	const { t } = useTranslation("visitors");
	const form = props.form as unknown as Form<Window>;
	const today = localDay(useNow(60_000));

	const { subscribe, getValues, setValue } = form.fields;
	useEffect(() => {
		let lastFrom = getValues("from");
		function moveEnd({ values: { from, to } }: { values: Window }) {
			const shiftMs = Date.parse(from) - Date.parse(lastFrom);
			lastFrom = from;
			if (shiftMs) setValue("to", new Date(Date.parse(to) + shiftMs).toISOString());
		}
		return subscribe({ name: "from", formState: { values: true }, callback: moveEnd });
	}, [subscribe, getValues, setValue]);

	return (
		<>
			<MomentField form={form} name="from" label={t("from")} min={today} />
			<MomentField form={form} name="to" label={t("until")} hint={props.hint} min={today} />
		</>
	);
}
