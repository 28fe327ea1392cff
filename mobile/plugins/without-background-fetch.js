const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager always declares the `fetch` background mode. The app uses only `location`. */
module.exports = (config) =>
	withInfoPlist(config, (mod) => {
		const { UIBackgroundModes } = mod.modResults;
		mod.modResults.UIBackgroundModes = UIBackgroundModes?.filter((mode) => mode !== "fetch");
		return mod;
	});
