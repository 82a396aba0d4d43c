const { getDefaultConfig } = require('expo/metro-config');

/** With inline requires a module is evaluated on first use instead of at start-up. */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
