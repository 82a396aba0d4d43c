import type { Assistant, JobContext } from '../../companion/assistant';
import { buildMessages, toPromptTask, type Prompt } from './buildMessages';
import {
  CHAT_JOB,
  IMAGE_JOB,
  MEMORY_OFF_RULE,
  MEMORY_ON_RULE,
  ORDER_JOB,
  REVIEW_JOBS,
  STEPS_JOB,
  TASK_RULES,
  TONE_INSTRUCTIONS,
  TRANSCRIPT_JOB,
  VOICE,
} from './instructions';
import { requestCompletion, requestTranscription } from './modelClient';
import { getSpeechEndpoint, getTextEndpoint, getVisionEndpoint } from './modelEndpoints';
import {
  CAPTURE_FORMAT,
  CHAT_FORMAT,
  ORDER_FORMAT,
  REVIEW_FORMAT,
  STEPS_FORMAT,
  type ReplyFormat,
} from './replyFormats';

/** Lisa on a server that speaks the OpenAI-compatible protocol. A job names a missing setting. */
export function createModelAssistant(settings: NodeJS.Dict<string>): Assistant {
  async function askModel<Reply>(
    prompt: Prompt,
    format: ReplyFormat<Reply>,
    context: JobContext,
  ): Promise<Reply> {
    const endpoint = prompt.jpeg ? getVisionEndpoint(settings) : getTextEndpoint(settings);
    const messages = buildMessages(prompt, format.shape, context);
    return requestCompletion(endpoint, messages, format, context.signal);
  }

  return {
    async transcribeRecording(recording, { signal }) {
      return requestTranscription(getSpeechEndpoint(settings), recording, signal);
    },

    async extractFromTranscript(transcript, context) {
      const prompt = { instructions: [TRANSCRIPT_JOB, TASK_RULES], data: { transcript } };
      return (await askModel(prompt, CAPTURE_FORMAT, context)).tasks;
    },

    async extractFromImage(jpeg, context) {
      const prompt = { instructions: [IMAGE_JOB, TASK_RULES], data: {}, jpeg };
      return (await askModel(prompt, CAPTURE_FORMAT, context)).tasks;
    },

    suggestOrder(tasks, context) {
      const instructions = [ORDER_JOB, VOICE, TONE_INSTRUCTIONS[context.tone]];
      const data = { tasks: tasks.map(toPromptTask) };
      return askModel({ instructions, data }, ORDER_FORMAT, context);
    },

    replyToChat({ turns, tasks }, context) {
      const memoryRule = context.memory ? MEMORY_ON_RULE : MEMORY_OFF_RULE;
      const instructions = [
        CHAT_JOB,
        memoryRule,
        TASK_RULES,
        VOICE,
        TONE_INSTRUCTIONS[context.tone],
      ];
      const data = {
        openTasks: tasks.map(toPromptTask),
        earlierTurns: turns.slice(0, -1),
        message: turns.at(-1)?.text,
      };
      return askModel({ instructions, data }, CHAT_FORMAT, context);
    },

    async writeReviewNote(input, context) {
      const instructions = [REVIEW_JOBS[input.kind], VOICE, TONE_INSTRUCTIONS[context.tone]];
      const data = {
        periodStart: input.periodStart,
        periodEnd: input.periodEnd,
        completedTasks: input.completedTasks.map(toPromptTask),
        movedTasks: input.movedTasks.map(toPromptTask),
        openTasks: input.openTasks.map(toPromptTask),
      };
      return (await askModel({ instructions, data }, REVIEW_FORMAT, context)).noteText;
    },

    async splitTask(task, context) {
      const prompt = { instructions: [STEPS_JOB], data: { task: toPromptTask(task) } };
      return (await askModel(prompt, STEPS_FORMAT, context)).stepTitles;
    },
  };
}
