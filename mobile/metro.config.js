const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Each module is evaluated on first use, so launch doesn't load the code of unopened screens.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
