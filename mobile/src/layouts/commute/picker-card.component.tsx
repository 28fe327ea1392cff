import { type ComponentProps, useState } from "react";

import { Icon, RecordSheet, Row, RowCard } from "../../components";
import type { Read } from "../../store/queries";

interface PickerCardProps<R extends Read> extends Omit<
	ComponentProps<typeof RecordSheet<R>>,
	"onClose"
> {
	/** The current selection, or a prompt to make one. */
	row: Pick<ComponentProps<typeof Row>, "icon" | "title" | "subtitle">;
}

/** A card that shows the selected record and opens a `RecordSheet` to change it. */
export function PickerCard<R extends Read>({ row, onPick, ...sheet }: PickerCardProps<R>) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<RowCard>
				<Row
					{...row}
					trailing={<Icon name="chevron-down" color="hint" />}
					onPress={() => setOpen(true)}
				/>
			</RowCard>
			{isOpen && (
				<RecordSheet
					{...sheet}
					onClose={() => setOpen(false)}
					onPick={(record) => {
						setOpen(false);
						onPick(record);
					}}
				/>
			)}
		</>
	);
}
