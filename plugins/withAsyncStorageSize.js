const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the limit of AsyncStorage's Android database from its default of 6 MB.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '256',
    );
    return mod;
  });
};
