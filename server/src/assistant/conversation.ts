import type { ChatRequest } from '@tracker/core/api/chat';
import { confirmCard, discardCard } from '@tracker/core/cards/confirm';
import { localDay } from '@tracker/core/diary/days';
import { readPreferences } from '@tracker/core/records/preference-rows';
import {
  TABLE_FIELDS,
  type Card,
  type ChatMessage,
  type Draft,
  type Row,
  type RowRef,
  type SyncRow,
  type Table,
} from '@tracker/core/records/rows';
import type { Locale } from '@tracker/core/records/vocabulary';
import { rowKey, stampChanges, type Changes } from '@tracker/core/sync/changes';

import type { Turn } from './account-view';
import { readMessage } from './built-in/read-message';
import { composeReply, failureReply, replyFrom, type Reply } from './compose-reply';
import { earlierCards } from './history';
import type { Reading } from './reading';

export interface ConversationOptions {
  locale?: Locale;
  /** When the messages are written, until `sentAt` is changed. */
  sentAt?: string;
  timeZone?: string;
}

/** An account and its chat in memory: the route's work without its database. */
export class Conversation {
  locale: Locale;
  sentAt: string;
  timeZone: string;
  private readonly stored = new Map<string, SyncRow>();
  private sent = 0;

  constructor({
    locale = 'en',
    sentAt = '2027-01-06T20:00:00.000Z',
    timeZone = 'UTC',
  }: ConversationOptions = {}) {
    this.locale = locale;
    this.sentAt = sentAt;
    this.timeZone = timeZone;
  }

  readonly find = (ref: RowRef): SyncRow | undefined => this.stored.get(rowKey(ref));

  rows<T extends Table>(table: T): Row<T>[] {
    return [...this.stored.values()].filter((row) => row.table === table && !row.deleted) as Row<T>[];
  }

  write(changes: Changes): SyncRow[] {
    const rows = stampChanges(changes, this.find, Date.parse(this.sentAt));
    for (const row of rows) this.stored.set(rowKey(row), row);
    return rows;
  }

  /** Stores a row as a device would send it, with the fields left out at their defaults. */
  add(table: Table, fields: object & { id?: string }): this {
    const id = fields.id ?? `${table}-${this.stored.size}`;
    this.write({ put: [{ ...TABLE_FIELDS[table].parse(fields), table, id } as Draft] });
    return this;
  }

  /** The next message, with the account as the route would load it. */
  turn(text: string, overrides: Partial<ChatRequest> = {}): Turn {
    const { locale, sentAt, timeZone } = this;
    const request = { id: `message-${this.sent}`, text, locale, sentAt, timeZone, ...overrides };
    const account = {
      userId: 'user',
      preferences: readPreferences(this.rows('preference')),
      targets: this.rows('target'),
      usuals: this.rows('usualMeal'),
      foods: this.rows('food'),
      memory: this.rows('memoryItem'),
      entries: this.rows('mealEntry'),
      health: this.rows('healthDaily'),
      messages: this.rows('chatMessage'),
      cards: this.rows('card'),
    };
    return { request, today: localDay(request.sentAt, request.timeZone), account };
  }

  /** `reading` stands in for the built-in reader's. */
  say(
    text: string,
    overrides: Partial<ChatRequest> = {},
    reading?: Reading,
  ): Reply & { message?: ChatMessage } {
    const turn = this.turn(text, overrides);
    this.sent += 1;
    const changes = composeReply(turn, reading ?? readMessage(turn));
    if (!changes) return failureReply(turn);
    const rows = this.write(changes);
    const message = rows.find((row): row is ChatMessage => 'replyTo' in row && row.replyTo !== null);
    return { ...replyFrom([...rows, ...this.rows('card')], turn.request.id), message };
  }

  latestCard(): Card {
    const [card] = earlierCards(this.turn('', { id: 'unsent' }));
    if (!card) throw new Error('No card has been put up');
    return card;
  }

  confirm(card: Card = this.latestCard()): void {
    this.write(confirmCard(card, this.find));
  }

  discard(card: Card = this.latestCard()): void {
    this.write(discardCard(card));
  }
}
