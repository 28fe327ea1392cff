import { z } from "zod";

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

// Zod leaves `examples` out for a schema that transforms its input.
function keepExample({ zodSchema, jsonSchema }) {
	jsonSchema.example ??= z.globalRegistry.get(zodSchema)?.examples?.[0];
}

function exampleOf(schema, made) {
	if (schema.example) return schema.example;
	if ("const" in schema) return schema.const;
	if (schema.enum) return schema.enum[0];
	const [firstChoice] = schema.anyOf ?? schema.oneOf ?? [];
	if (firstChoice) return exampleOf(firstChoice, made);

	switch ([schema.type].flat()[0]) {
		case "object":
			return Object.fromEntries(
				Object.entries(schema.properties ?? {})
					// Optional ids are filled in too, since those are what could point at another's record.
					.filter(
						([name]) => made.everyField || schema.required?.includes(name) || /Ids?$/.test(name),
					)
					.map(([name, property]) => [name, exampleOf(property, made)]),
			);
		case "array":
			return Array.from({ length: schema.minItems || 1 }, () => exampleOf(schema.items, made));
		case "integer":
		case "number":
			return Math.max(1, schema.minimum ?? 1);
		case "boolean":
			return false;
		default:
			if (schema.format === "uuid") return made.id;
			if (schema.format === "email") return "someone@example.com";
			// Each later than the one before, as `from` and `to` need.
			if (schema.format === "date-time") return inDays(++made.days);
			if (schema.format === "date") return inDays(++made.days).slice(0, 10);
			return "x".repeat(schema.minLength || 1);
	}
}

/**
 * The least input that a route's schemas accept, with this id wherever an id goes. A schema whose
 * rules can't be guessed gives its own with `.meta({ examples })`.
 */
export function exampleInput(route, id, { everyField = false } = {}) {
	const example = (schema) =>
		schema &&
		exampleOf(
			z.toJSONSchema(schema, { io: "input", unrepresentable: "any", override: keepExample }),
			{ id, everyField, days: 0 },
		);
	const ids = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
	return {
		params: example(route.params) ?? Object.fromEntries(ids),
		query: example(route.query),
		body: route.upload ? new File(["Name\nx\n"], "example.csv") : example(route.body),
	};
}
