import { setTimeout as sleep } from 'node:timers/promises';

import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { APICallError, generateText, NoObjectGeneratedError, Output, type ModelMessage } from 'ai';
import type { Logger } from 'pino';
import { z } from 'zod';

import { describeIssues } from '../http/validate';
import type { ModelSettings } from '../settings';
import { InvalidAnswer, type ModelTask } from './model';
import { retryDelayMs } from './retry-delay';

const MAX_OUTPUT_TOKENS = 8000;
const MOST_WAITS = 2;

/** The model declined, or was cut short. Asking again would end the same way. */
class Unfinished extends Error {}

function dataMessage({ data, jpeg }: Pick<ModelTask<unknown, unknown>, 'data' | 'jpeg'>): ModelMessage {
  const text = JSON.stringify(data);
  if (!jpeg) return { role: 'user', content: text };
  const image = { type: 'image', image: Buffer.from(jpeg, 'base64'), mediaType: 'image/jpeg' } as const;
  return { role: 'user', content: [{ type: 'text', text }, image] };
}

function systemText(instructions: string, schema: z.ZodType): string {
  // llama.cpp enforces the schema but never shows it to the model.
  const shape = JSON.stringify(z.toJSONSchema(schema, { reused: 'ref' }));
  return `${instructions}\n\nAnswer with one JSON object that fits this schema:\n${shape}`;
}

function faultIn({ finishReason, cause }: NoObjectGeneratedError): Error {
  if (finishReason === 'length' || finishReason === 'content-filter') return new Unfinished(finishReason);
  const issues = cause instanceof Error && cause.cause;
  return new InvalidAnswer(issues instanceof z.ZodError ? describeIssues(issues) : 'It is not JSON.');
}

async function callOnce<Answer, Result>(
  task: ModelTask<Answer, Result>,
  { baseUrl, name, apiKey }: ModelSettings,
  abortSignal: AbortSignal,
): Promise<Result> {
  // A provider object, because a bare model name would go to the SDK's hosted gateway.
  const provider = createOpenAICompatible({
    name: 'configured',
    baseURL: baseUrl,
    apiKey,
    supportsStructuredOutputs: true,
  });
  const result = await generateText({
    model: provider(name),
    system: systemText(task.instructions, task.schema),
    messages: [dataMessage(task)],
    output: Output.object({ name: task.name, schema: task.schema }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 0,
    abortSignal,
  }).catch((error: unknown) => {
    throw NoObjectGeneratedError.isInstance(error) ? faultIn(error) : error;
  });
  if (result.finishReason === 'length' || result.finishReason === 'content-filter' || !result.text) {
    throw new Unfinished(result.finishReason);
  }
  return task.accept(result.output);
}

/** For the log. An error's own message may quote the user's words, so it is never used. */
function reasonFor(error: unknown, deadline: AbortSignal): string {
  if (deadline.aborted) return 'deadline';
  if (error instanceof InvalidAnswer) return 'invalid answer';
  if (error instanceof Unfinished) return `no whole answer (${error.message})`;
  if (!APICallError.isInstance(error)) return 'unexpected error';
  return error.statusCode ? `HTTP ${error.statusCode}` : 'unreachable';
}

/** One deadline covers every try and every wait. */
export async function ask<Answer, Result>(
  task: ModelTask<Answer, Result>,
  settings: ModelSettings,
  log: Logger,
): Promise<Result | null> {
  const deadline = AbortSignal.timeout(settings.deadlineMs);
  const endsAt = Date.now() + settings.deadlineMs;
  let asked = task;
  let waits = 0;
  for (;;) {
    try {
      return await callOnce(asked, settings, deadline);
    } catch (error) {
      const delayMs = retryDelayMs(error);
      if (error instanceof InvalidAnswer && asked === task) {
        // Some chat templates refuse two user messages in a row, so the fault joins the data.
        asked = { ...task, data: { ...task.data, faultInYourLastAnswer: error.message } };
      } else if (delayMs !== null && waits < MOST_WAITS && Date.now() + delayMs < endsAt) {
        waits += 1;
        await sleep(delayMs);
      } else {
        log.warn({ task: task.name, reason: reasonFor(error, deadline), error }, 'The model gave no answer');
        return null;
      }
    }
  }
}
