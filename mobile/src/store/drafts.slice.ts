import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit";

import { memberGone } from "./session.slice";

const initialState: { byName: Record<string, unknown> } = { byName: {} };

export const draftsSlice = createSlice({
	name: "drafts",
	initialState,
	reducers: {
		draftSaved(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
			state.byName[payload.name] = payload.value;
		},
	},
	extraReducers: (builder) => builder.addCase(memberGone, () => initialState),
});

interface WithDrafts {
	drafts: typeof initialState;
}

/** Something half-made that survives a restart, until it is sent or its author signs out. */
export function defineDraft<Value>(name: string, empty: Value) {
	const select = (state: WithDrafts) => (state.drafts.byName[name] ?? empty) as Value;
	const save = (value: Value) => draftsSlice.actions.draftSaved({ name, value });
	return {
		select,
		clear: () => save(empty),
		change:
			(change: (value: Value) => Value) => (dispatch: Dispatch, getState: () => WithDrafts) => {
				dispatch(save(change(select(getState()))));
			},
	};
}
