/** Runs in the page. `window.restoreStorage()` reverses it. */
export function breakStorageMethod(methodName) {
  const original = Storage.prototype[methodName];
  Storage.prototype[methodName] = function (key, value) {
    if (key.startsWith('dayfern/')) throw new Error(`${methodName} failed`);
    return original.call(this, key, value);
  };
  window.restoreStorage = () => {
    Storage.prototype[methodName] = original;
  };
}

export function replaceInStoredTasks(page, oldText, newText) {
  return page.evaluate(
    ([searchText, replacement]) => {
      for (const key of Object.keys(localStorage).filter((name) => name.includes('/tasks/'))) {
        localStorage.setItem(key, localStorage.getItem(key).replace(searchText, replacement));
      }
    },
    [oldText, newText],
  );
}
