// TODO: scaffold, replaced by the feature's implementation.
import type { TaskInput } from '@dayfern/core/domain/task';

export type CaptureOptions = {
  initialText?: string;
  /** Applied to tasks whose own words name no day. */
  defaults?: Partial<Pick<TaskInput, 'dueDate' | 'listId' | 'source'>>;
};

export async function openCaptureSheet(_options: CaptureOptions = {}): Promise<void> {}
