import isEqual from 'fast-deep-equal';
import type { CollectionName, RecordTypes } from '../../domain/collections';
import { deriveTaskStatus } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { splitIntoGroups } from './fieldGroups';

function listChangedGroups<Name extends CollectionName>(
  name: Name,
  stored: RecordTypes[Name],
  edited: RecordTypes[Name],
): string[] {
  const storedGroups = splitIntoGroups(name, stored);
  const editedGroups = splitIntoGroups(name, edited);
  const groupNames = new Set([...storedGroups.keys(), ...editedGroups.keys()]);
  return [...groupNames].filter(
    (group) => !isEqual(storedGroups.get(group), editedGroups.get(group)),
  );
}

/**
 * Prepares a local save: raises the version, stamps the groups that differ from `stored` and marks
 * the record dirty. Returns null when no group differs.
 */
export function stampRecord<Name extends CollectionName>(
  name: Name,
  stored: RecordTypes[Name] | undefined,
  edited: RecordTypes[Name],
  now: Timestamp,
): RecordTypes[Name] | null {
  const changedGroups = stored ? listChangedGroups(name, stored, edited) : [];
  if (stored && changedGroups.length === 0) return null;

  const base = stored ?? edited;
  const version = base.version + 1;
  const stamps = { ...base.stamps };
  for (const group of changedGroups) stamps[group] = { version, updatedAt: now };

  return {
    ...edited,
    ...('status' in edited && { status: deriveTaskStatus(edited) }),
    version,
    updatedAt: Math.max(base.updatedAt, now),
    stamps,
    dirty: true,
  };
}
