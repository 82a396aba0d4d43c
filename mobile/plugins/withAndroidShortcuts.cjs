const { AndroidConfig, withAndroidManifest, withStringsXml } = require('expo/config-plugins');
const { withAndroidXmlResource } = require('./withAndroidXmlResource.cjs');

const LABEL_RESOURCE = { $: { name: 'shortcut_add_task' }, _: 'Add task' };
const META_DATA_NAME = 'android.app.shortcuts';

/** Both shortcuts open a capture link. Assistant requires an intent without parameters as a fallback. */
function buildShortcutsXml({ scheme, android }) {
  const captureLink = `${scheme}://capture?source=shortcut`;
  return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="add_task"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/${LABEL_RESOURCE.$.name}">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="${captureLink}"
      android:targetPackage="${android.package}"
      android:targetClass="${android.package}.MainActivity" />
  </shortcut>
  <capability android:name="actions.intent.CREATE_THING">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${captureLink}{&amp;text}" />
      <parameter android:name="thing.name" android:key="text" android:required="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${captureLink}" />
    </intent>
  </capability>
</shortcuts>
`;
}

function addLabel(config) {
  config.modResults = AndroidConfig.Strings.setStringItem([LABEL_RESOURCE], config.modResults);
  return config;
}

function addMetaData(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  activity['meta-data'] = [
    ...(activity['meta-data'] ?? []).filter((item) => item.$['android:name'] !== META_DATA_NAME),
    { $: { 'android:name': META_DATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

/** Adds "Add task" to the launcher icon's menu and to Google Assistant. */
module.exports = function withAndroidShortcuts(config) {
  config = withAndroidXmlResource(config, 'shortcuts', buildShortcutsXml(config));
  config = withStringsXml(config, addLabel);
  return withAndroidManifest(config, addMetaData);
};
