const MAX_CLICK_TRAVEL = 16;

/** A phone cancels a press once a swipe or drag starts. A browser still fires the mouse click. */
export function suppressClickAfterDrag(): void {
  let pointerDown: PointerEvent | undefined;
  window.addEventListener('pointerdown', (event) => (pointerDown = event), { capture: true });
  window.addEventListener(
    'click',
    (click) => {
      const isKeyboardClick = click.detail === 0;
      if (!pointerDown || isKeyboardClick) return;
      const travel = Math.hypot(
        click.clientX - pointerDown.clientX,
        click.clientY - pointerDown.clientY,
      );
      if (travel > MAX_CLICK_TRAVEL) click.stopPropagation();
    },
    { capture: true },
  );
}
