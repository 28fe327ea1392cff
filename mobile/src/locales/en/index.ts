import { auth } from "./auth";
import { common } from "./common";
import { home } from "./home";
import { me } from "./me";
import { requests } from "./requests";
import { supplies } from "./supplies";

/** One i18next namespace per area. */
export const en = {
	auth,
	common,
	home,
	me,
	requests,
	supplies,
};
