import { readAudioFixture } from '@dayfern/test/support/companion/requests';
import { expect, test } from 'vitest';
import { inspectRecording } from './inspectRecording';

const recordingBytes = readAudioFixture('silence-70s.m4a');

test('reads the duration of an m4a recording', async () => {
  expect(await inspectRecording(recordingBytes)).toEqual({
    fileName: 'recording.m4a',
    mimeType: 'audio/mp4',
    durationSeconds: expect.closeTo(70, 0),
  });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('This file contains no audio.')],
  ['zeros', Buffer.alloc(100_000)],
  ['a recording that was never finalized', recordingBytes.subarray(0, 500)],
])('%s is not a recording', async (_input, bytes) => {
  expect(await inspectRecording(bytes)).toBeNull();
});
