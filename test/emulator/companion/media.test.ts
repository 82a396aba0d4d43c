import { MAX_MEDIA_BYTES } from '@dayfern/core/ports/companion';
import { renderScreenshot } from '@dayfern/dev/eval/renderScreenshot';
import { expect, test } from 'vitest';
import {
  createCompanionUser,
  createTestServices,
  PLUS_ACCOUNT,
} from '../../support/companion/companionUser';
import { JPEG_MARKERS, readAudioFixture } from '../../support/companion/requests';
import { getOutcome } from '../../support/getOutcome';

const oversizeBytes = Buffer.alloc(MAX_MEDIA_BYTES + 1);
const chatterJpeg = await renderScreenshot('lightChat', ['What a lovely evening']);

test.each([
  { plan: 'free', seconds: 62, expectedOutcome: 'granted' },
  { plan: 'free', seconds: 70, expectedOutcome: 'recordingTooLong' },
  { plan: 'Plus', seconds: 70, expectedOutcome: 'granted' },
  { plan: 'Plus', seconds: 310, expectedOutcome: 'recordingTooLong' },
])(
  'a $seconds s recording on $plan is $expectedOutcome',
  async ({ plan, seconds, expectedOutcome }) => {
    const user = await createCompanionUser({ account: plan === 'Plus' ? PLUS_ACCOUNT : {} });
    const audioBase64 = readAudioFixture(`silence-${seconds}s.m4a`).toString('base64');
    expect(await getOutcome(user.callFunction('transcribeVoice', { audioBase64 }))).toBe(
      expectedOutcome,
    );
  },
);

test.each([
  { input: 'silence', code: 'noSpeechFound', transcript: '\n' },
  { input: 'a sound tag', code: 'noSpeechFound', transcript: ' [BLANK_AUDIO] ' },
  { input: 'chatter', code: 'noTasksFound', transcript: 'it is a lovely day' },
  { input: 'a corrupt file', code: 'unreadableMedia', bytes: Buffer.from('not audio') },
  { input: 'an oversize file', code: 'requestTooLarge', bytes: oversizeBytes },
  { input: 'a long file', code: 'recordingTooLong', bytes: readAudioFixture('silence-70s.m4a') },
])('a recording with $input is refused as $code and costs no use', async (testCase) => {
  const { code, transcript, bytes = readAudioFixture('silence-2s.m4a') } = testCase;
  const services = createTestServices({
    assistant: { transcribeRecording: async () => transcript },
  });
  const user = await createCompanionUser({ services });

  const response = user.callFunction('transcribeVoice', { audioBase64: bytes.toString('base64') });

  expect(await getOutcome(response)).toBe(code);
  expect(await user.readUsage()).toMatchObject({ voiceCount: 0 });
});

test.each([
  { input: 'no tasks', code: 'noTasksFound', bytes: chatterJpeg },
  { input: 'another format', code: 'unreadableMedia', bytes: Buffer.from('GIF89a') },
  { input: 'a missing end', code: 'unreadableMedia', bytes: chatterJpeg.subarray(0, -100) },
  { input: 'corrupt content', code: 'unreadableMedia', bytes: JPEG_MARKERS },
  { input: 'too many bytes', code: 'requestTooLarge', bytes: oversizeBytes },
])('an image with $input is refused as $code and costs no use', async ({ code, bytes }) => {
  const user = await createCompanionUser({ account: PLUS_ACCOUNT });
  const response = user.callFunction('extractFromImage', { jpegBase64: bytes.toString('base64') });
  expect(await getOutcome(response)).toBe(code);
  expect(await user.readUsage()).toMatchObject({ imageCount: 0 });
});
