import { auth } from "./auth";
import { common } from "./common";
import { home } from "./home";
import { me } from "./me";
import { notifications } from "./notifications";
import { requests } from "./requests";
import { supplies } from "./supplies";
import { files } from "./files";
import { places } from "./places";
import { ratings } from "./ratings";
import { accounts } from "./accounts";
import { inventory } from "./inventory";
import { trips } from "./trips";
import { commute } from "./commute";
import { cars } from "./cars";
import { gate } from "./gate";
import { repairs } from "./repairs";
import { visitors } from "./visitors";
import { dormitory } from "./dormitory";
import { canteen } from "./canteen";
import { announcements } from "./announcements";
import { admin } from "./admin";
import { spreadsheets } from "./spreadsheets";

/** One i18next namespace per area. */
export const en = {
	auth,
	common,
	home,
	me,
	notifications,
	requests,
	supplies,
	files,
	places,
	ratings,
	accounts,
	inventory,
	trips,
	commute,
	cars,
	gate,
	repairs,
	visitors,
	dormitory,
	canteen,
	announcements,
	admin,
	spreadsheets,
};
