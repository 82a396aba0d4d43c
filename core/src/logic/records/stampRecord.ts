import isEqual from 'fast-deep-equal';
import type { CollectionName, RecordTypes } from '../../domain/collections';
import { deriveTaskStatus, type Step } from '../../domain/task';
import type { Timestamp } from '../../domain/time';
import { getStepGroups, listFieldGroups } from './fieldGroups';
import { isEditedReview, isTombstone } from './recordKinds';

function listChangedStepGroups(storedSteps: Step[], editedSteps: Step[]): string[] {
  const storedGroups = getStepGroups(storedSteps);
  const editedGroups = getStepGroups(editedSteps);
  return [...new Set([...storedGroups.keys(), ...editedGroups.keys()])].filter(
    (group) => !isEqual(storedGroups.get(group), editedGroups.get(group)),
  );
}

function listChangedGroups<Name extends CollectionName>(
  name: Name,
  stored: RecordTypes[Name],
  edited: RecordTypes[Name],
): string[] {
  // Another device may hold the content from before the tombstone, and a revival replaces all of it.
  const isRevival = isTombstone(stored) && !isTombstone(edited);
  const groups = listFieldGroups(name)
    .filter(
      ([, fields]) => isRevival || fields.some((field) => !isEqual(stored[field], edited[field])),
    )
    .map(([group]) => group);
  return 'steps' in stored && 'steps' in edited
    ? [...groups, ...listChangedStepGroups(stored.steps, edited.steps)]
    : groups;
}

/**
 * Prepares a local save: raises the version, stamps the groups that differ from `stored` and marks
 * the record dirty. Returns null when no group differs, or when a generated review note would
 * replace an edited one.
 */
export function stampRecord<Name extends CollectionName>(
  name: Name,
  stored: RecordTypes[Name] | undefined,
  edited: RecordTypes[Name],
  now: Timestamp,
): RecordTypes[Name] | null {
  if (stored && isEditedReview(stored) && !isEditedReview(edited)) return null;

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
