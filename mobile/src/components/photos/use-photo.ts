import { useEffect, useState } from "react";

import { type Failure, failureOf } from "../../services/api/failure";
import { photoDataUri, type PhotoSize, thumbnailsOf } from "../../services/photos/stored-photos";
import { useServices } from "../../services/services-context";
import { selectOnline } from "../../store/connection.slice";
import { useAppSelector } from "../../store/store";

/** A stored photo's data URI. One that couldn't be loaded is tried again on reconnecting. */
export function usePhoto(id: string, size: PhotoSize) {
	const { client } = useServices();
	const online = useAppSelector(selectOnline);
	const [tries, setTries] = useState(0);
	const [latest, setLatest] = useState<{ id: string; uri?: string; failure?: Failure }>();
	// A recycled list row still holds what it loaded for its previous photo.
	const outcome = latest?.id === id ? latest : undefined;
	const uri = outcome?.uri ?? (size === "thumbnail" ? thumbnailsOf(client).get(id) : undefined);

	useEffect(() => {
		if (uri) return;
		let wanted = true;
		photoDataUri(client, id, size).then(
			(loaded) => wanted && setLatest({ id, uri: loaded }),
			(error: unknown) => wanted && setLatest({ id, failure: failureOf(error) }),
		);
		return () => {
			wanted = false;
		};
	}, [client, id, size, uri, online, tries]);

	function retry() {
		setLatest(undefined);
		setTries(tries + 1);
	}
	return { uri, failure: outcome?.failure, retry };
}
