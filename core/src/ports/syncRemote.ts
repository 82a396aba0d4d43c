import type { CollectionName } from '../domain/collections';
import type { Timestamp } from '../domain/time';
import type { Unsubscribe } from './device';

/** A sequence number per collection. Each write of a document takes the next one. */
export type Sequences = Record<CollectionName, number>;

export const INITIAL_SEQUENCES: Sequences = {
  settings: 0,
  lists: 0,
  tasks: 0,
  memory: 0,
  reviews: 0,
};

/** The last sequence numbers used, and the server time of that push. */
export type SyncCounter = { sequences: Sequences; pushedAt: Timestamp | null };

/** A record without `dirty`, plus `seq`. A document that was read is not validated yet. */
export type SyncDocument = { id: string; seq: number };

export interface SyncTransaction {
  /** The counter as this transaction read it. */
  sequences: Sequences;
  /** Yields undefined for a missing document. */
  readDocuments(name: CollectionName, ids: readonly string[]): Promise<unknown[]>;
  /** Writes `documents`, and sets the counter of the collection to `lastSeq`. */
  writeDocuments(name: CollectionName, documents: readonly SyncDocument[], lastSeq: number): void;
}

/** Documents with `afterSeq < seq <= lastSeq`, lowest first. */
export type PageQuery = { afterSeq: number; lastSeq: number; pageSize: number };

/** Every method fails only with SyncError. */
export interface SyncRemote {
  /** After `offline` the listener reconnects by itself. Any other error ends it. */
  subscribeToCounter(
    uid: string,
    onCounter: (counter: SyncCounter) => void,
    onError: (error: SyncError) => void,
  ): Unsubscribe;
  readPage(uid: string, name: CollectionName, query: PageQuery): Promise<SyncDocument[]>;
  /** Runs `update` again if another device pushes before the commit. */
  runTransaction<Result>(
    uid: string,
    update: (transaction: SyncTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/** `refused`: no access to the account. `writeRejected`: access, but a document is not accepted. */
type SyncErrorCode = 'offline' | 'refused' | 'writeRejected' | 'stopped';

export class SyncError extends Error {
  override readonly name = 'SyncError';
  readonly code: SyncErrorCode;

  constructor(code: SyncErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isSyncError(error: unknown, code: SyncErrorCode): boolean {
  return error instanceof SyncError && error.code === code;
}
