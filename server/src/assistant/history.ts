import { cardIdFor } from '@tracker/core/records/ids';
import type { Card, ChatMessage } from '@tracker/core/records/rows';

import type { Turn } from './account-view';

/** The cards before this message, newest first. The device may already have made this one's and later ones'. */
export function earlierCards({ request, account }: Turn): Card[] {
  if (account.cards.length === 0) return [];
  const ownId = cardIdFor(request.id);
  const positions = new Map(account.messages.map((message, position) => [message.cardId, position]));
  const positionOf = (card: Card): number => positions.get(card.id) ?? -1;
  return account.cards
    .filter((card) => card.id !== ownId && card.createdAt <= request.sentAt)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || positionOf(b) - positionOf(a));
}

export function lastReply({ account }: Turn): ChatMessage | undefined {
  return account.messages.findLast((message) => message.role === 'assistant');
}

/** The turn that the last reply answered, with the conversation as it was then. */
export function previousTurn(turn: Turn): Turn | null {
  const { request, account } = turn;
  const askedId = lastReply(turn)?.replyTo;
  const position = account.messages.findIndex((message) => message.id === askedId);
  const asked = account.messages[position];
  if (!asked) return null;
  return {
    ...turn,
    request: { ...request, id: asked.id, text: asked.text, sentAt: asked.createdAt },
    account: { ...account, messages: account.messages.slice(0, position) },
  };
}

export function minutesSince(instant: string, { request }: Turn): number {
  return (Date.parse(request.sentAt) - Date.parse(instant)) / 60_000;
}
