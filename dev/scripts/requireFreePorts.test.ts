import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { LOOPBACK_HOST } from '../addresses';
import { requireFreePorts } from './requireFreePorts';

let server, port;

beforeEach(async () => {
  server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  port = server.address().port;
});
afterEach(() => void server.close());

test('a port in use is named with its service', async () => {
  await expect(requireFreePorts({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use`);
});

test('a free port is released after the check', async () => {
  await once(server.close(), 'close');
  await requireFreePorts({ auth: port });
  await expect(requireFreePorts({ auth: port })).resolves.toBeUndefined();
});
