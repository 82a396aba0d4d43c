import { appendUserMessage } from '@dayfern/mobile/src/store/chat/chatActions';
import { chatStrings } from '@dayfern/mobile/src/strings/chat';
import { afterEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, ScrollView } from 'react-native';
import { advanceTime, getRuntime, launchApp, pressControl } from './support/releaseApp';

const DEFAULT_WINDOW = Dimensions.get('window');
const LARGE_TEXT_WINDOW = { ...DEFAULT_WINDOW, width: 390, height: 844, fontScale: 2 };
const { scrollToEnd } = ScrollView.prototype;

async function openChat(...messageTexts) {
  await launchApp();
  await pressControl('tab', 'Lisa');
  await act(async () => messageTexts.forEach((text) => appendUserMessage(getRuntime(), text)));
  await advanceTime();
}

function getThread() {
  return screen.getByLabelText(chatStrings.thread);
}

async function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
  await advanceTime();
}

afterEach(() =>
  act(async () => {
    DeviceEventEmitter.emit('keyboardDidHide');
    Dimensions.set({ window: DEFAULT_WINDOW });
  }),
);

test('the thread scrolls to its end again in the frame after its content grows', async () => {
  await openChat('Hello');
  fireEvent(getThread(), 'contentSizeChange', 390, 2000);
  scrollToEnd.mockClear();
  await advanceTime();
  expect(scrollToEnd).toHaveBeenCalled();
});

test('the thread scrolls to its end once the keyboard has opened', async () => {
  await openChat('Hello');
  scrollToEnd.mockClear();
  await showKeyboard();
  expect(scrollToEnd).toHaveBeenCalled();
});

test('the keyboard does not move a thread that the user has scrolled up', async () => {
  await openChat('Hello');
  for (const y of [1400, 700]) {
    fireEvent.scroll(getThread(), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 600 },
      },
    });
  }
  scrollToEnd.mockClear();
  await showKeyboard();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test.each([
  ['an empty chat', []],
  ['a chat with messages', ['Hello']],
])('%s offers the starters at 200%% text size', async (_name, messageTexts) => {
  Dimensions.set({ window: LARGE_TEXT_WINDOW });
  await openChat(...messageTexts);
  expect(screen.getByRole('button', { name: 'Plan my day' })).toBeEnabled();
});
