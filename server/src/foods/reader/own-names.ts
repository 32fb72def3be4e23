import type { FoodDraft } from '@tracker/core/records/meals';

import { catalogueFood } from '../catalogue';
import type { Language } from './language';
import { Lexicon } from './lexicon';

// A message is read several times, and an account's names seldom change between messages.
const MOST_REMEMBERED = 50;
const remembered = new Map<string, Lexicon>();

function indexNames(foods: readonly FoodDraft[], language: Language): Lexicon {
  const lexicon = new Lexicon(language);
  for (const food of foods) {
    const listedNames = Object.values(catalogueFood(food.key)?.names ?? {});
    for (const name of [food.name, ...food.names]) {
      if (!listedNames.some((names) => names.includes(name)))
        lexicon.add(name, { role: 'own', foodId: food.id });
    }
  }
  return lexicon;
}

/** The names that only this user has for foods. The catalogue's own names need no second entry. */
export function ownLexicon(ownFoods: readonly FoodDraft[], language: Language): Lexicon {
  // Until it is renamed, a catalogue food may carry the loose words that first led to it.
  const named = ownFoods.filter((food) => food.origin !== 'catalogue' || food.names.length > 0);
  const contents = JSON.stringify([language.locale, named.map(({ id, name, names }) => [id, name, names])]);
  const lexicon = remembered.get(contents) ?? indexNames(named, language);
  if (remembered.size >= MOST_REMEMBERED) remembered.clear();
  remembered.set(contents, lexicon);
  return lexicon;
}
