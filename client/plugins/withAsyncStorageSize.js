const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Sets the size at which AsyncStorage's Android database refuses writes. The default is 6 MB. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, modConfig => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });
};
