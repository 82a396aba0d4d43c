import type { Candidate } from '@dayfern/core/domain/candidate';
import type { Repeat } from '@dayfern/core/domain/repeat';
import type { Callable } from '@dayfern/core/ports/callable';
import type {
  chatCallable,
  CompanionContext,
  generateReviewCallable,
  SharedTask,
} from '@dayfern/core/ports/companion';

export type JobContext = Pick<CompanionContext, 'localDateTime' | 'locale' | 'tone'> & {
  /** Null when memory is off or the account has no Plus. */
  memory: readonly string[] | null;
  signal: AbortSignal;
};

export type RecordingFormat = { fileName: string; mimeType: string; durationSeconds: number };
export type Recording = RecordingFormat & { bytes: Buffer };

type RequestFields<Contract> =
  Contract extends Callable<infer Request, unknown> ? Omit<Request, 'context'> : never;

export type ChatInput = RequestFields<typeof chatCallable>;
export type ReviewInput = RequestFields<typeof generateReviewCallable>;

/** A candidate before validation: any value may be out of range. */
export type ProposedTask = Omit<Candidate, 'repeat'> & {
  repeat: (Pick<Repeat, 'unit'> & Partial<Repeat>) | null;
};

export type OrderReply = { taskIds: string[]; reason: string };
export type ChatReply = {
  text: string;
  proposedTasks: ProposedTask[];
  proposedMemory: string | null;
};

/** Lisa's jobs. Results are untrusted: the handlers validate and clamp each one. */
export interface Assistant {
  transcribeRecording(recording: Recording, context: JobContext): Promise<string>;
  extractFromTranscript(transcript: string, context: JobContext): Promise<ProposedTask[]>;
  extractFromImage(jpeg: Buffer, context: JobContext): Promise<ProposedTask[]>;
  suggestOrder(tasks: readonly SharedTask[], context: JobContext): Promise<OrderReply>;
  replyToChat(input: ChatInput, context: JobContext): Promise<ChatReply>;
  writeReviewNote(input: ReviewInput, context: JobContext): Promise<string>;
  splitTask(task: SharedTask, context: JobContext): Promise<string[]>;
}
