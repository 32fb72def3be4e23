import { localeFor, type Language } from '@tracker/core/messages/language';
import { messageIn, type Message } from '@tracker/core/messages/message';
import type { Token } from '@tracker/core/messages/tokens';
import { sliceText, type Span } from '@tracker/core/text/cues';

import type { FoodMention } from '../../foods/mention';
import { readFoods } from '../../foods/read-foods';
import type { Turn } from '../account-view';
import { TALK_WORDS } from './words/all';

export function partOfMessage(message: Message, start: number, end = message.text.length): Message {
  if (start === 0 && end === message.text.length) return message;
  return messageIn(message.language, sliceText(message, start, end));
}

/** Overwrites spans with spaces, the first of each with `mark`, so that other spans still hold. */
export function blanked(text: string, spans: readonly Span[], mark = ' '): string {
  const characters = text.split('');
  for (const { start, end } of spans)
    characters.fill(' ', start, end).fill(mark, start, Math.min(start + 1, end));
  return characters.join('');
}

export function without(message: Message, spans: readonly Span[], mark = ' '): Message {
  if (spans.length === 0) return message;
  const [text, key] = [blanked(message.text, spans, mark), blanked(message.key, spans, mark)];
  return messageIn(message.language, { text, key });
}

export function tokensOf({ tokens }: Message, ...kinds: Token['kind'][]): Token[] {
  return tokens.filter(({ kind }) => kinds.includes(kind));
}

export function numbersIn({ tokens }: Message): number[] {
  return tokens.flatMap((token) => (token.kind === 'number' ? [token.value] : []));
}

export function foodsIn(text: string, language: Language, { request, account }: Turn): FoodMention[] {
  return /[^\s,.]/.test(text) ? readFoods(text, localeFor(language, request.locale), account.foods) : [];
}

export function isPlaced({ food }: FoodMention): boolean {
  return food.kind !== 'unplaced';
}

export function namesFood(text: string, language: Language, turn: Turn): boolean {
  return foodsIn(text, language, turn).some(isPlaced);
}

export function isBreak({ kind }: Token): boolean {
  return kind === 'stop' || kind === 'joiner';
}

export function saysAte({ key, language }: Message): boolean {
  return TALK_WORDS[language].eating.ate.test(key);
}
