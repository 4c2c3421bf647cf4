const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTIES = {
  // The default of 6 MB cannot hold a large subscription.
  AsyncStorage_db_size_in_MB: '128',
  // Release lint can exhaust the template's 512 MB of metaspace.
  'org.gradle.jvmargs': '-Xmx4g -XX:MaxMetaspaceSize=1g',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withGradleSettings(appConfig) {
  return withGradleProperties(appConfig, config => {
    for (const [name, value] of Object.entries(PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        config.modResults,
        name,
        value,
      );
    }
    return config;
  });
};
