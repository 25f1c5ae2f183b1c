import OpenAI, { APIError } from 'openai';

import type { ModelConfig } from '../translator.types.js';

export interface CompletionRequest {
  systemPrompt: string;
  userPrompt: string;
  schemaName: string;
  jsonSchema: Record<string, unknown>;
  signal: AbortSignal;
}

export type Completion =
  | { status: 'complete'; content: string }
  | { status: 'incomplete' }
  | { status: 'unavailable'; httpStatus: number | null };

export interface ModelClient {
  /** Sends one request. Rejects only when `signal` is aborted. */
  requestCompletion(request: CompletionRequest): Promise<Completion>;
}

const MAX_OUTPUT_TOKENS = 4096;
const REQUEST_TIMEOUT_MS = 240_000;
const TEMPERATURE = 0.2;

/** llama.cpp may return the model's reasoning in front of the reply. */
const INLINE_REASONING = /^\s*<think>.*?<\/think>/s;

function parseCompletion(response: Partial<OpenAI.ChatCompletion> | null): Completion {
  const choice = response?.choices?.[0];
  const content = choice?.message?.content?.replace(INLINE_REASONING, '').trim();
  if (choice?.finish_reason !== 'stop' || !content || choice.message.refusal)
    return { status: 'incomplete' };
  return { status: 'complete', content };
}

export function createModelClient({ url, model, apiKey }: ModelConfig): ModelClient {
  // With an empty base URL, the library would send the report to its own hosted default.
  if (!URL.canParse(url))
    throw new Error(`The translator url must be an absolute URL, got "${url}"`);
  const openai = new OpenAI({
    baseURL: url,
    // The library requires a key. A null header removes it from the request.
    apiKey: apiKey || 'unset',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    maxRetries: 0,
    timeout: REQUEST_TIMEOUT_MS,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });

  return {
    async requestCompletion({ systemPrompt, userPrompt, schemaName, jsonSchema, signal }) {
      try {
        const response = await openai.chat.completions.create(
          {
            model,
            messages: [
              { role: 'system', content: systemPrompt },
              { role: 'user', content: userPrompt },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: { name: schemaName, strict: true, schema: jsonSchema },
            },
            max_tokens: MAX_OUTPUT_TOKENS,
            temperature: TEMPERATURE,
          },
          // The library never removes its abort listener, so each request gets a signal of its own.
          { signal: AbortSignal.any([signal]) },
        );
        return parseCompletion(response);
      } catch (error) {
        signal.throwIfAborted();
        // The error's message is dropped, because a server may echo report text in it.
        const httpStatus = error instanceof APIError ? (error.status ?? null) : null;
        return { status: 'unavailable', httpStatus };
      }
    },
  };
}
