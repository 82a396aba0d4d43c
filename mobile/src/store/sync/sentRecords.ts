import type { SyncedRecord } from '@dayfern/core/domain/syncedRecord';
import { definePerRuntime } from '../runtime';

/**
 * The record objects that a push has included since launch. The server may hold such a record
 * even if it is still dirty, because the reply can be lost.
 */
export const getSentRecords = definePerRuntime(() => new WeakSet<SyncedRecord>());
