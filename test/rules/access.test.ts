import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  adminFirestore,
  connectAsBoundUser,
  connectAsGuest,
  connectSignedOut,
  createAccountDocument,
} from '../support/firestoreClients';
import { createCounter, createDocument, getVerdict } from './sampleDocuments';

const SERVER_COLLECTIONS = [
  'emailCodes',
  'emailOwners',
  'purchases',
  'rateLimits',
  'deletedAccounts',
];

/** Each connects a client that then addresses the documents of `uid`. */
const CALLERS = {
  'the owner': connectAsBoundUser,
  'another user': async () => connectAsBoundUser(await createAccountDocument()),
  'a guest with the same uid': connectAsGuest,
  'a signed-out client': connectSignedOut,
  'a revoked session of the owner': async (uid) => {
    await adminFirestore.doc(`users/${uid}`).update({ sessionIds: ['other'] });
    return connectAsBoundUser(uid);
  },
  'a deleted user': async (uid) => {
    await adminFirestore.doc(`users/${uid}`).delete();
    return connectAsBoundUser(uid);
  },
};

/** Tries each operation on a document that does not exist yet. `storedData` is what it updates. */
async function listAllowedOperations(firestore, path, data, storedData = data) {
  const reference = firestore.doc(path);
  const create = await getVerdict(reference.set(data));
  await adminFirestore.doc(path).set(storedData);
  const verdicts = {
    create,
    get: await getVerdict(reference.get({ source: 'server' })),
    list: await getVerdict(reference.parent.get({ source: 'server' })),
    update: await getVerdict(reference.set(data)),
    delete: await getVerdict(reference.delete()),
  };
  return Object.keys(verdicts).filter((operation) => verdicts[operation] === 'allowed');
}

describe.each(Object.keys(CALLERS))('%s', (caller) => {
  const isOwner = caller === 'the owner';
  let uid;
  let firestore;

  beforeAll(async () => {
    uid = await createAccountDocument();
    firestore = await CALLERS[caller](uid);
  });

  test.each(COLLECTION_NAMES)('has the expected access to %s', async (name) => {
    const storedData = createDocument(name, { seq: 1 });
    const path = `users/${uid}/${name}/${storedData.id}`;

    expect(
      await listAllowedOperations(firestore, path, { ...storedData, seq: 2 }, storedData),
    ).toEqual(isOwner ? ['create', 'get', 'list', 'update'] : []);
  });

  test('has the expected access to the counter', async () => {
    const storedData = { ...createCounter(1), pushedAt: new Date() };
    const path = `users/${uid}/sync/counter`;

    expect(await listAllowedOperations(firestore, path, createCounter(2), storedData)).toEqual(
      isOwner ? ['create', 'get', 'update'] : [],
    );
  });

  test('has no access to another subcollection of the account', async () => {
    const path = `users/${uid}/other/document`;
    expect(await listAllowedOperations(firestore, path, { uid })).toEqual([]);
  });

  test.each(SERVER_COLLECTIONS)('has no access to %s', async (name) => {
    expect(await listAllowedOperations(firestore, `${name}/${uid}`, { uid })).toEqual([]);
  });

  test.each([
    { plusActive: true },
    { plusExpiresAt: Number.MAX_SAFE_INTEGER },
    { aiUsage: { chatCount: 0 } },
    { email: 'someone@example.com' },
    { sessionIds: ['other'] },
  ])('cannot write %j to the account document', async (fields) => {
    const request = firestore.doc(`users/${uid}`).set(fields, { merge: true });
    expect(await getVerdict(request)).toBe('denied');
  });

  test('cannot read or delete the account document', async () => {
    const reference = firestore.doc(`users/${uid}`);
    expect(await getVerdict(reference.get({ source: 'server' }))).toBe('denied');
    expect(await getVerdict(reference.delete())).toBe('denied');
  });

  test('has no access to other account documents', async () => {
    const path = `users/${randomUUID()}`;
    expect(await listAllowedOperations(firestore, path, { plusActive: true })).toEqual([]);
  });

  test('cannot query tasks across accounts', async () => {
    const request = firestore.collectionGroup('tasks').get({ source: 'server' });
    expect(await getVerdict(request)).toBe('denied');
  });
});
