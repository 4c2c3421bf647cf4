const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING_BLOCK = `
android {
    if (project.hasProperty('homeportStoreFile')) {
        signingConfigs {
            release {
                storeFile project.file(project.property('homeportStoreFile'))
                storePassword project.property('homeportStorePassword')
                keyAlias project.property('homeportKeyAlias')
                keyPassword project.property('homeportKeyPassword')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('release')
}
`;

/**
 * Signs a release with the key that the Gradle properties name. Without them it
 * stays unsigned; Expo's template would sign it with a publicly known debug key.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseSigning(appConfig) {
  return withAppBuildGradle(appConfig, config => {
    if (!config.modResults.contents.includes(SIGNING_BLOCK)) {
      config.modResults.contents += SIGNING_BLOCK;
    }
    return config;
  });
};
