import { COLLECTION_NAMES } from '@dayfern/core/domain/collections';
import { serverTimestamp } from 'firebase/firestore';
import { SAMPLE_RECORDS } from '../support/sampleRecords';

export function createDocument(name, changes = {}) {
  const { dirty, ...fields } = SAMPLE_RECORDS[name];
  return { ...fields, seq: 1, ...changes };
}

export function createCounter(seq) {
  const sequences = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, seq]));
  return { sequences, pushedAt: serverTimestamp() };
}

/** Resolves with "allowed" or "denied". Any other failure rejects. */
export async function getVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
