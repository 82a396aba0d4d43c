import { expect, test } from 'vitest';
import { getSpeechEndpoint, getTextEndpoint, getVisionEndpoint } from './modelEndpoints';

test.each([
  ['text', getTextEndpoint],
  ['vision', getVisionEndpoint],
  ['speech', getSpeechEndpoint],
])('the %s endpoint has no default address', (_kind, getEndpoint) => {
  const settings = { MODEL_URL: '', MODEL_NAME: 'text-model', SPEECH_MODEL_NAME: 'speech-model' };
  expect(() => getEndpoint(settings)).toThrow('Setting MODEL_URL is missing');
});
