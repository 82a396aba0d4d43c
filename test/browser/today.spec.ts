import { expect } from '@playwright/test';
import {
  addTasks,
  disableToastTimeout,
  expectTaskTitles,
  getButton,
  getRow,
  getSheet,
  getTaskRing,
  openApp,
  openTab,
  THURSDAY_MORNING,
} from './support/app';
import { test } from './support/fixtures';
import { dragByTouch, getCenter, swipeLeft } from './support/gestures';

test.beforeEach(({ page }) => openApp(page, { time: THURSDAY_MORNING }));

test('an empty Today invites one task', async ({ page }) => {
  await expect(page.getByText('Nothing planned — add one thing.')).toBeVisible();
});

test('a typed task is still there after a restart', async ({ page }) => {
  await addTasks(page, 'Buy milk');
  await page.reload();
  await expectTaskTitles(page, ['Buy milk']);
});

test('the quick-add field keeps focus after the arrow button adds a task', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('Buy milk');
  await getButton(page, 'Add task').click();
  await expect(field).toBeFocused();
});

test('Enter that confirms Japanese input saves nothing', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.focus();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: 'ぎゅうにゅう',
    selectionStart: 6,
    selectionEnd: 6,
  });
  await session.send('Input.dispatchKeyEvent', {
    type: 'keyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '牛乳' });
  await expect(field).toHaveValue('牛乳');
  await expectTaskTitles(page, []);
});

test('a title over the limit gets a message and stays in the field', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Add a task' });
  await field.fill('a'.repeat(201));
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('A title can have up to 200 characters.');
  await expect(field).toHaveValue('a'.repeat(201));
});

test('a completed task moves into the collapsed Done group', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta');
  await getTaskRing(page, 'Alpha').click();
  await expectTaskTitles(page, ['Beta']);
  await getButton(page, 'Done').click();
  await expect(getTaskRing(page, 'Alpha')).toBeChecked();
});

test('acceptance 2: Undo returns a swiped task to its original position', async ({ page }) => {
  await disableToastTimeout(page);
  await addTasks(page, 'Alpha', 'Beta', 'Gamma');
  await swipeLeft(page, getRow(page, 'Beta'));
  await expectTaskTitles(page, ['Alpha', 'Gamma']);
  await getButton(page, 'Undo').click();
  await expectTaskTitles(page, ['Alpha', 'Beta', 'Gamma']);
});

test('several deletes share one Undo', async ({ page }) => {
  await disableToastTimeout(page);
  await addTasks(page, 'Alpha', 'Beta', 'Gamma');
  await swipeLeft(page, getRow(page, 'Gamma'));
  await swipeLeft(page, getRow(page, 'Alpha'));
  await expect(page.getByText('2 tasks deleted.')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectTaskTitles(page, ['Alpha', 'Beta', 'Gamma']);
});

test('a task whose Undo has expired can be restored from Recently deleted', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta');
  await swipeLeft(page, getRow(page, 'Alpha'));
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(getButton(page, 'Undo')).toBeHidden();

  await openTab(page, 'Lists');
  await getRow(page, 'Recently deleted').click();
  await getButton(page, 'Restore Alpha').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Today');
  await expectTaskTitles(page, ['Alpha', 'Beta']);
});

test('a swipe with the mouse does not also open Task detail', async ({ page }) => {
  await addTasks(page, 'Alpha');
  const { y } = await getCenter(getRow(page, 'Alpha'));
  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Task deleted.')).toBeVisible();
  await expect(getSheet(page)).toBeHidden();
});

test('dragging the handle reorders Today', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta', 'Gamma');
  await dragByTouch(
    page,
    await getCenter(getButton(page, 'Move Alpha')),
    await getCenter(getButton(page, 'Move Gamma')),
  );
  await expectTaskTitles(page, ['Beta', 'Gamma', 'Alpha']);
});

test('a drag to the edge scrolls a long list', async ({ page }) => {
  const titles = [...'ABCDEFGHIJKLMNOP'].map((letter) => `Task ${letter}`);
  await addTasks(page, ...titles);
  const from = await getCenter(getButton(page, 'Move Task P'));
  await dragByTouch(page, from, { x: from.x, y: 60 }, () =>
    expect(page.getByText('Good morning.')).toBeInViewport(),
  );
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName('Task P');
});

test('the handle menu reorders Today without a gesture', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta', 'Gamma');
  await getButton(page, 'Move Gamma').click();
  await getButton(page, 'Move to top').click();
  await expectTaskTitles(page, ['Gamma', 'Alpha', 'Beta']);
});

test('the morning card names the open count and the first task', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta');
  await expect(
    page.getByText('Two things are open today. A good place to begin is Alpha.'),
  ).toBeVisible();
});

test('a dismissed morning card returns at 05:00 on the next day', async ({ page }) => {
  await getButton(page, 'Dismiss greeting').click();
  await page.clock.fastForward('19:30:00');
  await expect(page.getByText('Friday, January 8')).toBeVisible();
  await expect(page.getByText('Good morning.')).toBeHidden();
  await page.clock.fastForward('31:00');
  await expect(page.getByText('Good morning.')).toBeVisible();
});

test('at midnight open tasks become "from earlier" and Done empties', async ({ page }) => {
  await addTasks(page, 'Alpha', 'Beta');
  await getTaskRing(page, 'Beta').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await page.clock.fastForward('15:01:00');
  await expect(getButton(page, 'Alpha, from earlier')).toBeVisible();
  await expect(getButton(page, 'Done')).toBeHidden();
});
