const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise: about two long drives. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
};
