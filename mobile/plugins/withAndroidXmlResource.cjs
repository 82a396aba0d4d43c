const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

/** Writes the resource `@xml/<name>`. */
exports.withAndroidXmlResource = function withAndroidXmlResource(config, name, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${name}.xml`), xml);
      return modConfig;
    },
  ]);
};
