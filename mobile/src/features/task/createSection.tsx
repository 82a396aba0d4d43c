import { SectionHeader } from '../../ui/SectionHeader';
import type { TaskListItem } from './TaskFlatList';

/** Puts a header before `items`. An empty section has no header. */
export function createSection(title: string, items: readonly TaskListItem[]): TaskListItem[] {
  if (items.length === 0) return [];
  return [{ key: title, element: <SectionHeader title={title} /> }, ...items];
}
