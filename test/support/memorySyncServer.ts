import type { CollectionName } from '@dayfern/core/domain/collections';
import {
  INITIAL_SEQUENCES,
  SyncError,
  type Sequences,
  type SyncCounter,
  type SyncDocument,
  type SyncRemote,
} from '@dayfern/core/ports/syncRemote';
import { TEST_NOW } from './testRuntime';

type CollectionMaps<Key, Value> = Record<CollectionName, Map<Key, Value>>;

type Account = {
  counter: SyncCounter;
  collections: CollectionMaps<string, SyncDocument>;
  idsBySeq: CollectionMaps<number, string>;
  listeners: Set<() => void>;
};

type Write = { name: CollectionName; documents: readonly SyncDocument[]; lastSeq: number };

interface MemorySyncRemote extends SyncRemote {
  readCount: number;
  writeCount: number;
  waitForNetwork(): Promise<unknown>;
  setOnline(isOnline: boolean): void;
}

interface MemorySyncServer {
  now: number;
  refusedUids: Set<string>;
  /** A commit that writes one of these document ids is rejected. */
  rejectedIds: Set<string>;
  createRemote(): MemorySyncRemote;
  getAccount(uid: string): Account;
}

function getVersion(document: SyncDocument | undefined): number {
  return document && 'version' in document ? Number(document.version) : 0;
}

/**
 * A SyncRemote for one device. `readCount` and `writeCount` count documents as Firestore bills
 * them. `waitForNetwork` is awaited before each request and each reply, so a test can delay or fail
 * either by replacing it.
 */
function createMemorySyncRemote(server: MemorySyncServer): MemorySyncRemote {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function findAccessError(uid: string): SyncError | null {
    if (!isOnline) return new SyncError('offline', 'The device is offline');
    return server.refusedUids.has(uid) ? new SyncError('refused', 'No access to the uid') : null;
  }

  async function sendRequest<Reply>(
    uid: string,
    handleRequest: (account: Account) => Reply,
  ): Promise<Reply> {
    await remote.waitForNetwork();
    if (findAccessError(uid)) throw findAccessError(uid);
    const reply = structuredClone(handleRequest(server.getAccount(uid)));
    await remote.waitForNetwork();
    if (!isOnline) throw findAccessError(uid);
    return reply;
  }

  function readDocuments<Item>(
    uid: string,
    selectDocuments: (account: Account) => Item[],
  ): Promise<Item[]> {
    return sendRequest(uid, (account) => {
      const documents = selectDocuments(account);
      remote.readCount += Math.max(1, documents.length);
      return documents;
    });
  }

  /** Returns false if the counter has moved since the transaction read it. */
  function commitWrite(account: Account, readSequences: Sequences, write?: Write): boolean {
    if (JSON.stringify(account.counter.sequences) !== JSON.stringify(readSequences)) return false;
    if (!write) return true;

    const { name, documents, lastSeq } = write;
    const collection = account.collections[name];
    const isRejected = (document: SyncDocument): boolean =>
      server.rejectedIds.has(document.id) ||
      getVersion(document) < getVersion(collection.get(document.id));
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

  const remote: MemorySyncRemote = {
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

      function unsubscribe(): void {
        listeners.delete(notifyListener);
        account.listeners.delete(notifyListener);
      }

      function notifyListener(): void {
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
        const page: SyncDocument[] = [];
        for (let seq = afterSeq + 1; seq <= lastSeq && page.length < pageSize; seq += 1) {
          const document = account.collections[name].get(account.idsBySeq[name].get(seq) ?? '');
          if (document?.seq === seq) page.push(document);
        }
        return page;
      }),
    async runTransaction(uid, update) {
      const [sequences = INITIAL_SEQUENCES] = await readDocuments(uid, ({ counter }) => [
        counter.sequences,
      ]);
      let write: Write | undefined;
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

function createCollectionMaps<Key, Value>(): CollectionMaps<Key, Value> {
  return {
    settings: new Map(),
    lists: new Map(),
    tasks: new Map(),
    memory: new Map(),
    reviews: new Map(),
  };
}

/** An in-memory stand-in for Firestore. Call `createRemote()` once for each device. */
export function createMemorySyncServer(): MemorySyncServer {
  const accounts = new Map<string, Account>();
  const server: MemorySyncServer = {
    now: TEST_NOW,
    refusedUids: new Set(),
    rejectedIds: new Set(),
    createRemote: () => createMemorySyncRemote(server),
    getAccount(uid) {
      const account: Account = accounts.get(uid) ?? {
        counter: { sequences: INITIAL_SEQUENCES, pushedAt: null },
        collections: createCollectionMaps(),
        idsBySeq: createCollectionMaps(),
        listeners: new Set(),
      };
      accounts.set(uid, account);
      return account;
    },
  };
  return server;
}
