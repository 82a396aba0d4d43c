import type { Links } from '@dayfern/core/ports/systemServices';
import { Linking } from 'react-native';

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
      void Linking.getInitialURL().then(deliverUrl);
      return () => {
        activeListener = undefined;
      };
    },
  };
}
