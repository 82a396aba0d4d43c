import type { Device } from '@dayfern/core/ports/device';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

export function createDevice(): Device {
  // Read once: every task row formats dates, and each read is a native call.
  const locale = getLocales()[0].languageTag;
  const uses24HourClock = getCalendars()[0].uses24hourClock;

  return {
    getNow: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getLocale: () => locale,
    getUses24HourClock: () => uses24HourClock,
    createUuid: randomUUID,
    subscribeToResume(listener) {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
      });
      return () => subscription.remove();
    },
    playLightHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    openSystemSettings: () => void Linking.openSettings(),
  };
}
