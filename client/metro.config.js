const { getDefaultConfig } = require("expo/metro-config");
const { assertApiUrlIsSet } = require("./plugins/withRequiredApiUrl");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");
config.transformer.minifierPath = require.resolve("./minifier");

const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entryFiles, options, getDependencies) => {
  // Xcode and Gradle bundle in their own environment. Metro calls this for each bundle, uncached.
  if (["ios", "android"].includes(options.platform)) assertApiUrlIsSet();
  const { transform } = await getTransformOptions(entryFiles, options, getDependencies);
  // A module runs when one of its exports is first used, so a start runs only what it needs.
  return { transform: { ...transform, inlineRequires: true } };
};

module.exports = config;
