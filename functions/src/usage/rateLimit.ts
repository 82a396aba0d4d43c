import type { Timestamp } from '@dayfern/core/domain/time';
import { CallError } from '@dayfern/core/ports/callable';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp as FirestoreTimestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { hashIdentifier } from '../hashIdentifier';

// A larger limit is divided among shards, so that no document gets more writes in one window.
const MAX_COUNT_PER_SHARD = 1000;

/** At most `maxCount` events in a window of `windowMs` that starts at its first event. */
export type RateLimit = {
  /** Stored only as a hash, so it may contain an email or IP address. */
  key: string;
  maxCount: number;
  windowMs: number;
  /** The code of the refusal. Defaults to `rateLimited`. */
  errorCode?: string;
};

/** `expiresAt` ends the window, and is the field of the collection's TTL policy. */
type Counter = { count: number; expiresAt: FirestoreTimestamp };

type Shard = { limit: RateLimit; reference: DocumentReference; maxCount: number };

function pickShard(firestore: Firestore, limit: RateLimit): Shard {
  const shardCount = Math.max(1, Math.ceil(limit.maxCount / MAX_COUNT_PER_SHARD));
  const documentId = hashIdentifier(limit.key, String(randomInt(shardCount)));
  return {
    limit,
    reference: firestore.collection('rateLimits').doc(documentId),
    maxCount: Math.floor(limit.maxCount / shardCount),
  };
}

function incrementShard(
  transaction: Transaction,
  { limit, reference, maxCount }: Shard,
  snapshot: DocumentSnapshot | undefined,
  now: Timestamp,
): void {
  const counter = snapshot?.data() as Counter | undefined;
  const isWindowOpen = counter !== undefined && counter.expiresAt.toMillis() > now;
  const count = isWindowOpen ? counter.count : 0;
  const windowEnd = isWindowOpen ? counter.expiresAt.toMillis() : now + limit.windowMs;
  if (count >= maxCount) {
    throw new CallError<string>(
      limit.errorCode ?? 'rateLimited',
      `Request exceeds maxCount ${limit.maxCount} for windowMs ${limit.windowMs}`,
      { retryAfterSeconds: Math.ceil((windowEnd - now) / 1000) },
    );
  }
  transaction.set(reference, { count: count + 1, expiresAt: new Date(windowEnd) });
}

/**
 * Reads the counters of `limits` and the document at `reference` in one round trip.
 * `incrementCounters` then counts one event against each limit, or throws if one is exhausted.
 */
export async function readWithRateLimits(
  firestore: Firestore,
  transaction: Transaction,
  limits: readonly RateLimit[],
  reference: DocumentReference,
): Promise<{ data: DocumentData | undefined; incrementCounters(now: Timestamp): void }> {
  const shards = limits.map((limit) => pickShard(firestore, limit));
  const [snapshot, ...counterSnapshots] = await transaction.getAll(
    reference,
    ...shards.map((shard) => shard.reference),
  );
  return {
    data: snapshot?.data(),
    incrementCounters(now) {
      shards.forEach((shard, index) =>
        incrementShard(transaction, shard, counterSnapshots[index], now),
      );
    },
  };
}
