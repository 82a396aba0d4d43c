import type { KeyValueStorage } from '@dayfern/core/ports/keyValueStorage';
import './inactiveTab.css';

const LOCK_NAME = 'dayfern-storage';
const INACTIVE_FLAG_KEY = 'dayfern-inactive-tab';

function showInactiveTabMessage(): void {
  const message = document.createElement('p');
  message.textContent = 'Dayfern is open in another tab.';
  const button = document.createElement('button');
  button.textContent = 'Use it here';
  button.addEventListener('click', () => location.reload());

  const container = document.createElement('main');
  container.className = 'inactive-tab';
  container.append(message, button);
  document.body.append(container);
}

/** Resolves once every other tab has unloaded the app. In an inactive tab it never resolves. */
function acquireStorageLock(): Promise<void> {
  return new Promise((resolve) => {
    if (sessionStorage.getItem(INACTIVE_FLAG_KEY)) {
      sessionStorage.removeItem(INACTIVE_FLAG_KEY);
      showInactiveTabMessage();
      return;
    }

    const channel = new BroadcastChannel(LOCK_NAME);
    channel.addEventListener('message', () => {
      sessionStorage.setItem(INACTIVE_FLAG_KEY, 'true');
      location.reload();
    });
    channel.postMessage('release');
    // The callback's promise never settles, so the lock is held until the page unloads.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => resolve()));
  });
}

/**
 * A phone runs one instance of the app, and the store relies on that. Browser tabs share their
 * storage, so only the tab that was opened last may use it.
 */
export function createExclusiveStorage(storage: KeyValueStorage): KeyValueStorage {
  const lock = acquireStorageLock();
  return {
    getItem: (key) => lock.then(() => storage.getItem(key)),
    multiGet: (keys) => lock.then(() => storage.multiGet(keys)),
    getAllKeys: () => lock.then(() => storage.getAllKeys()),
    setItem: (key, value) => lock.then(() => storage.setItem(key, value)),
    multiRemove: (keys) => lock.then(() => storage.multiRemove(keys)),
  };
}
