import { expect, test } from 'vitest';
import { createSerialRunner } from './serialRunner';

test('an operation starts after the previous one has settled', async () => {
  const runner = createSerialRunner();
  const events = [];
  async function logOperation(name) {
    events.push(`start ${name}`);
    await Promise.resolve();
    events.push(`end ${name}`);
  }
  await Promise.all([runner.run(() => logOperation('A')), runner.run(() => logOperation('B'))]);
  expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
});

test('a rejection reaches only its own caller', async () => {
  const runner = createSerialRunner();
  const results = await Promise.allSettled([
    runner.run(() => Promise.reject(new Error('Failed'))),
    runner.run(() => Promise.resolve()),
  ]);
  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
