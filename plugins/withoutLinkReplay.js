const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_INTENT_DATA = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.setData(null)
    }`;

/**
 * Clears the link or the shared text that Android delivers again when it recreates
 * MainActivity: setData also clears the type, by which a share is recognised. A
 * lifecycle listener cannot, because the template hides savedInstanceState from it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutLinkReplay(appConfig) {
  return withMainActivity(appConfig, config => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: CLEAR_INTENT_DATA,
      tag: 'without-link-replay',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return config;
  });
};
