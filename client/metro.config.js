const { getDefaultConfig } = require("expo/metro-config");
const { assertApiUrlIsSet } = require("./plugins/withRequiredApiUrl");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// Xcode and Gradle bundle in their own environment. Metro calls this for each bundle, uncached.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (["ios", "android"].includes(options.platform)) assertApiUrlIsSet();
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
