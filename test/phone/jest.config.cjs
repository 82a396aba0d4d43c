const path = require('node:path');

const ES_MODULE_PACKAGES = ['firebase', '@firebase', 'lucide-react-native', 'uuid'];

function createProject(platform, preset) {
  const { watchPlugins, transform, transformIgnorePatterns, ...presetOptions } = preset;
  const [ignoredPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;
  const babelOptions = {
    presets: ['babel-preset-expo'],
    // Metro implements import() itself, so the preset leaves it untransformed.
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };

  return {
    ...presetOptions,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: ['**/*.test.ts', `**/*.test.${platform}.ts`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest matches the wrong pattern in this package's `exports`.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.ts')],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions], ...transform },
    transformIgnorePatterns: [
      ignoredPackagesPattern.replace('|expo|', `|expo|${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', require('jest-expo/ios/jest-preset')),
    createProject('android', require('jest-expo/android/jest-preset')),
  ],
  maxWorkers: 2,
  // The first test of a run also waits for Babel to transform the app.
  testTimeout: 240_000,
};
