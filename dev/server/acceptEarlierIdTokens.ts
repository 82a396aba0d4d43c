import { LOOPBACK_HOST, PROJECT_ID } from '../addresses';

async function callAuthEmulator(port: number, method: string, body: object): Promise<Response> {
  const url = `http://${LOOPBACK_HOST}:${port}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:${method}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}`);
  return response;
}

/**
 * An import sets each user's `validSince` to the current time. That revokes the ID tokens of the
 * previous run, and would sign every device out.
 */
export async function acceptEarlierIdTokens(authPort: number): Promise<void> {
  const response = await callAuthEmulator(authPort, 'query', {});
  const { userInfo = [] } = (await response.json()) as { userInfo?: { localId: string }[] };
  for (const { localId } of userInfo)
    await callAuthEmulator(authPort, 'update', { localId, validSince: '0' });
}
