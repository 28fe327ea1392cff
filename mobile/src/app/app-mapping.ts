import * as eva from "@eva-design/eva";

const mapping = eva.mapping as {
	version: number;
	components: { Button: { meta: object } };
};
const { Button } = mapping.components;

const buttonVariantGroups = {
	status: { primary: { default: true }, danger: { default: false } },
	size: { medium: { default: true } },
};

/** Eva compiles every combination of variants at launch, so the mapping lists only those in use. */
export const appMapping = {
	...mapping,
	components: {
		Button: { ...Button, meta: { ...Button.meta, variantGroups: buttonVariantGroups } } as never,
	},
};
