import type { ChatRequest, ChatResponse } from '@tracker/core/api/chat';
import { cardIdFor } from '@tracker/core/records/ids';
import type { Card } from '@tracker/core/records/rows';
import { usualCardFor } from '@tracker/core/usuals/usual-card';
import { Hono } from 'hono';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import type { AppEnv } from '../../services';
import type { SignedInClient } from '../../stand-in/client';
import { startStandIn, type StandIn } from '../../stand-in/stand-in';
import type { ModelReader } from '../model-seam';
import { EMPTY_READING } from '../reading';
import { chatRoutes } from '../routes';

const SHAKE = {
  table: 'usualMeal' as const,
  id: 'shake',
  name: 'shake',
  aliases: [],
  items: [],
  kcal: 130,
  proteinG: 25,
  carbG: 3,
  fatG: 2,
};

let standIn: StandIn;
beforeAll(async () => {
  standIn = await startStandIn();
});
afterAll(() => standIn.close());

function message(text: string, fields: Partial<ChatRequest> = {}): ChatRequest {
  return {
    id: crypto.randomUUID(),
    text,
    locale: 'en',
    sentAt: '2027-01-06T20:00:00.000Z',
    timeZone: 'UTC',
    ...fields,
  };
}

async function send(user: SignedInClient, request: ChatRequest) {
  return (await user.post<ChatResponse>('/chat', request)).body;
}

async function cardsOf(user: SignedInClient) {
  return (await user.pullAll()).filter((row): row is Card => row.table === 'card' && !row.deleted);
}

test('a message stores itself, its reply and a pending card, logs nothing and costs one message', async () => {
  const user = await standIn.signIn();
  const reply = await send(user, message('a banana', { dictated: true }));
  expect(reply.proposedEntries).toMatchObject([{ day: '2027-01-06', source: 'voice' }]);
  expect(reply.allowance.messagesUsed).toBe(1);
  expect(reply.rows.map(({ table }) => table).sort()).toEqual(['card', 'chatMessage', 'chatMessage']);
  const stored = await user.pullAll();
  expect(stored).toEqual(expect.arrayContaining(reply.rows));
  expect(stored.filter(({ table }) => table === 'mealEntry' || table === 'food')).toEqual([]);
});

test('the same id, sent again or twice at once, gives one card and is charged once', async () => {
  const user = await standIn.signIn();
  const request = message('a banana');
  const replies = [
    ...(await Promise.all([send(user, request), send(user, request)])),
    await send(user, request),
  ];
  for (const { text, proposedEntries, allowance } of replies) {
    expect({ text, proposedEntries }).toEqual({
      text: replies[0]?.text,
      proposedEntries: replies[0]?.proposedEntries,
    });
    expect(allowance.messagesUsed).toBe(1);
  }
  expect(await cardsOf(user)).toHaveLength(1);
});

test.each([
  ['en', "Couldn't read that, try again or type it"],
  ['ja', '読み取れませんでした。もう一度試すか、入力してください'],
] as const)('what cannot be read in %s stores and costs nothing', async (locale, text) => {
  const user = await standIn.signIn();
  const before = await user.pullAll();
  const reply = await send(user, message('?!…', { locale }));
  expect(reply).toMatchObject({ failed: true, text, rows: [], allowance: { messagesUsed: 0 } });
  expect(await user.pullAll()).toEqual(before);
});

test('the 51st message is refused, while an answered one can still be fetched', async () => {
  const user = await standIn.signIn();
  const first = message('hello');
  await send(user, first);
  for (let sent = 1; sent < 50; sent += 1) await send(user, message('thanks'));
  expect((await user.post('/chat', message('a banana'))).status).toBe(402);
  expect((await user.post('/chat', first)).status).toBe(200);
});

test('corrections follow the order of messages that carry the same time', async () => {
  const user = await standIn.signIn();
  await send(user, message('a 300 kcal bagel'));
  await send(user, message('soup, 200 kcal'));
  await send(user, message('actually 250 kcal'));
  const last = await send(user, message('that was yesterday'));
  expect(last.proposedEntries).toMatchObject([{ kcal: 250, day: '2027-01-05' }]);
  const pending = (await cardsOf(user)).filter(({ status }) => status === 'pending');
  expect(pending.map(({ entries }) => entries[0]?.kcal).sort()).toEqual([250, 300]);
});

describe('a usual’s card', () => {
  test('is the same on the server as on the device', async () => {
    const user = await standIn.signIn();
    await user.push([SHAKE]);
    const request = message('half my shake yesterday');
    await send(user, request);
    expect(await cardsOf(user)).toMatchObject([usualCardFor(request, [SHAKE], [])!]);
  });

  test('stays confirmed when its message arrives afterwards', async () => {
    const user = await standIn.signIn();
    const request = message('my usual shake');
    await user.push([SHAKE, { ...usualCardFor(request, [SHAKE], []), status: 'confirmed' }]);
    expect((await send(user, request)).proposedEntries).toMatchObject([{ kcal: 130 }]);
    expect(await cardsOf(user)).toMatchObject([{ id: cardIdFor(request.id), status: 'confirmed' }]);
  });

  test('from a later queued message is not what a correction changes', async () => {
    const user = await standIn.signIn();
    await send(user, message('soup, 200 kcal'));
    const later = usualCardFor(message('my shake', { sentAt: '2027-01-06T20:05:00.000Z' }), [SHAKE], []);
    await user.push([SHAKE, later!]);
    const reply = await send(user, message('only ate half', { sentAt: '2027-01-06T20:01:00.000Z' }));
    expect(reply.proposedEntries).toMatchObject([{ kcal: 100 }]);
  });
});

describe('with a model reader', () => {
  async function withModel(modelConsent: string, read: ModelReader) {
    const user = await standIn.signIn();
    await user.push([SHAKE, { table: 'preference', id: 'modelConsent', modelConsent }]);
    const app = new Hono<AppEnv>()
      .use((context, next) => (context.set('userId', user.userId), next()))
      .route('/', chatRoutes(standIn.services, read));
    const ask = async (text: string) => {
      const response = await app.request('/chat', { method: 'POST', body: JSON.stringify(message(text)) });
      return (await response.json()) as ChatResponse;
    };
    return { user, ask };
  }

  test('familiar food and a user who declined never reach it', async () => {
    const failing: ModelReader = async () => null;
    expect((await (await withModel('granted', failing)).ask('2 shakes')).failed).toBe(false);
    expect((await (await withModel('declined', failing)).ask('a banana')).failed).toBe(false);
  });

  test('its failure costs nothing', async () => {
    const { ask } = await withModel('granted', async () => null);
    expect(await ask('a banana')).toMatchObject({ failed: true, allowance: { messagesUsed: 0 } });
  });

  test('the account can be written to while it reads', async () => {
    const { user, ask } = await withModel('granted', async () => {
      await user.push([{ ...SHAKE, kcal: 160, updatedAt: new Date(Date.now() + 1000).toISOString() }]);
      const part = {
        kind: 'usual' as const,
        usualIds: ['shake'],
        said: '',
        times: 1,
        amount: null,
        stated: null,
      };
      return { ...EMPTY_READING, meals: [{ when: { day: null, slot: null, clock: null }, parts: [part] }] };
    });
    expect((await ask('that chalky thing I drink')).proposedEntries).toMatchObject([{ kcal: 160 }]);
  });
});
