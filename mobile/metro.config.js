const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Each module is evaluated on first use, so launch doesn't load the code of unopened screens.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is inlined into cached modules, so a build for another server must not reuse them.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
