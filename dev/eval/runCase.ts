import type { Candidate } from '@dayfern/core/domain/candidate';
import { CallError } from '@dayfern/core/ports/callable';
import type {
  Assistant,
  JobContext,
  ProposedTask,
} from '@dayfern/functions/src/companion/assistant';
import { clampCandidates } from '@dayfern/functions/src/companion/clampReplies';
import { JOB_TIMEOUT_MS } from '@dayfern/functions/src/companion/companionServices';
import { runWithTimeout } from '@dayfern/functions/src/companion/runWithTimeout';
import { EVAL_LOCAL_DATE_TIME, type EvalCase } from './evalCase';
import { renderScreenshot } from './renderScreenshot';

export type CaseResult = { candidates: Candidate[]; errorMessage?: string };

async function proposeTasks(
  assistant: Assistant,
  evalCase: EvalCase,
  context: JobContext,
): Promise<ProposedTask[]> {
  if ('transcript' in evalCase)
    return assistant.extractFromTranscript(evalCase.transcript, context);
  if ('message' in evalCase) {
    const turns = [{ role: 'user' as const, text: evalCase.message }];
    return (await assistant.replyToChat({ turns, tasks: [] }, context)).proposedTasks;
  }
  const jpeg = await renderScreenshot(evalCase.theme, evalCase.blocks);
  return assistant.extractFromImage(jpeg, context);
}

/** Applies the server's timeout and clamping. A missing setting rejects; a failed job does not. */
export async function runCase(assistant: Assistant, evalCase: EvalCase): Promise<CaseResult> {
  try {
    return await runWithTimeout(JOB_TIMEOUT_MS, async (signal) => {
      const context: JobContext = {
        localDateTime: EVAL_LOCAL_DATE_TIME,
        locale: 'en-US',
        tone: 'gentle',
        memory: null,
        signal,
      };
      return {
        candidates: clampCandidates(await proposeTasks(assistant, evalCase, context), context),
      };
    });
  } catch (error) {
    if (!(error instanceof CallError) || error.code === 'notConfigured') throw error;
    return { candidates: [], errorMessage: error.message };
  }
}
