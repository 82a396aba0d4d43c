import type { Priority } from '../../domain/task';
import type { CsvRow } from './csvTable';

/** `unreadablePriority` is the cell's text if it is not one of the levels. A blank cell is none. */
export function readPriority(
  { getCell, getCode }: CsvRow,
  priorityByLevel: Record<number, Priority>,
): { priority: Priority; unreadablePriority: string } {
  const priority = priorityByLevel[Number(getCode('priority').replace(',', '.'))];
  return { priority: priority ?? 'none', unreadablePriority: priority ? '' : getCell('priority') };
}
