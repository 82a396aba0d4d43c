import { describeMissingSpeechPrograms } from './recognizeSpeech';

// pocketsphinx takes about a third of a recording's duration, and a job has 18 s.
const MAX_RECOGNIZABLE_SECONDS = 45;

/** Sentences for the terminal and the side panel. */
export type AssistantStatus = { assistant: string; speech: string };

export function getAssistantStatus(settings: NodeJS.Dict<string>): AssistantStatus {
  const { MODEL_URL, MODEL_NAME, SPEECH_URL, SPEECH_MODEL_NAME } = settings;
  if (!MODEL_URL) {
    return {
      assistant:
        'Offline assistant: local text and speech recognition with plain rules, in English only. Set MODEL_URL to use a model.',
      speech:
        describeMissingSpeechPrograms() ??
        `Recordings go to pocketsphinx, which mishears many words and can finish about ${MAX_RECOGNIZABLE_SECONDS} seconds of speech in time.`,
    };
  }
  return {
    assistant: MODEL_NAME
      ? `Model ${MODEL_NAME} at ${MODEL_URL}.`
      : 'Every request fails because MODEL_URL is set and MODEL_NAME is not.',
    speech: SPEECH_MODEL_NAME
      ? `Recordings go to ${SPEECH_MODEL_NAME} at ${SPEECH_URL || MODEL_URL}.`
      : 'Recordings fail because SPEECH_MODEL_NAME is not set.',
  };
}
