import { INITIAL_SEQUENCES, SyncError } from '@dayfern/core/ports/syncRemote';
import { TEST_NOW } from './testRuntime';

/**
 * A SyncRemote for one device. `readCount` and `writeCount` count documents as Firestore bills
 * them. `waitForNetwork` is awaited before each request and each reply, so a test can delay or fail
 * either by replacing it.
 */
function createMemorySyncRemote(server) {
  const listeners = new Set();
  let isOnline = true;

  function findAccessError(uid) {
    if (!isOnline) return new SyncError('offline', 'The device is offline');
    return server.refusedUids.has(uid) ? new SyncError('refused', 'No access to the uid') : null;
  }

  async function sendRequest(uid, handleRequest) {
    await remote.waitForNetwork();
    if (findAccessError(uid)) throw findAccessError(uid);
    const reply = structuredClone(handleRequest(server.getAccount(uid)));
    await remote.waitForNetwork();
    if (!isOnline) throw findAccessError(uid);
    return reply;
  }

  function readDocuments(uid, selectDocuments) {
    return sendRequest(uid, (account) => {
      const documents = selectDocuments(account);
      remote.readCount += Math.max(1, documents.length);
      return documents;
    });
  }

  /** Returns false if the counter has moved since the transaction read it. */
  function commitWrite(account, readSequences, { name, documents, lastSeq }) {
    if (JSON.stringify(account.counter.sequences) !== JSON.stringify(readSequences)) return false;
    if (documents.length === 0) return true;

    const collection = account.collections[name];
    const isRejected = (document) =>
      server.rejectedIds.has(document.id) ||
      document.version < collection.get(document.id)?.version;
    if (documents.some(isRejected)) throw new SyncError('writeRejected', 'Document is rejected');

    for (const document of documents) {
      collection.set(document.id, structuredClone(document));
      account.idsBySeq[name].set(document.seq, document.id);
    }
    // No two commits have the same server time, even while `server.now` stands still.
    const pushedAt = Math.max(server.now, (account.counter.pushedAt ?? 0) + 1);
    account.counter = { sequences: { ...readSequences, [name]: lastSeq }, pushedAt };
    remote.writeCount += documents.length + 1;
    account.listeners.forEach(queueMicrotask);
    return true;
  }

  const remote = {
    readCount: 0,
    writeCount: 0,
    waitForNetwork: async () => {},
    setOnline(nextIsOnline) {
      if (isOnline === nextIsOnline) return;
      isOnline = nextIsOnline;
      listeners.forEach(queueMicrotask);
    },
    subscribeToCounter(uid, onCounter, onError) {
      const account = server.getAccount(uid);

      function unsubscribe() {
        listeners.delete(notifyListener);
        account.listeners.delete(notifyListener);
      }

      function notifyListener() {
        if (!listeners.has(notifyListener)) return;
        const error = findAccessError(uid);
        if (error?.code === 'refused') unsubscribe();
        if (error) return onError(error);
        remote.readCount += 1;
        onCounter(account.counter);
      }

      listeners.add(notifyListener);
      account.listeners.add(notifyListener);
      queueMicrotask(notifyListener);
      return unsubscribe;
    },
    readPage: (uid, name, { afterSeq, lastSeq, pageSize }) =>
      readDocuments(uid, (account) => {
        const page = [];
        for (let seq = afterSeq + 1; seq <= lastSeq && page.length < pageSize; seq += 1) {
          const document = account.collections[name].get(account.idsBySeq[name].get(seq));
          if (document?.seq === seq) page.push(document);
        }
        return page;
      }),
    async runTransaction(uid, update) {
      const [{ sequences }] = await readDocuments(uid, (account) => [account.counter]);
      let write = { documents: [] };
      const result = await update({
        sequences,
        readDocuments: (name, ids) =>
          readDocuments(uid, (account) => ids.map((id) => account.collections[name].get(id))),
        writeDocuments(name, documents, lastSeq) {
          write = { name, documents, lastSeq };
        },
      });
      const isCommitted = await sendRequest(uid, (account) =>
        commitWrite(account, sequences, write),
      );
      return isCommitted ? result : remote.runTransaction(uid, update);
    },
  };
  return remote;
}

function createCollectionMaps() {
  return Object.fromEntries(Object.keys(INITIAL_SEQUENCES).map((name) => [name, new Map()]));
}

/** An in-memory stand-in for Firestore. Call `createRemote()` once for each device. */
export function createMemorySyncServer() {
  const accounts = new Map();
  const server = {
    now: TEST_NOW,
    refusedUids: new Set(),
    /** A commit that writes one of these document ids is rejected. */
    rejectedIds: new Set(),
    createRemote: () => createMemorySyncRemote(server),
    getAccount(uid) {
      if (!accounts.has(uid)) {
        accounts.set(uid, {
          counter: { sequences: INITIAL_SEQUENCES, pushedAt: null },
          collections: createCollectionMaps(),
          idsBySeq: createCollectionMaps(),
          listeners: new Set(),
        });
      }
      return accounts.get(uid);
    },
  };
  return server;
}
