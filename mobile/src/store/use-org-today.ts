import { dayIn } from "@purser/contract";

import { useNow } from "../components/use-now";
import { useMembership } from "./session";

/** The current date (yyyy-MM-dd) in the organisation's time zone. Re-renders each minute. */
export const useOrgToday = (): string => dayIn(useMembership().org.timeZone, useNow(60_000));
