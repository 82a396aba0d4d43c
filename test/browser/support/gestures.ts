const MOVE_STEP_COUNT = 12;

export async function getCenter(locator) {
  // A trial click waits until the element is stable and no sheet covers it.
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags with real touch events. `beforeRelease` runs while the finger rests at `to`. */
export async function dragByTouch(page, from, to, beforeRelease) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    const point = {
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeLeft(page, locator) {
  const { y } = await getCenter(locator);
  await dragByTouch(page, { x: 300, y }, { x: 60, y });
}
