import { safeParse } from 'valibot';
import type { CollectionName, RecordTypes } from '../../domain/collections';
import { RECORD_SCHEMAS } from '../../domain/recordSchemas';

/** The record as the server or a backup holds it: valid, not dirty and without unknown fields. */
export function parseRecord<Name extends CollectionName>(
  name: Name,
  data: unknown,
): RecordTypes[Name] | null {
  const result = safeParse(RECORD_SCHEMAS[name], data);
  return result.success ? ({ ...result.output, dirty: false } as RecordTypes[Name]) : null;
}
