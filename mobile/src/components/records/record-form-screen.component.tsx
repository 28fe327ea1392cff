import type { Route } from "@purser/contract";
import { type ComponentProps, useState } from "react";

import { FormScreen } from "../screens/form-screen.component";
import { RemoveSheet } from "../sheets/remove-sheet.component";

interface RecordFormScreenProps<R extends Route> extends ComponentProps<typeof FormScreen> {
	/** How the record is archived or deleted. Left out for one that doesn't exist yet. */
	removal?: Omit<ComponentProps<typeof RemoveSheet<R>>, "onClose">;
}

/** A record's form, with its removal in the header. */
export function RecordFormScreen<R extends Route>(props: RecordFormScreenProps<R>) {
	const { removal, form, headerButtons = [], children, ...screen } = props;
	const [removing, setRemoving] = useState(false);
	return (
		<FormScreen
			{...screen}
			// Unsaved changes to a record that has just been removed are not worth a question.
			form={{ ...form, changed: form.changed && !removing }}
			headerButtons={[
				...headerButtons,
				!!removal && {
					icon: "trash-can-outline",
					label: removal.submitLabel,
					onPress: () => setRemoving(true),
				},
			]}
		>
			{children}
			{removing && removal && <RemoveSheet {...removal} onClose={() => setRemoving(false)} />}
		</FormScreen>
	);
}
