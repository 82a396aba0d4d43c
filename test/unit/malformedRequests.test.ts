import { accountHandlers } from '@dayfern/functions/src/account/accountHandlers';
import { runHandler } from '@dayfern/functions/src/callable/runHandler';
import { companionHandlers } from '@dayfern/functions/src/companion/companionHandlers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCompanionRequest, createSharedTask } from '../support/companion/requests';

const PROPERTY_OPTIONS = { seed: 20270107 };
const NESTING_DEPTH = 50_000;
const CALLER = { uid: 'user', sessionId: 'user' };

const handlers = [...companionHandlers, ...accountHandlers];

/** The services are empty, so a request that passes validation fails with a TypeError instead. */
async function expectRefusal(handler, call, code) {
  const incomingCall = { caller: CALLER, ipAddress: 'address', data: {}, byteCount: 0, ...call };
  await expect(runHandler(handler, {}, incomingCall)).rejects.toMatchObject({
    name: 'CallError',
    code,
  });
}

function createNestedValue(wrapValue) {
  return Array.from({ length: NESTING_DEPTH }).reduce(wrapValue, null);
}

const nestedValues = [
  createNestedValue((value) => [value]),
  createNestedValue((value) => ({ value })),
];

describe.each(handlers.map((handler) => [handler.callable.name, handler]))(
  '%s',
  (_name, handler) => {
    const fieldNames = Object.keys(handler.callable.requestSchema.entries ?? {});

    /** Has the request's own keys, so that validation reaches `value`. */
    function fillFields(value) {
      const keys = fieldNames.length > 0 ? fieldNames : ['unknownField'];
      return Object.fromEntries(keys.map((key) => [key, value]));
    }

    test('refuses a caller that is not signed in', () =>
      expectRefusal(handler, { caller: undefined }, 'unauthenticated'));

    test('refuses data that is not a request object', () => {
      const dataArbitrary = fc.oneof(
        fc.string(),
        fc.double(),
        fc.boolean(),
        fc.array(fc.jsonValue(), { minLength: 1 }),
        fc.dictionary(fc.uuid(), fc.jsonValue(), { minKeys: 1 }),
      );
      return fc.assert(
        fc.asyncProperty(dataArbitrary, (data) =>
          expectRefusal(handler, { data }, 'invalidRequest'),
        ),
        PROPERTY_OPTIONS,
      );
    });

    test('refuses fields of the wrong type', () =>
      fc.assert(
        fc.asyncProperty(
          fc.oneof(fc.double(), fc.dictionary(fc.string(), fc.jsonValue())),
          (value) => expectRefusal(handler, { data: fillFields(value) }, 'invalidRequest'),
        ),
        PROPERTY_OPTIONS,
      ));

    test('refuses deeply nested data', async () => {
      for (const data of [...nestedValues, ...nestedValues.map(fillFields)]) {
        await expectRefusal(handler, { data }, 'invalidRequest');
      }
    });

    test('refuses an oversize request', () =>
      expectRefusal(
        handler,
        { byteCount: handler.callable.maxRequestBytes + 1 },
        'requestTooLarge',
      ));
  },
);

test.each([
  ['an email', { context: { email: 'rowan@example.com' } }],
  ['a priority', { tasks: [createSharedTask('1', 'Pay rent', { priority: 'high' })] }],
  ['a day that does not exist', { context: { localDateTime: '2027-02-30T09:00' } }],
  ['a title over its limit', { tasks: [createSharedTask('1', 'x'.repeat(201))] }],
  ['too many tasks', { tasks: Array(61).fill(createSharedTask('1', 'Pay rent')) }],
  ['no turn', { turns: [] }],
])('an otherwise valid chat request with %s is refused', (_fault, fields) => {
  const handler = handlers.find(({ callable }) => callable.name === 'chat');
  return expectRefusal(handler, { data: createCompanionRequest('chat', fields) }, 'invalidRequest');
});
