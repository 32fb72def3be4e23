import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';

import { createLog } from '../../log';
import { readSettings } from '../../settings';
import { startScriptedModel } from '../../stand-in/scripted-model';
import { connectModel } from '../connect-model';
import { InvalidAnswer } from '../model';

const endpoint = await startScriptedModel();
afterAll(endpoint.close);
const logged: string[] = [];

function ask(environment = {}) {
  const settings = readSettings({ ...endpoint.environment, MODEL_API_KEY: 'key', ...environment });
  return connectModel(settings.model, createLog('warn', { write: (line) => logged.push(line) }))!.ask({
    name: 'count',
    instructions: 'Count the eggs.',
    data: { message: 'private omelette' },
    schema: z.object({ eggs: z.int() }),
    accept: ({ eggs }) => {
      if (eggs > 12) throw new InvalidAnswer('Too many eggs.');
      return eggs;
    },
  });
}

const TWO = { answer: { eggs: 2 } };

test('sends the key, a strict schema that the prompt repeats, and the data apart from the instructions', async () => {
  endpoint.script(TWO);
  expect(await ask()).toBe(2);
  const { messages, response_format, max_tokens } = JSON.parse(endpoint.requests[0].raw);
  expect(endpoint.requests[0].authorization).toBe('Bearer key');
  expect(response_format.json_schema).toMatchObject({
    strict: true,
    schema: { required: ['eggs'], additionalProperties: false },
  });
  expect(max_tokens).toBeGreaterThan(0);
  expect(messages[0].content).toContain('"eggs"');
  expect(messages[0].content).not.toContain('omelette');
  expect(messages[1]).toEqual({ role: 'user', content: '{"message":"private omelette"}' });
});

test.each([
  [{ content: 'Two, I think' }, 'not JSON'],
  [{ answer: { eggs: 'two' } }, 'eggs:'],
  [{ answer: { eggs: 99 } }, 'Too many eggs.'],
])('%j gets one more try, and is told why', async (invalid, fault) => {
  endpoint.script(invalid, TWO);
  expect(await ask()).toBe(2);
  expect(endpoint.requests[1].data.faultInYourLastAnswer).toContain(fault);
  endpoint.script(invalid, invalid, TWO);
  expect(await ask()).toBeNull();
});

test.each([
  { refusal: 'I cannot help with that' },
  { ...TWO, finishReason: 'length' },
  { ...TWO, finishReason: 'content_filter' },
  { status: 401 },
  { status: 500 },
  { status: 429, code: 'insufficient_quota' },
  { status: 429, headers: { 'Retry-After': '3600' } },
  { status: 429, headers: { 'Retry-After': new Date(Date.now() + 3_600_000).toUTCString() } },
])('%j fails with no second request', async (reply) => {
  endpoint.script(reply, TWO);
  expect(await ask()).toBeNull();
  expect(endpoint.requests).toHaveLength(1);
});

test.each([429, 503])('a %i is waited out twice at most', async (status) => {
  const busy = { status, headers: { 'Retry-After': '0' } };
  endpoint.script(busy, busy, TWO);
  expect(await ask()).toBe(2);
  endpoint.script(busy, busy, busy, TWO);
  expect(await ask()).toBeNull();
});

test('silence ends at the deadline', async () => {
  endpoint.script({ hang: true });
  expect(await ask({ MODEL_DEADLINE_MS: '200' })).toBeNull();
  expect(logged.at(-1)).toContain('"reason":"deadline"');
});

test('the log holds neither the question nor the answer', async () => {
  endpoint.script({ content: 'private omelette' }, { answer: { eggs: 'private omelette' } });
  await ask();
  expect(logged.at(-1)).toContain('invalid answer');
  expect(logged.join()).not.toContain('omelette');
});
