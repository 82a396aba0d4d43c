import { LOOPBACK_HOST, PROJECT_ID } from '@dayfern/dev/addresses';
import { expect, test } from 'vitest';
import { ports } from '../support/testAddresses';

const NESTING_DEPTH = 50_000;

test.each([
  {
    input: 'deep nesting',
    dataJson: '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
    code: 'invalidRequest',
  },
  { input: 'an @type key', dataJson: '{"turns":{"@type":"unknown"}}', code: 'invalidRequest' },
  { input: 'no ID token', dataJson: '{}', code: 'unauthenticated' },
])('the emulated function refuses a request with $input as $code', async ({ dataJson, code }) => {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/companion-chat`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"data":${dataJson}}`,
    },
  );
  expect(await response.json()).toMatchObject({ error: { details: { code } } });
});
