const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_INTENT_KOTLIN = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent(this, MainActivity::class.java)
    }`;

/**
 * Android recreates an activity with the intent that first launched it, and expo-sharing takes
 * that intent as a new share. Without this, a share or a link would be handled a second time.
 */
module.exports = function withoutLaunchIntentReplay(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: CLEAR_INTENT_KOTLIN,
      tag: 'launch-intent-replay',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
