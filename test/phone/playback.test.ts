import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { nativeAudio } from './support/nativeMedia';
import { getRuntime, launchApp, pressButton } from './support/releaseApp';

let player;

beforeEach(async () => {
  await launchApp();
  const backend = { checkConnection: async () => false };
  jest.spyOn(getRuntime().services, 'loadServer').mockResolvedValue({ backend });
  for (const name of ['Capture', 'Record', 'Stop recording', 'Play']) await pressButton(name);
  [player] = nativeAudio.players;
});

test('a waiting recording plays even when the phone is silenced', () => {
  expect(player.currentStatus.playing).toBe(true);
  expect(nativeAudio.setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
});

test('the player rewinds and waits at the end', async () => {
  await act(async () => player.finishPlayback());
  expect(screen.getByText('0:00 of 0:12')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('playback pauses when another sheet covers the player', async () => {
  await pressButton('Type it myself');
  expect(player.currentStatus.playing).toBe(false);
});

test('closing the sheet releases the player', async () => {
  await pressButton('Later');
  expect(nativeAudio.players).toEqual([]);
});
