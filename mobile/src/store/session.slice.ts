import type { Me } from "@purser/contract";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Failure } from "../services/api/failure";

interface SessionState {
	status: "starting" | "signedOut" | "signedIn";
	me: Me | null;
	/** Why `me` could not be loaded, while there is none. */
	failure: Failure | null;
}

const initialState: SessionState = { status: "starting", me: null, failure: null };

export const sessionSlice = createSlice({
	name: "session",
	initialState,
	reducers: {
		signedIn(state) {
			state.status = "signedIn";
		},
		signedOut: () => ({ ...initialState, status: "signedOut" as const }),
		meLoaded(state, { payload }: PayloadAction<Me>) {
			state.me = payload;
		},
		meFailed(state, { payload }: PayloadAction<Failure>) {
			if (!state.me) state.failure = payload;
		},
	},
});

export const { signedIn, signedOut, meLoaded, meFailed } = sessionSlice.actions;

/** The person signed out or lost their membership: whatever was kept for them must go. */
export const memberGone = createAction("session/memberGone");
