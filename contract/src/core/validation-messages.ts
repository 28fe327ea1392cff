import { z } from "zod";

/** Zod's own wording is for programmers. These sentences appear under form fields. */
function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
	if (issue.input === undefined || issue.input === null || issue.input === "") {
		return "This is required.";
	}
	switch (issue.code) {
		case "invalid_type":
			if (issue.expected === "int") return "Enter a whole number.";
			return issue.expected === "number" ? "Enter a number." : undefined;
		case "too_small":
			if (issue.origin === "string") return `Use at least ${issue.minimum} characters.`;
			if (issue.origin === "array") return `Add at least ${issue.minimum}.`;
			return issue.inclusive
				? `Enter ${issue.minimum} or more.`
				: `Enter more than ${issue.minimum}.`;
		case "too_big":
			if (issue.origin === "string") return `Use ${issue.maximum} characters or fewer.`;
			if (issue.origin === "array") return `Add no more than ${issue.maximum}.`;
			return `Enter ${issue.maximum} or less.`;
		case "invalid_format":
			return issue.format === "email" ? "Enter an email address like name@example.com." : undefined;
		default:
			return undefined;
	}
}

z.config({ customError: plainMessage });
