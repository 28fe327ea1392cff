import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const tests = ["**/*.test.{ts,tsx}", "test/**"];

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "screens", "test-results"]),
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
		},
	},
	{
		files: ["dev/app/index.ts", "test/native/**"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},
);
