import type { ExpoConfig } from 'expo/config';
import releaseConfig from '../mobile/app.json' with { type: 'json' };

const config: ExpoConfig = {
  ...(releaseConfig.expo as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
};

export default config;
