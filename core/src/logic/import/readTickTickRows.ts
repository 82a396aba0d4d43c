import type { CsvRow } from './csvTable';
import { inferDateOrder } from './fileDates';
import type { ImportOptions, SkippedItem } from './importResult';
import { mapItems, type Job } from './job';
import { readTickTickTask } from './readTickTickTask';
import { isDone, type SourceFile, type SourceTask } from './sourceTask';

export const TICKTICK_COLUMNS = ['listname', 'title'];

/** `root` is the top-level ancestor, which is the node itself for a task without a parent. */
type TaskNode = { task: SourceTask; id: string; parentId: string; root?: TaskNode };

function findSkipReason({ getCell, getCode, number }: CsvRow): SkippedItem | undefined {
  const title = getCell('title');
  if (title === '') return { reason: 'untitledTask', name: `${number}` };
  const status = Number(getCode('status'));
  if (Number.isNaN(status)) return { reason: 'unknownRow', name: title };
  return status < 0 ? { reason: 'abandonedTask', name: title } : undefined;
}

/** A missing parent or a cycle ends the search. Caching the root keeps the total work linear. */
function findRoot(node: TaskNode, nodesById: ReadonlyMap<string, TaskNode>): TaskNode {
  const path = new Set<TaskNode>();
  let current = node;
  while (!current.root && !path.has(current)) {
    path.add(current);
    current = nodesById.get(current.parentId) ?? current;
  }
  const root = current.root ?? current;
  for (const visited of path) visited.root = root;
  return root;
}

/** Attaches each subtask to its top-level ancestor, in whichever order the rows come. */
function nestSubtasks(nodes: readonly TaskNode[]): SourceTask[] {
  const nodesById = new Map(nodes.filter(({ id }) => id !== '').map((node) => [node.id, node]));
  const tasks: SourceTask[] = [];
  for (const node of nodes) {
    const root = findRoot(node, nodesById);
    // As a step of a finished task, an open subtask would be on no list.
    const isTask = root === node || (isDone(root.task) && !isDone(node.task));
    (isTask ? tasks : root.task.subtasks).push(node.task);
  }
  return tasks;
}

export function* readTickTickRows(
  rows: readonly CsvRow[],
  options: ImportOptions,
): Job<SourceFile> {
  const order = inferDateOrder(rows, ['startdate', 'duedate', 'createdtime', 'completedtime']);
  const context = { ...options, order };
  const skipped: SkippedItem[] = [];
  const nodes = yield* mapItems(rows, (row): TaskNode | null => {
    const skippedRow = findSkipReason(row);
    if (skippedRow) {
      skipped.push(skippedRow);
      return null;
    }
    const { task, unreadableDate, unreadablePriority } = readTickTickTask(row, context);
    if (unreadableDate !== '')
      skipped.push({ reason: 'unclearDate', name: `${task.title} (${unreadableDate})` });
    if (unreadablePriority !== '')
      skipped.push({ reason: 'unclearPriority', name: `${task.title} (${unreadablePriority})` });
    return { task, id: row.getCell('taskid'), parentId: row.getCell('parentid') };
  });

  for (const name of new Set(rows.map((row) => row.getCell('foldername')))) {
    if (name !== '') skipped.push({ reason: 'folder', name });
  }
  const tasks = nestSubtasks(nodes);
  return { tasks, listNames: tasks.map((task) => task.listName), skipped };
}
