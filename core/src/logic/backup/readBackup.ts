import * as v from 'valibot';
import { COLLECTION_NAMES, type CollectionName, type RecordTypes } from '../../domain/collections';
import { SETTINGS_ID } from '../../domain/settings';
import { deriveTaskStatus } from '../../domain/task';
import { ImportError, type ImportResult, type SkippedItem } from '../import/importResult';
import { mapItems, type Job } from '../import/job';
import { mapCollections } from '../import/mapCollections';
import { parseRecord } from '../records/parseRecord';
import { getReviewId } from '../reviews/reviewPeriods';
import { BACKUP_FORMAT, BACKUP_VERSION } from './writeBackup';

const headerSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.number() });
const collectionsSchema = v.object(v.entriesFromList(COLLECTION_NAMES, v.array(v.unknown())));

/** What the field schemas do not check. An edited backup can break these. */
const INVARIANTS: { [Name in CollectionName]: (record: RecordTypes[Name]) => boolean } = {
  tasks: (task) => task.title !== '' && task.status === deriveTaskStatus(task),
  lists: (list) => list.name !== '',
  memory: (item) => item.deleted || item.text !== '',
  reviews: (review) => review.id === getReviewId(review),
  settings: (settings) => settings.id === SETTINGS_ID,
};

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new ImportError('damagedBackup', `Backup is not valid JSON: ${String(error)}`);
  }
}

function parseCollections(json: string): Record<CollectionName, unknown[]> {
  const backup = parseJson(json);
  if (!v.is(headerSchema, backup)) {
    throw new ImportError(
      'unknownJson',
      `JSON is not a Dayfern backup: it lacks format "${BACKUP_FORMAT}" or a version`,
    );
  }
  if (backup.version > BACKUP_VERSION) {
    throw new ImportError(
      'newerBackup',
      `Backup version ${backup.version} is newer than supported version ${BACKUP_VERSION}`,
    );
  }
  if (!v.is(collectionsSchema, backup)) {
    throw new ImportError(
      'damagedBackup',
      `Backup lacks one of the arrays ${COLLECTION_NAMES.join(', ')}`,
    );
  }
  return backup;
}

/** The text by which the user knows a record that failed validation, if it has any. */
function findDisplayName(entry: unknown): string | undefined {
  const { title, name, text } = Object(entry);
  return [title, name, text].find((value) => typeof value === 'string' && value !== '');
}

/** A damaged record is skipped and named. It does not stop the rest from being read. */
export function* readBackup(json: string): Job<ImportResult> {
  const collections = parseCollections(json);
  const skipped: SkippedItem[] = [];
  const backup = yield* mapCollections((name) =>
    mapItems(collections[name], (entry, index) => {
      const record = parseRecord(name, entry);
      if (record && INVARIANTS[name](record)) return record;

      const displayName = findDisplayName(entry) ?? `${name} ${index + 1}`;
      skipped.push({ reason: 'damagedRecord', name: displayName });
      return null;
    }),
  );
  return { tasks: backup.tasks, lists: backup.lists, skipped, backup };
}
