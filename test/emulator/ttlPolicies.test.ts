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

    const [document] = (await services.firestore.collection(collectionName).limit(1).get()).docs;

    expect(document.get(policy.fieldPath).toDate()).toBeInstanceOf(Date);
  },
);
