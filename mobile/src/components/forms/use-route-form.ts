import type { AddressOf, InputOf, Route } from "@purser/contract";
import { useEffect, useRef, useState } from "react";
import {
	type DefaultValues,
	type FieldValues,
	type Path,
	useController,
	useForm,
	type UseFormReturn,
} from "react-hook-form";
import { z } from "zod";

import { type Failure, isPassing } from "../../services/api/failure";
import { type ActionOptions, useAction } from "../../store/use-action";
import { failureText, translateMessage } from "../feedback/failure-text";
import { createResolver } from "./create-resolver";

/** What a submit button, a form screen or a form sheet needs to know. */
export interface FormStatus {
	submit: () => void;
	busy: boolean;
	worksOffline: boolean;
	changed: boolean;
	wasSaved: () => boolean;
	/** What went wrong, unless a field on the screen says it. */
	problem: { text: string; canRetry: boolean } | undefined;
}

export interface Form<Values extends FieldValues> extends FormStatus {
	/** react-hook-form's own handle, for watching and setting values. */
	fields: UseFormReturn<Values>;
	shownFields: Set<string>;
}

type ValuesOf<R> = R extends { body: infer Body extends z.ZodType }
	? z.input<Body> & object
	: Record<string, never>;

export type FormOptions<R extends Route> = AddressOf<R> &
	Pick<ActionOptions<R>, "onDone"> & {
		defaults?: DefaultValues<ValuesOf<R>>;
		/** Parts of the body that are kept outside the form, as they are at the moment of sending. */
		extraValues?: Partial<ValuesOf<R>>;
	};

/** A form for a route's body: checked by the contract's rules here, and again by the server. */
export function useRouteForm<R extends Route>(
	route: R,
	options: FormOptions<R>,
): Form<ValuesOf<R>> {
	type Values = ValuesOf<R>;
	const { defaults, extraValues, onDone, params, query } = options;
	const schema = (route.body ?? z.object({})) as z.ZodType<Values, Values>;
	const fields = useForm<Values>({
		defaultValues: defaults,
		resolver: createResolver(schema),
	});
	const [shownFields] = useState(() => new Set<string>());
	const [problem, setProblem] = useState<FormStatus["problem"]>();
	const saved = useRef(false);

	function onFailure(failure: Failure) {
		const messages = Object.entries((failure.kind === "refused" && failure.fields) || {});
		const shown = messages.filter(([name]) => shownFields.has(name));
		for (const [name, message] of shown)
			fields.setError(name as Path<Values>, { message }, { shouldFocus: true });
		if (shown.length === 0 || shown.length < messages.length) {
			setProblem({ text: failureText(failure), canRetry: isPassing(failure) });
		}
	}

	function explainHiddenField() {
		const { error } = schema.safeParse(fields.getValues());
		const hidden = error?.issues.find(({ path }) => !shownFields.has(path.join(".")));
		if (hidden) setProblem({ text: translateMessage(hidden.message), canRetry: false });
	}

	const action = useAction(route, {
		onFailure,
		onDone(answer) {
			saved.current = true;
			return onDone?.(answer);
		},
	});

	return {
		fields,
		shownFields,
		problem,
		busy: action.busy,
		worksOffline: action.worksOffline,
		changed: Object.keys(fields.formState.dirtyFields).length > 0,
		wasSaved: () => saved.current,
		submit() {
			setProblem(undefined);
			for (const [name, value] of Object.entries(extraValues ?? {})) {
				fields.setValue(name as Path<Values>, value as never);
			}
			const send = (body: Values) =>
				action.run({ params, query, body: route.body && body } as unknown as InputOf<R>);
			void fields.handleSubmit(send, explainHiddenField)();
		},
	};
}

export interface FieldProps<Values extends FieldValues> {
	form: Pick<Form<Values>, "fields" | "shownFields">;
	name: Path<Values>;
	label: string;
	/** Shown under the field while it has no error. */
	hint?: string;
}

/** Binds a control to one of the form's values. The control must show the `error`. */
export function useField<Values extends FieldValues>({
	form,
	name,
}: Pick<FieldProps<Values>, "form" | "name">) {
	const { fields, shownFields } = form;
	const { field, fieldState } = useController({ control: fields.control, name });
	useEffect(() => {
		shownFields.add(name);
		return () => void shownFields.delete(name);
	}, [shownFields, name]);

	const message = fieldState.error?.message;
	return {
		value: field.value as unknown,
		onChange: field.onChange as (value: unknown) => void,
		focusTarget: field.ref,
		error: message && translateMessage(message),
	};
}
