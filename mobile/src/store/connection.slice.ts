import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
	name: "connection",
	initialState: {
		online: true,
		foreground: true,
		/** Counts this phone's writes. Open screens reload when it moves. */
		revision: 0,
	},
	reducers: {
		onlineChanged(state, { payload }: PayloadAction<boolean>) {
			state.online = payload;
		},
		foregroundChanged(state, { payload }: PayloadAction<boolean>) {
			state.foreground = payload;
		},
		serverDataChanged(state) {
			state.revision += 1;
		},
	},
	selectors: {
		selectOnline: (state) => state.online,
		selectForeground: (state) => state.foreground,
		selectRevision: (state) => state.revision,
	},
});

export const { onlineChanged, foregroundChanged, serverDataChanged } = connectionSlice.actions;
export const { selectOnline, selectForeground, selectRevision } = connectionSlice.selectors;
