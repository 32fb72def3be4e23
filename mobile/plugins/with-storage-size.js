const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the cap on AsyncStorage, which is 6 MB on Android. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
