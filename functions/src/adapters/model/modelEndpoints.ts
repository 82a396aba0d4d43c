import { requireSetting } from '@dayfern/core/logic/requireSetting';

export type ModelEndpoint = { url: string; apiKey: string | undefined; modelName: string };

export function getTextEndpoint(settings: NodeJS.Dict<string>): ModelEndpoint {
  return {
    url: requireSetting('MODEL_URL', settings.MODEL_URL),
    apiKey: settings.MODEL_API_KEY,
    modelName: requireSetting('MODEL_NAME', settings.MODEL_NAME),
  };
}

export function getVisionEndpoint(settings: NodeJS.Dict<string>): ModelEndpoint {
  const endpoint = getTextEndpoint(settings);
  return { ...endpoint, modelName: settings.VISION_MODEL_NAME || endpoint.modelName };
}

/** MODEL_API_KEY is never sent to SPEECH_URL, which may belong to another operator. */
export function getSpeechEndpoint(settings: NodeJS.Dict<string>): ModelEndpoint {
  const { url, apiKey } = settings.SPEECH_URL
    ? { url: settings.SPEECH_URL, apiKey: settings.SPEECH_API_KEY }
    : getTextEndpoint(settings);
  return {
    url,
    apiKey,
    modelName: requireSetting('SPEECH_MODEL_NAME', settings.SPEECH_MODEL_NAME),
  };
}
