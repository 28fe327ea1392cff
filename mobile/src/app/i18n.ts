// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "../locales/en";

declare module "i18next" {
	interface CustomTypeOptions {
		defaultNS: "common";
		resources: typeof en;
	}
}

export function startTranslations(): void {
	// Hermes on iOS rejects some valid `timeZone` names. Creating a formatter for the default time
	// zone makes it accept the phone's own, which is usually the organisation's.
	new Intl.DateTimeFormat();
	void i18next.use(initReactI18next).init({
		lng: "en",
		resources: { en },
		defaultNS: "common",
		initAsync: false,
		// Texts go into React elements, which never read them as markup.
		interpolation: { escapeValue: false },
	});
}
