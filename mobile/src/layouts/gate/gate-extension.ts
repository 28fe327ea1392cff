import type { ScanResult } from "@purser/contract";
import type { ComponentType } from "react";

export interface ScanActionsProps {
	result: ScanResult;
	/** Clears the verdict, ready for the next person. */
	onDone: () => void;
}

declare module "../../app/area" {
	interface Area {
		/** Buttons pinned under a verdict of this kind that has a `recordId`, valid or not. */
		scanActions?: Partial<Record<ScanResult["kind"], ComponentType<ScanActionsProps>>>;
		/** Rows under the scanner, for the gate's other screens. */
		gateLinks?: readonly Link[];
	}
}
