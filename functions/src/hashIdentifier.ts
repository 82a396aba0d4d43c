import { createHash } from 'node:crypto';

/** A fixed-length document id that does not contain the address or token it stands for. */
export function hashIdentifier(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex');
}
