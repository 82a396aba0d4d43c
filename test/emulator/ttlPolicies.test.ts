import { expect, test } from 'vitest';
import { fieldOverrides } from '../../firestore.indexes.json';
import { createAccountServer } from '../support/accountServer';
import { createUniqueEmail } from '../support/mailbox';

test.each(['emailCodes', 'rateLimits'])(
  'the TTL policy of %s names a timestamp field of its documents',
  async (collectionName) => {
    const { createCaller, services } = createAccountServer();
    const policy = fieldOverrides.find(
      ({ collectionGroup, ttl }) => ttl && collectionGroup === collectionName,
    );
    await createCaller().requestCode(createUniqueEmail());

    // A range filter matches only values of its own type.
    const snapshot = await services.firestore
      .collection(collectionName)
      .where(policy.fieldPath, '>', new Date(0))
      .limit(1)
      .get();

    expect(snapshot.size).toBe(1);
  },
);
