const {
  CodeGenerator,
  withProjectBuildGradle,
} = require('expo/config-plugins');

const EXCLUSIVE_REPOSITORY = `\
  repositories {
    exclusiveContent {
      forRepository {
        maven { url = uri("$rootDir/../node_modules/@notifee/react-native/android/libs") }
      }
      filter { includeGroup 'app.notifee' }
    }
  }`;

/**
 * Notifee depends on `app.notifee:core:+`. Gradle would ask every repository for
 * that version, and fail when one of them is down.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNotifeeRepository(appConfig) {
  return withProjectBuildGradle(appConfig, config => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: EXCLUSIVE_REPOSITORY,
      tag: 'notifee-repository',
      anchor: /^allprojects \{/,
      offset: 1,
      comment: '  //',
    }).contents;
    return config;
  });
};
