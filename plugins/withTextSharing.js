const { withPlugins } = require('expo/config-plugins');

const SHARING_OPTIONS = {
  android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
};

/**
 * Adds the app to the share sheet for text. The plugin of expo-sharing accepts
 * only one scheme, so it gets the first, which is the app's own.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withTextSharing({ scheme, ...appConfig }) {
  const config = withPlugins({ ...appConfig, scheme: scheme[0] }, [
    ['expo-sharing', SHARING_OPTIONS],
  ]);
  return { ...config, scheme };
};
