import type { Timestamp } from '../../domain/time';
import type { Job } from './job';
import { createSourceTask, type SourceFile, type SourceTask } from './sourceTask';

const LINE_PREFIX = /^(\s*)((?:[-*+•◦–]|\d{1,4}[.)])(?:\s+|$))?(\[[ xX]?\](?!\()|[☐☑☒✓✔])?/;
const CHECKED_BOX = /[xX☑☒✓✔]/;

/** One task a line. Bullets are removed, a ticked box means done, and a nested bullet is a step. */
export function* readPlainList(text: string, now: Timestamp): Job<SourceFile> {
  const lines = text.split('\n');
  const tasks: SourceTask[] = [];
  let parentIndent = 0;
  for (const [index, line] of lines.entries()) {
    yield index / lines.length;
    const [prefix = '', indent = '', bullet, checkbox = ''] = LINE_PREFIX.exec(line) ?? [];
    const title = line.slice(prefix.length).trim();
    if (title === '') continue;

    const task = createSourceTask({
      title,
      fields: { completedAt: CHECKED_BOX.test(checkbox) ? now : null },
    });
    const parent = tasks.at(-1);
    if (parent && bullet && indent.length > parentIndent) {
      parent.subtasks.push(task);
    } else {
      tasks.push(task);
      parentIndent = indent.length;
    }
  }
  return { tasks, listNames: [], skipped: [] };
}
