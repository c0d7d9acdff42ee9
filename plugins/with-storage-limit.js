const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's Android database limit from its default of 6 MB. The file grows only as it is used.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ databaseSizeMb: number }>}
 */
module.exports = function withStorageLimit(config, { databaseSizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(databaseSizeMb)
    );
    return gradleConfig;
  });
};
