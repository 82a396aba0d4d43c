import type { Links } from '@dayfern/core/ports/systemServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

const HANDLED_LAUNCH_URL_KEY = 'handledLaunchUrl';

/** Call before a reload, after which React Native reports the same launch URL again. */
export async function markLaunchUrlHandled(): Promise<void> {
  const url = await Linking.getInitialURL();
  if (url !== null) await AsyncStorage.setItem(HANDLED_LAUNCH_URL_KEY, url);
}

async function readNewLaunchUrl(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  if (url === null || url !== (await AsyncStorage.getItem(HANDLED_LAUNCH_URL_KEY))) return url;
  await AsyncStorage.removeItem(HANDLED_LAUNCH_URL_KEY);
  return null;
}

/** Listens from start-up and buffers, because the app subscribes only after its first paint. */
export function createLinks(): Links {
  const bufferedUrls: string[] = [];
  let activeListener: ((url: string) => void) | undefined;

  function deliverUrl(url: string | null): void {
    if (url === null) return;
    if (activeListener) activeListener(url);
    else bufferedUrls.push(url);
  }

  Linking.addEventListener('url', ({ url }) => deliverUrl(url));

  return {
    subscribe(listener) {
      activeListener = listener;
      bufferedUrls.splice(0).forEach(deliverUrl);
      // Read per subscription: Android can launch a new activity in a process that kept running.
      readNewLaunchUrl().then(deliverUrl, (error: unknown) =>
        console.warn('Failed to read the launch URL', error),
      );
      return () => {
        activeListener = undefined;
      };
    },
  };
}
