import { LOOPBACK_HOST, PROJECT_ID } from '@dayfern/dev/addresses';
import { expect, test } from 'vitest';
import { ports } from '../support/testAddresses';

test('ping answers a caller that is not signed in', async () => {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/ping`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ data: null }),
    },
  );
  expect(await response.json()).toEqual({ result: null });
});
