import type { Route } from "@purser/contract";
import { useEffect, useEffectEvent } from "react";

import { type FormOptions, useRouteForm } from "./use-route-form";

type Options<Create extends Route> = FormOptions<Create> & {
	/** The record being edited, which is the update route's last parameter. Without it, one is created. */
	id: string | undefined;
};

/** One form for creating a record and for editing it. */
export function useRecordForm<Create extends Route>(
	{ create, update }: { create: Create; update: Route & Pick<Create, "response"> },
	{ id, ...rest }: Options<Create>,
) {
	const options = rest as unknown as FormOptions<Create>;
	const params = { ...options.params, [update.path.replace(/.*:/, "")]: id };
	const form = useRouteForm(
		id ? (update as Create) : create,
		id ? Object.assign({}, options, { params }) : options,
	);

	// The form may have opened on a cached record. Fields not yet touched follow the current one,
	// so that saving doesn't write old values back.
	const follow = useEffectEvent(() => {
		if (id)
			form.fields.reset(options.defaults, {
				keepDirtyValues: true,
				keepDirty: true,
				keepErrors: true,
			});
	});
	const current = JSON.stringify(options.defaults);
	useEffect(() => follow(), [current]);

	return form;
}
