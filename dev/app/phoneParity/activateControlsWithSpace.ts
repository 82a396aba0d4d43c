const CONTROL_SELECTOR = '[role=checkbox], [role=switch], [role=radio], [role=tab]';

/** react-native-web activates every control with Enter, but only buttons with Space. */
export function activateControlsWithSpace(): void {
  window.addEventListener('keydown', (event) => {
    const { key, target, repeat } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR))
      return;
    event.preventDefault();
    if (!repeat) target.click();
  });
}
