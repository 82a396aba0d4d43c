import { useSheetStore } from '@dayfern/mobile/src/ui/sheet/sheetStore';

function canReceiveFocus(element: Element | null): element is HTMLElement {
  return element instanceof HTMLElement && element.tabIndex >= 0 && element.checkVisibility();
}

/**
 * Moves keyboard focus into the top sheet, and back to the control that opened it.
 * react-native-web does so only for a whole Modal, and all sheets share one.
 */
export function manageSheetFocus(): void {
  let openers: (Element | null)[] = [];

  function updateFocus(): void {
    const modal = document.querySelector('[aria-modal]');
    const scope = modal ?? document.body;
    [document.activeElement, ...openers, ...(modal?.querySelectorAll('button') ?? [])]
      .filter((element) => scope.contains(element))
      .find(canReceiveFocus)
      // Scrolling to a sheet that is still sliding in would displace the Modal's content.
      ?.focus({ preventScroll: true });
    if (!modal) openers = [];
  }

  useSheetStore.subscribe(({ entries }, { entries: previousEntries }) => {
    if (entries.length > previousEntries.length) openers.unshift(document.activeElement);
    requestAnimationFrame(updateFocus);
  });
  // The Modal's portal leaves the body a render after the last sheet.
  new MutationObserver(() => requestAnimationFrame(updateFocus)).observe(document.body, {
    childList: true,
  });
}
