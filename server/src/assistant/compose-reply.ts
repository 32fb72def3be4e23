import type { ChatResponse } from '@tracker/core/api/chat';
import { replyIdFor } from '@tracker/core/records/ids';
import type { Draft, Row, SyncRow, Table } from '@tracker/core/records/rows';
import { mergeChanges, type Changes } from '@tracker/core/sync/changes';

import type { Turn } from './account-view';
import { answerMeals } from './meals/answer-meals';
import { saveUsual } from './meals/save-usual';
import { tell } from './meals/sentences/tell';
import { applyMemory } from './memory/apply-memory';
import { answerMenu } from './photos/answer-menu';
import { needsSight } from './photos/photo-checks';
import { photoSentence } from './photos/photo-sentences';
import { answerQuestion } from './questions/answer-question';
import type { Reading } from './reading';
import { concernReply } from './safety/concern-reply';
import { joinParagraphs, voiceOf } from './wording/phrasebook';

export type Reply = Omit<ChatResponse, 'rows' | 'allowance'>;

function userMessage({ request }: Turn): Draft<'chatMessage'> {
  return {
    table: 'chatMessage',
    id: request.id,
    role: 'user',
    kind: request.kind ?? 'chat',
    text: request.text,
    createdAt: request.sentAt,
    replyTo: null,
    cardId: null,
    learned: [],
    usedMemoryIds: [],
    savedUsuals: [],
    suggestions: [],
    choices: [],
    referral: false,
  };
}

/** All that answering a message writes: it, the reply, the card, memory and usuals. Null if it says nothing. */
export function composeReply(turn: Turn, reading: Reading): Changes | null {
  const { concern, question, remark, menu, freeReply } = reading;
  const meals = answerMeals(turn, reading);
  const saved = reading.saveUsual && saveUsual(turn, reading.saveUsual, meals.card);
  const memory = applyMemory(turn, reading.memory);
  const answer = menu
    ? answerMenu(turn, menu)
    : question && answerQuestion(turn, question, meals.card?.entries ?? []);
  const warning = concern ? concernReply(concern, voiceOf(turn)) : '';
  const text =
    joinParagraphs([warning, meals.text, saved?.text ?? '', memory.text, answer?.text ?? '']) ||
    freeReply?.text ||
    (remark && tell(turn, remark));
  if (!text) return null;

  // A reply about memory may quote, repeat or take back any item.
  const heldIds = turn.account.memory.map(({ id }) => id);
  const asked = userMessage(turn);
  const reply: Draft<'chatMessage'> = {
    ...asked,
    id: replyIdFor(asked.id),
    role: 'assistant',
    text,
    replyTo: asked.id,
    cardId: meals.card?.id ?? null,
    learned: memory.learned,
    usedMemoryIds: memory.text ? heldIds : ((answer ?? freeReply)?.usedMemoryIds ?? []),
    savedUsuals: saved?.savedUsuals ?? [],
    suggestions: answer?.suggestions ?? [],
    choices: [...meals.choices, ...(saved?.choices ?? [])],
    referral: concern !== null,
  };
  return mergeChanges({ put: [asked, reply] }, meals.changes, saved?.changes ?? {}, memory.changes);
}

function liveRow<T extends Table>(rows: readonly SyncRow[], table: T, id: string | null): Row<T> | undefined {
  return rows.find((row) => row.table === table && row.id === id && !row.deleted) as Row<T> | undefined;
}

/** A reply is always read back from its rows, so that the first answer and a repeat cannot differ. */
export function replyFrom(rows: readonly SyncRow[], messageId: string): Reply {
  const {
    text = '',
    cardId = null,
    learned = [],
    referral = false,
  } = liveRow(rows, 'chatMessage', replyIdFor(messageId)) ?? {};
  const proposedEntries = liveRow(rows, 'card', cardId)?.entries ?? [];
  return { text, proposedEntries, learned, referral, failed: false };
}

export function failureReply(turn: Turn, hasModel = false): Reply {
  const canSee = hasModel && turn.account.preferences.modelConsent === 'granted';
  const text = needsSight(turn.request) && !canSee ? photoSentence(turn, 'needsModel') : tell(turn, 'failed');
  return { text, proposedEntries: [], learned: [], referral: false, failed: true };
}
