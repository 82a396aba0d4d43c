const { withFinalizedMod } = require('expo/config-plugins');
const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const INFO_PLIST_PATH = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_PATTERN = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** expo-sharing has no option for the name in the share sheet, and uses its target's name. */
module.exports = function withShareExtensionName(config) {
  return withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const plistPath = path.join(modConfig.modRequest.platformProjectRoot, INFO_PLIST_PATH);
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replace(DISPLAY_NAME_PATTERN, modConfig.name));
      return modConfig;
    },
  ]);
};
