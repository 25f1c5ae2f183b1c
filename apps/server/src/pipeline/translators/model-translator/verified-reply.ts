import { setTimeout as delay } from 'node:timers/promises';

import { z } from 'zod';

import { PipelineError } from '../../pipeline-error.js';
import type { Violation } from '../../verification/index.js';
import type { ModelClient } from './model-client.js';

export interface ModelTask<Reply> {
  schemaName: string;
  schema: z.ZodType<Reply>;
  systemPrompt: string;
  userPrompt: string;
  verify(reply: Reply): Violation[];
}

export interface ModelCallOptions {
  client: ModelClient;
  retryDelayMs?: number;
  /** Receives the rules that each reply violates; the list is empty for an accepted reply. */
  onReplyVerified?: (violatedRules: Violation['rule'][]) => void;
}

type Attempt<Reply> =
  | { status: 'accepted'; reply: Reply }
  | { status: 'rejected'; violations: Violation[] }
  | { status: 'unavailable'; httpStatus: number | null };

const DEFAULT_RETRY_DELAY_MS = 1000;

function rejectSchema(description: string): Attempt<never> {
  return { status: 'rejected', violations: [{ rule: 'schema', description }] };
}

function checkContent<Reply>(content: string, task: ModelTask<Reply>): Attempt<Reply> {
  let json: unknown;
  try {
    json = JSON.parse(content);
  } catch {
    return rejectSchema('The reply is not valid JSON');
  }
  const parsed = task.schema.safeParse(json);
  if (!parsed.success)
    return rejectSchema(`The reply does not match the schema: ${z.prettifyError(parsed.error)}`);
  const violations = task.verify(parsed.data);
  return violations.length > 0
    ? { status: 'rejected', violations }
    : { status: 'accepted', reply: parsed.data };
}

async function attemptTask<Reply>(
  task: ModelTask<Reply>,
  { client, onReplyVerified }: ModelCallOptions,
  signal: AbortSignal,
): Promise<Attempt<Reply>> {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(task.schema);
  const completion = await client.requestCompletion({ ...task, jsonSchema, signal });
  if (completion.status === 'unavailable') return completion;
  const attempt =
    completion.status === 'complete'
      ? checkContent(completion.content, task)
      : rejectSchema('The reply was empty, refused or cut off');
  onReplyVerified?.(
    attempt.status === 'rejected' ? attempt.violations.map(({ rule }) => rule) : [],
  );
  return attempt;
}

function addViolations<Reply>(task: ModelTask<Reply>, violations: Violation[]): ModelTask<Reply> {
  const descriptions = violations.map(({ description }) => `- ${description}`).join('\n');
  return {
    ...task,
    userPrompt: `${task.userPrompt}\n\nYour previous reply was rejected. Write it again and correct this:\n${descriptions}`,
  };
}

/** Calls the model, with one retry. The retry after a rejected reply names the violations. */
export async function requestVerifiedReply<Reply>(
  task: ModelTask<Reply>,
  options: ModelCallOptions,
  signal: AbortSignal,
): Promise<Reply> {
  const firstAttempt = await attemptTask(task, options, signal);
  if (firstAttempt.status === 'accepted') return firstAttempt.reply;
  if (firstAttempt.status === 'unavailable') {
    await delay(options.retryDelayMs ?? DEFAULT_RETRY_DELAY_MS, null, { signal });
  }

  const retriedTask =
    firstAttempt.status === 'rejected' ? addViolations(task, firstAttempt.violations) : task;
  const retry = await attemptTask(retriedTask, options, signal);
  if (retry.status === 'accepted') return retry.reply;
  if (retry.status === 'unavailable') {
    const cause =
      retry.httpStatus === null ? 'no usable response' : `HTTP status ${retry.httpStatus}`;
    throw new PipelineError(
      'translator_unavailable',
      `The model server returned ${cause} on the retry`,
    );
  }
  const rules = retry.violations.map(({ rule }) => rule).join(', ');
  throw new PipelineError(
    'invalid_translator_reply',
    `The retried "${task.schemaName}" reply violates: ${rules}`,
  );
}
