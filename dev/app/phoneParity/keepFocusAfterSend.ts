/**
 * On a phone, `submitBehavior="submit"` keeps a multiline field focused. react-native-web ignores
 * that prop and blurs the field in a timer, so this restores focus in the next timer.
 */
export function keepFocusAfterSend(): void {
  window.addEventListener(
    'keydown',
    ({ key, target }) => {
      if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement)) return;
      if (target.enterKeyHint === 'send') setTimeout(() => setTimeout(() => target.focus()));
    },
    { capture: true },
  );
}
