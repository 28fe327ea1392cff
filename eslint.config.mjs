import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "test/**"];

// The browser preview has all of these, so only a lint rule shows that a phone does not.
const hermesRules = {
	"no-restricted-globals": [
		"error",
		...[
			"window",
			"document",
			"navigator",
			"localStorage",
			"sessionStorage",
			"location",
			"crypto",
			"Buffer",
			"Iterator",
			"FinalizationRegistry",
			"WebAssembly",
		].map((name) => ({ name, message: "Not available in React Native." })),
	],
	"no-restricted-properties": [
		"error",
		...["toSorted", "formatRange", "formatRangeToParts", "formatToParts"].map((property) => ({
			property,
			message: "Missing or incomplete in Hermes.",
		})),
		{ object: "Object", property: "groupBy", message: "Missing in Hermes." },
		{ object: "Map", property: "groupBy", message: "Missing in Hermes." },
		{ object: "Array", property: "fromAsync", message: "Missing in Hermes." },
	],
	"no-restricted-syntax": [
		"error",
		{
			selector:
				"MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]",
			message: "Missing in Hermes.",
		},
		{
			selector: "Property[key.name=/^(signDisplay|notation|compactDisplay)$/]",
			message: "Hermes on iOS ignores this Intl.NumberFormat option.",
		},
	],
};

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", ".cache", "screens", "test-results"]),
	expo,
	{
		rules: {
			// TypeScript and dependency-cruiser check imports, and far faster.
			"import/default": "off",
			"import/export": "off",
			"import/named": "off",
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/no-unresolved": "off",
			"no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
		},
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: [...tests, "dev/app.config.ts"],
		languageOptions: { parserOptions: { projectService: true } },
		rules: Object.assign(
			{},
			...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules),
		),
	},
	{
		files: ["mobile/src/**", "server/src/modules/**", "contract/**"],
		rules: { "no-console": "error" },
	},
	{
		files: ["mobile/src/**", "contract/**"],
		ignores: tests,
		rules: {
			"no-restricted-imports": [
				"error",
				{ name: "date-fns", message: "Metro would bundle all of it. Import date-fns/<function>." },
				{ name: "@expo/vector-icons", message: "That bundles every icon font. Use Icon." },
			],
			...hermesRules,
		},
	},
	{
		files: ["dev/app/index.ts", "test/native/**"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
);
