const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size cap of AsyncStorage's Android database. The default of 6 MB holds about 130
 * large jobs.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMegabytes: number }>}
 */
module.exports = function withDatabaseSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return gradleConfig;
  });
};
