import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';
import { nameKey } from '@tracker/core/text/names';

import { CATALOGUE } from './catalogue';
import type { FoodMention } from './mention';

/** The foods in one eating occasion's words, in order. */
export function readFoods(text: string, locale: Locale, ownFoods: readonly FoodDraft[]): FoodMention[] {
  return text.split(/,| and /).flatMap((part): FoodMention[] => {
    const said = part.trim();
    const key = nameKey(said.replace(/^an? /, ''));
    const own = ownFoods.find((food) => nameKey(food.name) === key);
    const listed = CATALOGUE.find((food) => food.names[locale]?.some((name) => nameKey(name) === key));
    const rest = { said, amount: null, stated: null, role: 'main' } as const;
    if (own) return [{ ...rest, food: { kind: 'own', foodId: own.id } }];
    return listed ? [{ ...rest, food: { kind: 'catalogue', key: listed.key } }] : [];
  });
}
