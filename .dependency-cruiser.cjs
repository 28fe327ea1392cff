const tests = "\\.test\\.tsx?$";
const rule = (name, from, to) => ({ name, severity: "error", from, to });

module.exports = {
	forbidden: [
		rule("no-cycles", {}, { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } }),
		rule("resolvable", {}, { couldNotResolve: true }),
		rule(
			"contract-stands-alone",
			{ path: "^contract/" },
			{ path: "^(server|mobile|dev|test|bench)/" },
		),
		rule("app-without-server", { path: "^mobile/", pathNot: tests }, { path: "^server/" }),
		rule("server-without-app", { path: "^server/" }, { path: "^mobile/" }),
		rule(
			"release-without-dev",
			{ path: "^(server|mobile)/", pathNot: tests },
			{ path: "^(dev|test|bench)/" },
		),
		rule(
			"platform-without-modules",
			{ path: "^server/src/platform/" },
			{ path: "^server/src/modules/" },
		),
		rule(
			"modules-through-their-index",
			{ path: "^server/src/modules/([^/]+)/" },
			{
				path: "^server/src/modules/",
				pathNot: ["^server/src/modules/$1/", "^server/src/modules/[^/]+/index\\.ts$"],
			},
		),
		rule(
			"components-without-areas",
			{ path: "^mobile/src/components/" },
			{ path: "^mobile/src/(layouts|scenes)/" },
		),
		rule(
			"layouts-without-scenes",
			{ path: "^mobile/src/layouts/" },
			{ path: "^mobile/src/scenes/" },
		),
	],
	options: {
		doNotFollow: { path: "node_modules" },
		exclude: { path: "^[a-z]+/(dist|\\.expo)/" },
		tsPreCompilationDeps: true,
		enhancedResolveOptions: {
			exportsFields: ["exports"],
			conditionNames: ["import", "require", "node", "default", "types"],
			mainFields: ["main", "types"],
		},
	},
};
