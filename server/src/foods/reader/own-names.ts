import type { FoodDraft } from '@tracker/core/records/meals';

import { catalogueFood } from '../catalogue';
import type { Language } from './language';
import { Lexicon } from './lexicon';

/** The names that only this user has for foods. The catalogue's own names need no second entry. */
export function ownLexicon(ownFoods: readonly FoodDraft[], language: Language): Lexicon {
  const lexicon = new Lexicon(language);
  for (const food of ownFoods) {
    // Until it is renamed, a catalogue food may carry the loose words that first led to it.
    if (food.origin === 'catalogue' && food.names.length === 0) continue;
    const listedNames = Object.values(catalogueFood(food.key)?.names ?? {});
    for (const name of [food.name, ...food.names]) {
      if (!listedNames.some((names) => names.includes(name)))
        lexicon.add(name, { role: 'own', foodId: food.id });
    }
  }
  return lexicon;
}
