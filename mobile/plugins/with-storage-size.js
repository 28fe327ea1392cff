const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android gives AsyncStorage 6 MB in all, which a few long trips without a network would fill. */
module.exports = (config) =>
	withGradleProperties(config, (mod) => ({
		...mod,
		modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			mod.modResults,
			"AsyncStorage_db_size_in_MB",
			"100",
		),
	}));
