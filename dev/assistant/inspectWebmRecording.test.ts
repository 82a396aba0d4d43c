import { readAudioFixture } from '@dayfern/test/support/companion/requests';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inspectWebmRecording } from './inspectWebmRecording';

const recordingBytes = readAudioFixture('chromium-silence-4s.webm');

test('reads the duration of a Chromium recording, which has no duration header', () => {
  expect(inspectWebmRecording(recordingBytes).durationSeconds).toBeCloseTo(4, 0);
});

test('another format is not a WebM recording', () => {
  expect(inspectWebmRecording(readAudioFixture('silence-2s.m4a'))).toBeNull();
});

test('a corrupt recording never throws', () => {
  fc.assert(
    fc.property(fc.nat(recordingBytes.length), fc.uint8Array(), (prefixLength, suffix) => {
      const bytes = Buffer.concat([recordingBytes.subarray(0, prefixLength), suffix]);
      expect(() => inspectWebmRecording(bytes)).not.toThrow();
    }),
    { seed: 20270107, numRuns: 500 },
  );
});
