import type { Timestamp } from '../../domain/time';
import { parseListLine, splitLines } from '../listLines';
import type { Job } from './job';
import { createSourceTask, formatDetails, type SourceFile, type SourceTask } from './sourceTask';

const CHECKED_BOX = /[xX☑☒✓✔✅]/;
const MARKDOWN_HEADING = /^#{1,6}\s+(\S.*)/;
const MARKDOWN_RULE_OR_FENCE = /^(?:[-*_=]{3,}|```\w*)$/;

/** One task a line. A ticked box means done, a nested item is a step and a heading is a section. */
export function* readPlainList(text: string, now: Timestamp): Job<SourceFile> {
  const lines = splitLines(text);
  const tasks: SourceTask[] = [];
  const emptySections = new Set<string>();
  let section = '';
  let parent: { task: SourceTask; indent: number } | undefined;

  for (const [index, line] of lines.entries()) {
    yield index / lines.length;
    const heading = MARKDOWN_HEADING.exec(line)?.[1];
    if (heading) {
      section = heading.trim();
      emptySections.add(section);
      parent = undefined;
      continue;
    }

    const { indent, markers, text: title } = parseListLine(line);
    if (title === '' || MARKDOWN_RULE_OR_FENCE.test(title)) continue;

    const fields = { completedAt: CHECKED_BOX.test(markers) ? now : null };
    if (parent && markers !== '' && indent > parent.indent) {
      parent.task.subtasks.push(createSourceTask({ title, fields }));
    } else {
      const task = createSourceTask({ title, fields, details: formatDetails({ section }) });
      tasks.push(task);
      emptySections.delete(section);
      parent = { task, indent };
    }
  }
  return {
    tasks,
    listNames: [],
    skipped: [...emptySections].map((name) => ({ reason: 'projectText', name })),
  };
}
