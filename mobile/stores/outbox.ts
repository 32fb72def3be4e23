import type { ChatRequest, ChatResponse } from '@tracker/core/api/chat';
import { cardIdFor } from '@tracker/core/records/ids';
import { accountPrefix, readJson } from '@tracker/core/sync/key-value-store';
import { oneAtATime } from '@tracker/core/sync/one-at-a-time';
import { awaitsChoice, usualCardFor } from '@tracker/core/usuals/usual-card';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { deviceStorage } from '@/services/device-storage';
import { isRefusal } from '@/services/http';
import { currentLocale } from '@/services/i18n';
import { keepPhoto, readPhoto, removePhotos } from '@/services/photo-files';
import { deviceTimeZone } from '@/utils/time-zone';

import { currentAccount, isCurrent, useAccount, type Account } from './account';
import { isSpent, refreshAllowance, useAllowance } from './allowance';
import { rowsOf, save } from './records';
import { whileReachable } from './sync';
import { clearUndoToast, showStorageFailure } from './toast';

// Longer than the server's deadline for a model.
const REPLY_TIMEOUT_MS = 75_000;

export interface OutgoingMessage {
  /** Without its photo, which waits as a file. */
  request: Omit<ChatRequest, 'photo'>;
  /** A `blocked` message waits for more allowance; a `failed` one waits for the user. */
  state: 'queued' | 'blocked' | 'failed';
  /** The server's words for why it failed. */
  failure?: string;
}

/** Messages that have no reply yet, oldest first. Each is stored under a key of its own. */
export const useOutbox = create(() => ({
  messages: [] as OutgoingMessage[],
  sendingId: null as string | null,
}));

useAccount.subscribe(({ account }, previous) => {
  if (account !== previous.account) useOutbox.setState({ messages: [], sendingId: null });
});

const deliveries = oneAtATime();
// Another tab shares the storage. A stored message that is no longer there was sent or cancelled by it.
const storedKeys = new Set<string>();
const forgottenKeys = new Set<string>();

function keyOf({ userId }: Account, messageId = ''): string {
  return `${accountPrefix(userId)}outbox/${messageId}`;
}

function show(changed: OutgoingMessage[]): void {
  useOutbox.setState(({ messages }) => {
    const byId = new Map([...messages, ...changed].map((message) => [message.request.id, message]));
    return { messages: [...byId.values()].sort((a, b) => a.request.sentAt.localeCompare(b.request.sentAt)) };
  });
}

function hide(isGone: (messageId: string) => boolean): void {
  const { messages } = useOutbox.getState();
  const kept = messages.filter(({ request }) => !isGone(request.id));
  if (kept.length < messages.length) useOutbox.setState({ messages: kept });
}

function keep(account: Account, message: OutgoingMessage): void {
  // A late answer must not write to an account that has been erased.
  if (!isCurrent(account)) return;
  show([message]);
  const key = keyOf(account, message.request.id);
  deviceStorage.set(key, JSON.stringify(message)).then(() => storedKeys.add(key), showStorageFailure);
}

function hasPhoto({ kind, text }: ChatRequest): boolean {
  return kind !== undefined && text === '';
}

async function forget(account: Account, request: ChatRequest): Promise<void> {
  const key = keyOf(account, request.id);
  forgottenKeys.add(key);
  hide((id) => id === request.id);
  await deviceStorage.removeMany([key]);
  if (hasPhoto(request)) await removePhotos(key);
}

function isPayable({ request, state }: OutgoingMessage): boolean {
  const unit = request.kind === 'plate' || request.kind === 'menu' ? 'photo' : 'message';
  return state === 'queued' || (state === 'blocked' && !isSpent(useAllowance.getState().allowance, unit));
}

async function deliver(account: Account, request: ChatRequest): Promise<void> {
  const photo = hasPhoto(request) ? await readPhoto(keyOf(account, request.id)) : undefined;
  if (hasPhoto(request) && !photo) return keep(account, { request, state: 'failed' });
  try {
    // The assistant must see what was logged or deleted before this message.
    if (account.replica.hasUnsent()) await account.replica.push();
    const answer = await account.api<ChatResponse>('POST', '/chat', {
      body: { ...request, photo },
      timeoutMs: REPLY_TIMEOUT_MS,
    });
    if (answer.failed) return keep(account, { request, state: 'failed', failure: answer.text });
    if (isCurrent(account)) useAllowance.setState({ allowance: answer.allowance });
    await account.replica.accept(answer.rows);
    await forget(account, request);
  } catch (error) {
    if (isRefusal(error, 400, 413, 422, 500)) return keep(account, { request, state: 'failed' });
    if (!isRefusal(error, 402)) throw error;
    await refreshAllowance();
    keep(account, { request, state: 'blocked' });
  }
}

/** Sends what is waiting, in order, and stops at the first message that cannot reach the server. */
export function deliverMessages(): Promise<void> {
  const account = currentAccount();
  return deliveries(async () => {
    for (const { request } of useOutbox.getState().messages.filter(isPayable)) {
      const isStillWanted = useOutbox
        .getState()
        .messages.some((message) => message.request.id === request.id);
      if (!isCurrent(account) || !isStillWanted) continue;
      useOutbox.setState({ sendingId: request.id });
      const wasReached = await whileReachable(() => deliver(account, request));
      useOutbox.setState({ sendingId: null });
      if (!wasReached) return;
    }
  });
}

/** Follows what an earlier run or another tab did. The server answers an id once, however many send it. */
export async function loadOutbox(): Promise<void> {
  const account = currentAccount();
  const wereStored = new Set(storedKeys);
  const stored = await readJson<OutgoingMessage>(deviceStorage, await deviceStorage.keys(keyOf(account)));
  if (!isCurrent(account)) return;
  hide((id) => wereStored.has(keyOf(account, id)) && !stored.has(keyOf(account, id)));
  const shown = new Set(useOutbox.getState().messages.map(({ request }) => keyOf(account, request.id)));
  for (const [key, message] of stored) {
    storedKeys.add(key);
    if (!shown.has(key) && !forgottenKeys.has(key)) show([message]);
  }
}

type Content = Pick<ChatRequest, 'text' | 'dictated' | 'kind'>;

function newRequest(content: Content): ChatRequest {
  return {
    ...content,
    id: randomUUID(),
    locale: currentLocale(),
    sentAt: new Date().toISOString(),
    timeZone: deviceTimeZone(),
  };
}

export function sendMessage(content: Content): void {
  const account = currentAccount();
  const request = newRequest(content);
  clearUndoToast();
  keep(account, { request, state: 'queued' });
  const card = content.kind ? null : usualCardFor(request, rowsOf('usualMeal'), rowsOf('mealEntry'));
  if (card && !awaitsChoice(rowsOf('chatMessage'))) save({ create: [card] });
  void deliverMessages();
}

export async function sendPhoto(kind: 'plate' | 'menu', base64: string): Promise<void> {
  const account = currentAccount();
  const request = newRequest({ kind, text: '' });
  await keepPhoto(keyOf(account, request.id), base64);
  keep(account, { request, state: 'queued' });
  if (isCurrent(account)) void deliverMessages();
}

export function retryMessage({ request }: OutgoingMessage): void {
  keep(currentAccount(), { request, state: 'queued' });
  void deliverMessages();
}

export function cancelMessage({ request }: OutgoingMessage): void {
  const account = currentAccount();
  const card = account.replica.find({ table: 'card', id: cardIdFor(request.id) });
  if (card) save({ remove: [card] });
  forget(account, request).catch(showStorageFailure);
}
