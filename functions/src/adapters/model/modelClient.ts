import { CallError } from '@dayfern/core/ports/callable';
import type { CompanionErrorCode } from '@dayfern/core/ports/companion';
import { toJsonSchema } from '@valibot/to-json-schema';
import OpenAI, { APIError, toFile } from 'openai';
import * as v from 'valibot';
import type { Recording } from '../../companion/assistant';
import type { ModelEndpoint } from './modelEndpoints';
import type { ReplyFormat } from './replyFormats';

const TEMPERATURE = 0.2;
const BUSY_STATUS_CODES = [429, 503];

const completionSchema = v.object({
  choices: v.tuple([
    v.object({
      finish_reason: v.nullish(v.string()),
      message: v.object({ content: v.nullish(v.string(), ''), refusal: v.nullish(v.string()) }),
    }),
  ]),
});

const transcriptionSchema = v.object({ text: v.string() });

function createClient({ url, apiKey }: ModelEndpoint): OpenAI {
  return new OpenAI({
    baseURL: url,
    // The constructor requires a key, and a null header keeps the placeholder from being sent.
    apiKey: apiKey || 'unset',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    // A retry would sleep through the abort signal.
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** These messages are logged, so none includes the server's response, which can quote user text. */
function createModelError(message: string): CallError<CompanionErrorCode> {
  return new CallError<CompanionErrorCode>('modelFailed', message);
}

function throwRequestError(error: unknown): never {
  if (!(error instanceof APIError) || error.status === undefined) {
    throw createModelError('The model server sent no readable response');
  }
  throw new CallError<CompanionErrorCode>(
    BUSY_STATUS_CODES.includes(error.status) ? 'serviceBusy' : 'modelFailed',
    `The model server answered with status ${error.status}`,
  );
}

function parseResponse<Output>(
  schemaName: string,
  schema: v.GenericSchema<unknown, Output>,
  response: unknown,
): Output {
  const result = v.safeParse(schema, response, { abortEarly: true });
  if (result.success) return result.output;
  throw createModelError(`The model's response does not match the ${schemaName} schema`);
}

/** A server that ignores `response_format` lets the model add reasoning or a code fence. */
function extractJsonText(content: string): string {
  const answer = content.replace(/^\s*<think>.*?<\/think>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

export async function requestCompletion<Reply>(
  endpoint: ModelEndpoint,
  messages: OpenAI.ChatCompletionMessageParam[],
  { name, schema, maxTokens }: ReplyFormat<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const request: OpenAI.ChatCompletionCreateParamsNonStreaming = {
    model: endpoint.modelName,
    messages,
    temperature: TEMPERATURE,
    // Ollama ignores the newer max_completion_tokens.
    max_tokens: maxTokens,
    response_format: {
      type: 'json_schema',
      json_schema: { name, schema: { ...toJsonSchema(schema, { typeMode: 'input' }) } },
    },
  };
  const response = await createClient(endpoint)
    .chat.completions.create(request, { signal })
    .catch(throwRequestError);

  const [choice] = parseResponse('completion', completionSchema, response).choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw createModelError(`The model refused the ${name} job`);
  }
  if (choice.finish_reason === 'length') {
    throw createModelError(`The ${name} reply was truncated at max_tokens ${maxTokens}`);
  }
  const contentSchema = v.pipe(v.unknown(), v.string(), v.parseJson(), schema);
  return parseResponse(name, contentSchema, extractJsonText(choice.message.content));
}

export async function requestTranscription(
  endpoint: ModelEndpoint,
  { bytes, fileName, mimeType }: Recording,
  signal: AbortSignal,
): Promise<string> {
  const file = await toFile(bytes, fileName, { type: mimeType });
  // With no `language`, the speech model detects the speaker's.
  const response = await createClient(endpoint)
    .audio.transcriptions.create(
      { model: endpoint.modelName, file, response_format: 'json' },
      { signal },
    )
    .catch(throwRequestError);
  return parseResponse('transcription', transcriptionSchema, response).text;
}
