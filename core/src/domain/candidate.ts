import type { Task } from './task';

/** A task that Lisa proposes. It is saved only when the user confirms it. */
export type Candidate = Pick<Task, 'title' | 'dueDate' | 'dueTime' | 'repeat'> & {
  /** The words of the recording, image or message that the candidate came from. */
  sourceText: string;
};
