/** Built-ins that Node has and Hermes lacks. Deleting them makes any use fail, in libraries too. */
const missingApis = [
	[globalThis, ["FinalizationRegistry", "WebAssembly"]],
	[Array, ["fromAsync"]],
	[Array.prototype, ["toSorted"]],
	[Object, ["groupBy"]],
	[Map, ["groupBy"]],
	[
		Intl,
		[
			"DisplayNames",
			"DurationFormat",
			"ListFormat",
			"Locale",
			"PluralRules",
			"RelativeTimeFormat",
			"Segmenter",
			"supportedValuesOf",
		],
	],
	[Intl.DateTimeFormat.prototype, ["formatRange", "formatRangeToParts"]],
	[Intl.NumberFormat.prototype, ["formatRange", "formatRangeToParts", "formatToParts"]],
];

for (const [owner, names] of missingApis) {
	for (const name of names) delete owner[name];
}
