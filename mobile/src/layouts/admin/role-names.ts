import type { Role } from "@purser/contract";
import { t } from "i18next";

/** The roles beyond `employee`, which everyone has. Empty without any. */
export const roleNames = (roles: readonly Role[]): string =>
	roles
		.filter((role) => role !== "employee")
		.map((role) => t(`roles.${role}`))
		.join(", ");
