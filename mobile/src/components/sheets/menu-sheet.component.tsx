import { View } from "react-native";

import type { IconName } from "../../app/app-icons-pack";
import { Row } from "../basics/row.component";
import { Sheet, type SheetProps } from "./sheet.component";

export interface MenuItem {
	label: string;
	hint?: string;
	icon?: IconName;
	danger?: boolean;
	checked?: boolean;
	onPress: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, "title" | "onClose"> {
	/** `false` stands for an item that isn't for this person. */
	items: readonly (MenuItem | false)[];
}

/** A few actions or choices. Tapping one closes the sheet. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps) {
	return (
		<Sheet {...sheet}>
			<View>
				{items
					.filter((item) => item !== false)
					.map(({ label, hint, onPress, ...row }) => (
						<Row
							key={label}
							{...row}
							title={label}
							subtitle={hint}
							trailing={null}
							onPress={() => {
								sheet.onClose();
								onPress();
							}}
						/>
					))}
			</View>
		</Sheet>
	);
}
