import { createJobContext, readAudioFixture } from '@dayfern/test/support/companion/requests';
import { afterEach, expect, test, vi } from 'vitest';
import { renderScreenshot } from '../eval/renderScreenshot';
import { getAssistantStatus } from './assistantStatus';
import { offlineAssistant } from './offlineAssistant';
import { describeMissingSpeechPrograms } from './recognizeSpeech';

const context = createJobContext();
const silence = { bytes: readAudioFixture('silence-2s.m4a'), fileName: 'recording.m4a' };

afterEach(() => vi.unstubAllEnvs());

test.each(['note', 'lightChat', 'darkChat'])(
  'reads every block of a %s screenshot',
  async (theme) => {
    const jpeg = await renderScreenshot(theme, [
      'Can you collect the parcel from\nthe post office tomorrow?',
      'call dentist, pay rent',
      'Of course',
    ]);
    expect(await offlineAssistant.extractFromImage(jpeg, context)).toMatchObject([
      { title: 'Collect the parcel from the post office', dueDate: '2027-01-08' },
      { title: 'Call dentist' },
      { title: 'Pay rent' },
    ]);
  },
);

test.skipIf(describeMissingSpeechPrograms())('silence gives an empty transcript', async () => {
  expect(await offlineAssistant.transcribeRecording(silence, context)).toBe('');
});

test('without the speech programs, the failure and the status name them', async () => {
  vi.stubEnv('PATH', '');
  const message = expect.stringContaining('PATH has no ffmpeg or pocketsphinx_continuous');
  await expect(offlineAssistant.transcribeRecording(silence, context)).rejects.toMatchObject({
    code: 'modelFailed',
    message,
  });
  expect(getAssistantStatus({}).speech).toEqual(message);
});
