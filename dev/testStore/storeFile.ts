import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { SigningIdentity } from './signingIdentity';
import type { Subscription } from './subscription';

const FILE_NAME = 'test-store.json';

/** `subscriptions` is keyed by customer id. */
type StoreData = { identity: SigningIdentity; subscriptions: Record<string, Subscription> };

export function readStoreFile(dataDirectory: string): StoreData | undefined {
  const filePath = path.join(dataDirectory, FILE_NAME);
  return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : undefined;
}

/** Replaces the file atomically, because the emulated functions read it from another process. */
export function writeStoreFile(dataDirectory: string, storeData: StoreData): void {
  const filePath = path.join(dataDirectory, FILE_NAME);
  mkdirSync(dataDirectory, { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(storeData, null, 2));
  renameSync(`${filePath}.tmp`, filePath);
}
