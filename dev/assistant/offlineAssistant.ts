import type { Assistant } from '@dayfern/functions/src/companion/assistant';
import { recognizeSpeech } from './recognizeSpeech';
import { recognizeText } from './recognizeText';
import { extractTasks } from './rules/extractTasks';
import { normalizeImageText, normalizeTranscript } from './rules/normalizeRecognizedText';
import { suggestOrder } from './rules/orderTasks';
import { replyToChat } from './rules/replyToChat';
import { splitTask } from './rules/splitTask';
import { writeReviewNote } from './rules/writeReviewNote';

/** Lisa without a model server: local speech and text recognition, and rules for English. */
export const offlineAssistant: Assistant = {
  transcribeRecording: async (recording, { signal }) =>
    normalizeTranscript(await recognizeSpeech(recording, signal)),
  extractFromTranscript: async (transcript, context) => extractTasks(transcript, 'speech', context),
  extractFromImage: async (jpeg, context) =>
    extractTasks(normalizeImageText(await recognizeText(jpeg)), 'document', context),
  suggestOrder: async (tasks, context) => suggestOrder(tasks, context),
  replyToChat: async (input, context) => replyToChat(input, context),
  writeReviewNote: async (input, context) => writeReviewNote(input, context),
  splitTask: async (task, context) => splitTask(task, context),
};
