import {
  INITIAL_SEQUENCES,
  SyncError,
  type Sequences,
  type SyncCounter,
  type SyncDocument,
  type SyncRemote,
  type SyncTransaction,
} from '@dayfern/core/ports/syncRemote';
import isEqual from 'fast-deep-equal';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

// React Native sets no timeout on a request, and a stalled one would block all later sync.
const REQUEST_TIMEOUT_MS = 60_000;
// The default of 5 attempts takes about 8 s to report that the device is offline.
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

const ACCESS_ERROR_CODES = ['permission-denied', 'unauthenticated'];
const WRITE_ERROR_CODES = ['permission-denied', 'invalid-argument'];

function hasErrorCode(error: unknown, codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

function toSyncError(error: unknown): SyncError {
  if (error instanceof SyncError) return error;
  const code = hasErrorCode(error, ACCESS_ERROR_CODES) ? 'refused' : 'offline';
  return new SyncError(code, String(error));
}

function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new SyncError('offline', `No response within ${REQUEST_TIMEOUT_MS} ms`)),
      REQUEST_TIMEOUT_MS,
    );
    void request
      .then(resolve, (error: unknown) => reject(toSyncError(error)))
      .finally(() => clearTimeout(timer));
  });
}

function toSyncCounter(snapshot: DocumentSnapshot): SyncCounter {
  const { sequences = INITIAL_SEQUENCES, pushedAt } = snapshot.data() ?? {};
  return { sequences, pushedAt: pushedAt?.toMillis() ?? null };
}

export function createSyncRemote(openFirestore: () => Firestore): SyncRemote {
  function getFirestore(): Firestore {
    // The SDK's warning about a failed request includes the request, with task titles and notes.
    setLogLevel('error');
    return openFirestore();
  }

  function getCounterReference(uid: string): DocumentReference {
    return doc(getFirestore(), 'users', uid, 'sync', 'counter');
  }

  async function beginTransaction(uid: string, transaction: Transaction): Promise<SyncTransaction> {
    const { sequences } = toSyncCounter(await transaction.get(getCounterReference(uid)));
    return {
      sequences,
      async readDocuments(name, ids) {
        const snapshots = await Promise.all(
          ids.map((id) => transaction.get(doc(getFirestore(), 'users', uid, name, id))),
        );
        return snapshots.map((snapshot) => snapshot.data());
      },
      writeDocuments(name, documents, lastSeq) {
        for (const data of documents) {
          transaction.set(doc(getFirestore(), 'users', uid, name, data.id), data);
        }
        transaction.set(getCounterReference(uid), {
          sequences: { ...sequences, [name]: lastSeq },
          pushedAt: serverTimestamp(),
        });
      },
    };
  }

  /**
   * The rules also deny a commit that lost a race with another device. A denial is therefore about
   * the documents only if the counter is still readable and still at `deniedSequences`.
   */
  async function commitTransaction<Result>(
    uid: string,
    update: (transaction: SyncTransaction) => Promise<Result>,
    deniedSequences?: Sequences,
  ): Promise<Result> {
    let sequences: Sequences | undefined;
    try {
      return await runTransaction(
        getFirestore(),
        async (firestoreTransaction) => {
          const transaction = await beginTransaction(uid, firestoreTransaction);
          sequences = transaction.sequences;
          if (isEqual(sequences, deniedSequences)) {
            throw new SyncError('writeRejected', 'The server rejected a document of the batch');
          }
          return update(transaction);
        },
        TRANSACTION_OPTIONS,
      );
    } catch (error) {
      if (!sequences || !hasErrorCode(error, WRITE_ERROR_CODES)) throw error;
      return commitTransaction(uid, update, sequences);
    }
  }

  return {
    subscribeToCounter: (uid, onCounter, onError) =>
      onSnapshot(
        getCounterReference(uid),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache) onError(new SyncError('offline', 'Listener is offline'));
          else onCounter(toSyncCounter(snapshot));
        },
        (error) => onError(new SyncError('refused', error.message)),
      ),
    async readPage(uid, name, { afterSeq, lastSeq, pageSize }) {
      const pageQuery = query(
        collection(getFirestore(), 'users', uid, name),
        where('seq', '>', afterSeq),
        where('seq', '<=', lastSeq),
        orderBy('seq'),
        limit(pageSize),
      );
      const page = await awaitResponse(getDocsFromServer(pageQuery));
      return page.docs.map((snapshot) => snapshot.data() as SyncDocument);
    },
    runTransaction: (uid, update) => awaitResponse(commitTransaction(uid, update)),
  };
}
