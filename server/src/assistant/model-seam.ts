import { parseMessage } from '@tracker/core/messages/message';
import { foldText } from '@tracker/core/text/cues';

import { findSource } from '../foods/food-sources';
import type { Turn } from './account-view';
import { resolveContextOf } from './meals/served';
import type { MealPart, Reading } from './reading';

/**
 * Reads a message or a photo with a model, given what the built-in reader made of it. Null means that it
 * failed or timed out, which costs the user nothing. No lock is held while it runs.
 */
export type ModelReader = (turn: Turn, builtIn: Reading) => Promise<Reading | null>;

function isFamiliar(part: MealPart, turn: Turn): boolean {
  if (part.kind === 'food') return findSource(part.mention, resolveContextOf(turn))?.isOwn ?? false;
  return part.kind !== 'usual' || part.usualIds.length === 1;
}

function saidIn(part: MealPart): string {
  if (part.kind === 'food') return part.mention.said;
  return part.kind === 'usual' ? part.said : '';
}

/** True when the message holds nothing but amounts, and foods or usuals that this user already has. */
function holdsOnlyFamiliarFood(turn: Turn, { meals, concern, question, memory }: Reading): boolean {
  const parts = meals.flatMap((meal) => meal.parts);
  if (parts.length === 0 || concern || question || memory.learn.length > 0) return false;
  const { key, tokens } = parseMessage(turn.request.text, turn.request.locale);
  const named = foldText(parts.map(saidIn).join(' ')).key;
  return (
    parts.every((part) => isFamiliar(part, turn)) &&
    tokens.every(({ kind, start, end }) => kind !== 'word' || named.includes(key.slice(start, end)))
  );
}

/** Whether a message goes to the model, when one is configured. */
export function needsModel(turn: Turn, builtIn: Reading): boolean {
  return turn.account.preferences.modelConsent === 'granted' && !holdsOnlyFamiliarFood(turn, builtIn);
}
