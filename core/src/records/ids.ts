import { parse, v5 } from 'uuid';

// Part of the stored format: changing it would give every Food a twin.
const NAMESPACE = parse('6f1c0d52-8a0b-4f6e-9d3c-5b7e2a94c1d8');

/** The same parts give the same id on every device and on the server. */
export function derivedId(...parts: (string | number)[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}

export function foodIdFor(userId: string, foodKey: string): string {
  return derivedId('food', userId, foodKey);
}

export function cardIdFor(messageId: string): string {
  return derivedId('card', messageId);
}

export function replyIdFor(messageId: string): string {
  return derivedId('reply', messageId);
}

export function entryIdFor(cardId: string, position: number): string {
  return derivedId('entry', cardId, position);
}
