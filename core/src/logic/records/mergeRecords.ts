import isEqual from 'fast-deep-equal';
import type { CollectionName, RecordTypes } from '../../domain/collections';
import type { Stamp, SyncedRecord } from '../../domain/syncedRecord';
import { deriveTaskStatus, type Step, type Task } from '../../domain/task';
import { compareByOrder } from '../ordering';
import { getStepGroups, listFieldGroups } from './fieldGroups';
import { isEditedReview, isTombstone } from './recordKinds';

// Each comparison is positive when its first argument wins.

const CREATION_STAMP: Stamp = { version: 0, updatedAt: 0 };

function compareStamps(first = CREATION_STAMP, second = CREATION_STAMP): number {
  return first.version - second.version || first.updatedAt - second.updatedAt;
}

/** Sorts the keys of an object, because Firestore does not preserve their order. */
function serializeField(value: unknown): string {
  if (value === null || value === undefined) return '';
  return JSON.stringify(value, typeof value === 'object' ? Object.keys(value).sort() : null);
}

/** An arbitrary order that every device agrees on. An absent value is the lowest. */
function compareValues(first: unknown[], second: unknown[]): number {
  if (isEqual(first, second)) return 0;
  const firstText = first.map(serializeField).join('\n');
  const secondText = second.map(serializeField).join('\n');
  return Number(firstText > secondText) - Number(firstText < secondText);
}

function mergeStamps(first: SyncedRecord, second: SyncedRecord): SyncedRecord['stamps'] {
  const stamps = { ...second.stamps };
  for (const [group, stamp] of Object.entries(first.stamps)) {
    if (compareStamps(stamp, stamps[group]) > 0) stamps[group] = stamp;
  }
  return stamps;
}

function mergeSteps(first: Task, second: Task): Step[] {
  const firstSteps = getStepGroups(first.steps);
  const secondSteps = getStepGroups(second.steps);
  return [...new Set([...firstSteps.keys(), ...secondSteps.keys()])]
    .flatMap((group) => {
      const comparison =
        compareStamps(first.stamps[group], second.stamps[group]) ||
        compareValues([firstSteps.get(group)], [secondSteps.get(group)]);
      return (comparison > 0 ? firstSteps : secondSteps).get(group) ?? [];
    })
    .sort(compareByOrder);
}

function mergeGroups<Name extends CollectionName>(
  name: Name,
  first: RecordTypes[Name],
  second: RecordTypes[Name],
): RecordTypes[Name] {
  const merged: RecordTypes[Name] = { ...second, stamps: mergeStamps(first, second) };
  for (const [group, fields] of listFieldGroups(name)) {
    const comparison =
      compareStamps(first.stamps[group], second.stamps[group]) ||
      compareValues(
        fields.map((field) => first[field]),
        fields.map((field) => second[field]),
      );
    if (comparison > 0) for (const field of fields) merged[field] = first[field];
  }
  return 'steps' in merged && 'steps' in first && 'steps' in second
    ? { ...merged, steps: mergeSteps(first, second), status: deriveTaskStatus(merged) }
    : merged;
}

/** Non-zero when one copy wins whole: a tombstone has no content to merge group by group. */
function compareWholeRecords(first: SyncedRecord, second: SyncedRecord): number {
  const tombstoneComparison = Number(isTombstone(first)) - Number(isTombstone(second));
  if (tombstoneComparison !== 0) {
    return compareStamps(first.stamps.deleted, second.stamps.deleted) || tombstoneComparison;
  }
  return Number(isEditedReview(first)) - Number(isEditedReview(second));
}

/**
 * Merges two copies of one record. Each field group comes from the copy with the higher version,
 * then the later time, then the greater value. An edited review note beats a generated one whatever
 * its version. Fields in no group are immutable and come from `second`.
 */
export function mergeRecords<Name extends CollectionName>(
  name: Name,
  first: RecordTypes[Name],
  second: RecordTypes[Name],
): RecordTypes[Name] {
  const metadata = {
    createdAt: Math.max(first.createdAt, second.createdAt),
    updatedAt: Math.max(first.updatedAt, second.updatedAt),
    version: Math.max(first.version, second.version),
    dirty: first.dirty || second.dirty,
  };
  const comparison = compareWholeRecords(first, second);
  if (comparison === 0) return { ...mergeGroups(name, first, second), ...metadata };
  return { ...(comparison > 0 ? first : second), ...metadata };
}

/** Merges the server's copy into `local`. The result is dirty if the server lacks part of it. */
export function mergeRemoteRecord<Name extends CollectionName>(
  name: Name,
  local: RecordTypes[Name],
  remote: RecordTypes[Name],
): RecordTypes[Name] {
  const merged = { ...mergeRecords(name, local, remote), dirty: false };
  return isEqual(merged, remote) ? merged : { ...merged, dirty: true };
}
