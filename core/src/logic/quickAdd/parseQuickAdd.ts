// TODO: scaffold, replaced by the feature's implementation.
import type { Task } from '../../domain/task';

export type QuickAddField = 'dueDate' | 'dueTime' | 'repeat';
export type QuickAddResult = Pick<Task, 'title' | QuickAddField>;
export type QuickAddOptions = {
  now: Date;
  locale: string;
  /** Fields whose words stay in the title, because the user dismissed their chip. */
  ignoredFields?: readonly QuickAddField[];
  /** The day for a time or repeat that is typed without a day. Defaults to today. */
  defaultDay?: string | null;
};

/** Also lists the fields that the text names explicitly. A day implied by a time is not listed. */
export function analyzeQuickAdd(
  text: string,
  _options: QuickAddOptions,
): { result: QuickAddResult; typedFields: QuickAddField[] } {
  return {
    result: { title: text.trim(), dueDate: null, dueTime: null, repeat: null },
    typedFields: [],
  };
}

export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  return analyzeQuickAdd(text, options).result;
}
