import { chatRequestSchema, type ChatRequest, type ChatResponse } from '@tracker/core/api/chat';
import { cardIdFor, replyIdFor } from '@tracker/core/records/ids';
import type { RowRef, SyncRow } from '@tracker/core/records/rows';
import { Hono } from 'hono';

import { checkAllowance, readAllowance, spendAllowance, type Cost } from '../billing/allowance';
import type { Database } from '../database/database';
import { readBody } from '../http/validate';
import type { AppEnv, Services } from '../services';
import { findRows, withAccount, writeChanges } from '../sync/records';
import type { Turn } from './account-view';
import { readMessage } from './built-in/read-message';
import { composeReply, failureReply, replyFrom } from './compose-reply';
import { loadTurn } from './load-turn';
import { needsModel, type ModelReader } from './model-seam';
import { checkPhoto } from './photos/photo-checks';
import { readMenu } from './photos/read-menu';
import type { Reading } from './reading';

interface Call {
  userId: string;
  request: ChatRequest;
  now: Date;
  hasModel: boolean;
}

interface Deferred {
  deferred: () => Promise<Reading | null>;
}

function costOf({ kind = 'chat' }: ChatRequest): Cost {
  return kind === 'chat' ? 'message' : 'photo';
}

/** The message, its reply and its card, as far as they are stored. */
async function storedRows(transaction: Database, { userId, request }: Call): Promise<SyncRow[]> {
  const refs: RowRef[] = [
    { table: 'chatMessage', id: request.id },
    { table: 'chatMessage', id: replyIdFor(request.id) },
    { table: 'card', id: cardIdFor(request.id) },
  ];
  return [...(await findRows(transaction, userId, refs)).values()];
}

async function answerWith(
  transaction: Database,
  call: Call,
  turn: Turn,
  reading: Reading | null,
  stored: SyncRow[],
): Promise<ChatResponse> {
  const { userId, request, now } = call;
  const changes = reading && composeReply(turn, reading);
  if (!changes) {
    return {
      ...failureReply(turn, call.hasModel),
      rows: [],
      allowance: await readAllowance(transaction, userId, now),
    };
  }
  const allowance = await spendAllowance(transaction, userId, costOf(request), now);
  const rows = await writeChanges(transaction, userId, changes, now);
  return { ...replyFrom([...rows, ...stored], request.id), rows, allowance };
}

/** Answers under the account's lock, unless `read` defers the reading until the lock is released. */
function answer(
  database: Database,
  call: Call,
  read: (turn: Turn) => { reading: Reading | null } | Deferred,
): Promise<ChatResponse | Deferred> {
  const { userId, request, now } = call;
  return withAccount(database, userId, async (transaction) => {
    const stored = await storedRows(transaction, call);
    const allowance = await readAllowance(transaction, userId, now);
    if (stored.some(({ id }) => id === replyIdFor(request.id))) {
      return { ...replyFrom(stored, request.id), rows: stored, allowance };
    }
    checkAllowance(allowance, costOf(request));
    const turn = await loadTurn(transaction, userId, request);
    const outcome = read(turn);
    return 'deferred' in outcome ? outcome : answerWith(transaction, call, turn, outcome.reading, stored);
  });
}

export function chatRoutes({ database, now }: Services, modelReader?: ModelReader): Hono<AppEnv> {
  return new Hono<AppEnv>().post('/chat', async (context) => {
    const request = await readBody(context, chatRequestSchema);
    checkPhoto(request);
    const call = { userId: context.var.userId, request, now: now(), hasModel: modelReader !== undefined };
    const first = await answer(database, call, (turn) => {
      const reading = request.kind === 'menu' ? readMenu(turn) : readMessage(turn);
      if (!modelReader || !needsModel(turn, reading)) return { reading };
      return { deferred: () => modelReader(turn, reading) };
    });
    if (!('deferred' in first)) return context.json(first);
    // The account may change while the model reads, so the reply is composed on a fresh view of it.
    const reading = await first.deferred();
    return context.json(await answer(database, call, () => ({ reading })));
  });
}
