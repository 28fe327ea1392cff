export type PhotoSource = "camera" | "library";

/** Photos on their way from the camera or the library to the server. Each is known by its URI. */
export interface Photos {
	/** Resized JPEG copies of what was picked: none if the person backs out. */
	pick: (source: PhotoSource, most: number) => Promise<string[] | "denied">;
	/** The body of a call to `uploadPhoto`. */
	toUpload: (uri: string) => Promise<FormData>;
	/** Deletes a copy that is no longer needed. */
	discard: (uri: string) => void;
}
