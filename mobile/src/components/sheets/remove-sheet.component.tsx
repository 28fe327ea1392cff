import type { ParamsOf, Route } from "@purser/contract";
import { useNavigation } from "@react-navigation/native";

import { showDone } from "../feedback/flash.component";
import { type FormOptions, useRouteForm } from "../forms/use-route-form";
import { FormSheet } from "./confirm-sheet.component";

interface RemoveSheetProps<R extends Route> {
	route: R;
	params: ParamsOf<R>;
	/** Names the thing, as in "Archive Fax rolls?". */
	title: string;
	text: string;
	submitLabel: string;
	doneText: string;
	onClose: () => void;
	/** Without it, the screen of the removed record is left. */
	onRemoved?: () => void;
}

/** Confirms deleting or archiving a record. */
export function RemoveSheet<R extends Route>({
	route,
	params,
	doneText,
	onRemoved,
	...sheet
}: RemoveSheetProps<R>) {
	const navigation = useNavigation();
	function onDone() {
		sheet.onClose();
		showDone(doneText);
		if (onRemoved) onRemoved();
		else navigation.goBack();
	}
	const form = useRouteForm(route, { params, onDone } as unknown as FormOptions<R>);
	return <FormSheet {...sheet} form={form} danger />;
}
