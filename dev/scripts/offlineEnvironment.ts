/** Turns off every request that Expo, the Firebase CLI and Google's libraries make by default. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_CHROMIUM_FEATURES = [
  // These send requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Playwright expects these to be off.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These start a renderer for each browser context, which costs as much CPU time as a short test.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const OFFLINE_CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];
