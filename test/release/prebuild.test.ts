import { runExpo } from '@dayfern/dev/scripts/expo';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '@dayfern/dev/scripts/paths';
import { AndroidConfig, IOSConfig, XML } from '@expo/config-plugins';
import plist from '@expo/plist';
import { cp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import appConfig from '../../mobile/app.json';

// A copy, so that the test leaves a developer's own native projects alone.
const PROJECT_DIRECTORY = path.join(CACHE_DIRECTORY, 'prebuild');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'app-intents', 'assets', 'plugins'];
const TARGET_NAMES = ['Dayfern', 'ExpoWidgetsTarget', 'expo-sharing-extension'];

const removeProject = () => rm(PROJECT_DIRECTORY, { recursive: true, force: true });
const readText = (filePath) => readFile(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
const readPlist = async (filePath) => plist.parse(await readText(`ios/${filePath}`));
const readXml = async (filePath) =>
  XML.parseXMLAsync(await readText(`android/app/src/main/${filePath}`));

beforeAll(async () => {
  await removeProject();
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = path.join(ROOT_DIRECTORY, 'mobile', name);
    await cp(sourcePath, path.join(PROJECT_DIRECTORY, name), { recursive: true });
  }
  await runExpo(PROJECT_DIRECTORY, ['prebuild', '--no-install']);
});

afterAll(removeProject);

describe('iOS', () => {
  const listTargets = () =>
    IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(PROJECT_DIRECTORY)).map(
      ([, target]) => target,
    );

  test('the project has the app, widget and share targets', () => {
    const names = listTargets().map(({ name }) => IOSConfig.XcodeUtils.unquote(name));
    expect(names.sort()).toEqual(TARGET_NAMES);
  });

  test('only the app target compiles the App Intent', () => {
    const targets = listTargets().filter(({ fileSystemSynchronizedGroups = [] }) =>
      fileSystemSynchronizedGroups.some(({ comment }) => comment === './app-intents'),
    );
    expect(targets).toMatchObject([{ name: 'Dayfern' }]);
  });

  test.each(TARGET_NAMES)('the only entitlement of %s is the app group', async (name) => {
    expect(await readPlist(`${name}/${name}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [`group.${appConfig.expo.ios.bundleIdentifier}`],
    });
  });

  test('the app asks only for the microphone and photos, and has no background mode', async () => {
    const keys = Object.keys(await readPlist('Dayfern/Info.plist'));
    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    ['NSSupportsLiveActivities', true],
    ['RCTAsyncStorageExcludeFromBackup', false],
    ['CFBundleURLTypes', [{ CFBundleURLSchemes: expect.arrayContaining(['dayfern']) }]],
  ])('Info.plist sets %s', async (key, expectedValue) => {
    expect((await readPlist('Dayfern/Info.plist'))[key]).toEqual(expectedValue);
  });

  test('the share extension takes images and text under the name of the app', async () => {
    const info = await readPlist('expo-sharing-extension/Info.plist');
    expect(info.CFBundleDisplayName).toBe('Dayfern');
    expect(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsImageWithMaxCount: 10,
      NSExtensionActivationSupportsText: true,
    });
  });

  test('the widget has the Home Screen and Lock Screen families', async () => {
    expect(await readText('ios/ExpoWidgetsTarget/NextTask.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
    );
  });

  test('the privacy manifest declares no tracking', async () => {
    expect((await readPlist('Dayfern/PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(false);
  });
});

describe('Android', () => {
  const readMainActivity = async () =>
    AndroidConfig.Manifest.getMainActivityOrThrow(await readXml('AndroidManifest.xml'));
  const readResource = (reference) => readXml(`res/${reference.slice(1)}.xml`);

  test('the manifest requests only the permissions in use', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(permissions.map(({ $ }) => $['android:name'].split('.').at(-1))).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test.each([
    ['VIEW', [{ 'android:scheme': 'dayfern' }]],
    ['SEND', [{ 'android:mimeType': 'image/*' }, { 'android:mimeType': 'text/plain' }]],
    ['SEND_MULTIPLE', [{ 'android:mimeType': 'image/*' }]],
  ])('the activity has an intent filter for %s', async (actionName, expectedData) => {
    const filter = (await readMainActivity())['intent-filter'].find(
      ({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`,
    );
    expect(filter.data.map(({ $ }) => $)).toEqual(expectedData);
  });

  test('the launcher and Assistant shortcuts open Capture', async () => {
    const [metaData] = (await readMainActivity())['meta-data'];
    const { shortcuts } = await readResource(metaData.$['android:resource']);
    expect(shortcuts.shortcut[0].intent[0].$['android:data']).toBe(
      'dayfern://capture?source=shortcut',
    );
    expect(shortcuts.capability[0].intent[0]['url-template'][0].$['android:value']).toBe(
      'dayfern://capture?source=shortcut{&text}',
    );
  });

  test('the activity replaces a replayed launch intent before Expo modules read it', async () => {
    const { contents } = await AndroidConfig.Paths.getMainActivityAsync(PROJECT_DIRECTORY);
    expect(contents).toMatch(/LAUNCHED_FROM_HISTORY.+intent = .+super\.onCreate\(/s);
  });

  test('AsyncStorage may grow beyond its default size', async () => {
    expect(await readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });

  const databaseRule = { include: [{ $: { domain: 'database', path: '.' } }] };

  test.each([
    ['fullBackupContent', { 'full-backup-content': databaseRule }],
    [
      'dataExtractionRules',
      {
        'data-extraction-rules': {
          'cloud-backup': [databaseRule],
          'device-transfer': [databaseRule],
        },
      },
    ],
  ])('%s backs up only the database', async (attributeName, expectedRules) => {
    const { manifest } = await readXml('AndroidManifest.xml');
    const reference = manifest.application[0].$[`android:${attributeName}`];
    expect(await readResource(reference)).toEqual(expectedRules);
  });
});
