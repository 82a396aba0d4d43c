import type { ExpoConfig } from 'expo/config';
import releaseConfig from '../mobile/app.json' with { type: 'json' };

/** Every path in the release config starts with `./` and is relative to mobile/. */
function rebasePath(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, '../mobile/') : value;
}

const config: ExpoConfig = {
  ...JSON.parse(JSON.stringify(releaseConfig.expo), rebasePath),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../mobile/assets/icon.png' },
};

export default config;
