/* global __dirname */
const { getDefaultConfig } = require("expo/metro-config");

const productionConfig = require("../mobile/metro.config");

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// The browser's barcode decoder is served with the app.
config.resolver.assetExts.push("wasm");

module.exports = config;
