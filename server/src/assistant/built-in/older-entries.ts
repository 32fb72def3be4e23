import type { Message } from '@tracker/core/messages/message';
import { timeHints } from '@tracker/core/messages/tokens';
import { whenOf } from '@tracker/core/messages/when';

import type { Turn } from '../account-view';
import { mealAt } from '../meals/earlier-meals';
import type { Likeness } from '../meals/item-foods';
import { entryTarget, recentEntries } from '../meals/targets';
import type { Edit, Revision } from '../reading';
import { hasCue, namedParts, type Instruction } from './instructions';
import { editsFor } from './item-edits';
import { matchesOf, matchPart } from './item-matches';
import { saysAte, tokensOf } from './texts';

const ENTRIES_SEARCHED = 20;

/** "The burrito was 650 kcal" corrects the diary, whereas "lunch was a 650 kcal burrito" adds to it. */
function asksForChange(message: Message, instructions: Instruction[]): boolean {
  if (hasCue(instructions, 'erase')) return true;
  if (saysAte(message)) return false;
  const opensWithMeal = timeHints(message.tokens.slice(0, 2)).some(({ slot }) => slot);
  const givesFigure = tokensOf(message, 'measure').length > 0 && !opensWithMeal;
  return hasCue(instructions, 'fix', 'swap') || (hasCue(instructions, 'is') && givesFigure);
}

/** Changes an entry that the message names by a food or by its time: "delete the pizza", "delete lunch". */
export function reviseOlderEntry(message: Message, instructions: Instruction[], turn: Turn): Revision | null {
  const instruction = instructions.find(
    (each) => namedParts(each).length > 0 || tokensOf(each.rest, 'time').length > 0,
  );
  if (!instruction || !asksForChange(message, instructions)) return null;
  const isErasing = instruction.cues.has('erase');
  const when = whenOf(timeHints(instruction.rest.tokens), turn.request);
  const parts = namedParts(instruction);
  // With a day named, "the pasta" can be that day's spaghetti.
  const naming: Likeness[] = when.day || isErasing ? ['same', 'akin'] : ['same'];
  const isOnDay = ({ day }: { day: string }): boolean =>
    when.day ? day === when.day : isErasing || day === turn.today;
  const entries =
    parts.length > 0
      ? recentEntries(turn).filter(isOnDay)
      : mealAt({ ...when, day: when.day ?? turn.today }, turn);

  for (const entry of entries.slice(0, ENTRIES_SEARCHED)) {
    const target = entryTarget(entry, turn);
    if (!target) continue;
    if (parts.length > 0 && !parts.some((part) => naming.includes(matchPart(part, target, turn).likeness)))
      continue;
    const edits: Edit[] =
      parts.length === 0 && isErasing
        ? [{ kind: 'cancel' }]
        : editsFor(instruction, matchesOf(instruction, target, turn), target, turn);
    if (edits.length > 0) return { target: target.ref, edits };
  }
  return null;
}
