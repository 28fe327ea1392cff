import { dayIn } from "@purser/contract";

import { useNow } from "../../components";
import { useMembership } from "../../store/session";

/** The day at the canteen, wherever the phone is. */
export const useToday = (): string => dayIn(useMembership().org.timeZone, useNow(60_000));
