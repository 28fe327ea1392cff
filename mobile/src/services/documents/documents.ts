/** A file on this device. */
export interface DeviceFile {
	name: string;
	size: number;
	/** The body for a route that takes an upload. It can be sent any number of times. */
	upload: FormData;
	/** Opens the share sheet, from which the file can be sent, saved or printed. */
	share: () => Promise<void>;
}

export interface Documents {
	/** Lets the person choose a file of their own. Undefined if they back out. */
	pick: () => Promise<DeviceFile | undefined>;
	/** Opens the share sheet for bytes, such as a download. */
	share: (file: { name: string; type: string; bytes: ArrayBuffer }) => Promise<void>;
	/** Opens the share sheet for a message, such as an invite or a pass code. */
	shareText: (text: string) => Promise<void>;
	/** Makes an A4 PDF. The HTML must stand alone: no script, and pictures inline or as data URLs. */
	print: (page: { name: string; html: string; marginMm: number }) => Promise<DeviceFile>;
	/** Deletes the app's copies of picked, shared and printed files. */
	clearCache: () => void;
}

/** Last in the document, so that it overrules the document's own page rule. */
export const onA4 = (html: string, marginMm: number): string =>
	`${html}<style>@page { size: A4; margin: ${marginMm}mm } html { -webkit-print-color-adjust: exact }</style>`;
