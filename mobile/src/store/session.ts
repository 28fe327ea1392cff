import {
	actsAs,
	type Member,
	type ModuleName,
	type Org,
	type Role,
	routes,
	type Tokens,
} from "@purser/contract";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { createContext, use } from "react";

import { failureOf } from "../services/api/failure";
import { meFailed, meLoaded, memberGone, signedIn } from "./session.slice";
import type { AppThunk } from "./store";

export const loadMe = (): AppThunk => async (dispatch, getState, client) => {
	try {
		const me = await client.call(routes.getMe, {});
		const known = getState().session.me;
		if (known?.member && known.member.id !== me.member?.id) dispatch(memberGone());
		dispatch(meLoaded(copyWithStructuralSharing(known, me)));
	} catch (error) {
		dispatch(meFailed(failureOf(error)));
	}
};

export const startSession =
	(tokens: Tokens): AppThunk =>
	async (dispatch, _getState, client) => {
		await client.startSession(tokens);
		await dispatch(loadMe());
		dispatch(signedIn());
	};

export interface Membership {
	member: Member;
	org: Org;
}

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
	const membership = use(MembershipContext);
	if (!membership) throw new Error("useMembership is for screens that only members reach.");
	return membership;
}

/** Who gets to see a tile, a tab or a link. */
export interface Audience {
	/** Of several, any one will do. */
	module?: ModuleName | readonly ModuleName[];
	roles?: readonly Role[];
}

export const isFor = ({ member, org }: Membership, { module, roles }: Audience): boolean =>
	(!module || [module].flat().some((name) => org.enabledModules.includes(name))) &&
	(!roles || actsAs(member, ...roles));
