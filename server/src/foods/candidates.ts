import { currentFood, unmergedFoods } from '@tracker/core/foods/merged-foods';
import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';
import { normaliseDigits } from '@tracker/core/text/numbers';

import { catalogueFood, familyOf, type CatalogueFood } from './catalogue';
import { readFoods } from './read-foods';
import { atomsIn, only } from './reader/token';
import { tokenise } from './reader/tokenise';

export interface Candidates {
  catalogue: CatalogueFood[];
  own: FoodDraft[];
}

const MAX_CATALOGUE = 40;
const MAX_OWN = 40;

/** The foods that a model should choose among for this message, the likeliest first. */
export function findCandidates(text: string, locale: Locale, ownFoods: readonly FoodDraft[]): Candidates {
  const refs = readFoods(text, locale, ownFoods).map((mention) => mention.food);
  const { tokens, lexicon } = tokenise(normaliseDigits(text), locale, ownFoods);
  const named = only(tokens, 'food');
  const read = refs.flatMap((ref) => (ref.kind === 'catalogue' ? (catalogueFood(ref.key) ?? []) : []));
  const meant = [...read, ...named.map((token) => token.listed)];
  const words = new Set(lexicon.contentWords(atomsIn(tokens)));
  const sharingWords = named
    .flatMap((token) => lexicon.namesHeadedBy(lexicon.headWord(token.atoms)))
    .filter((name) => name.words.filter((word) => words.has(word)).length > 1);
  const nearest = new Set([...meant, ...meant.flatMap(familyOf), ...sharingWords.map((name) => name.listed)]);
  const catalogue = [...nearest].slice(0, MAX_CATALOGUE);

  const keys = new Set(catalogue.map((food) => food.key));
  const matched = [
    ...only(tokens, 'own').map((token) => token.foodId),
    ...ownFoods.filter((food) => keys.has(food.key)).map((food) => food.id),
  ];
  // Only a model can tell that new words mean a food which the catalogue lacks, so it sees those too.
  const unlisted = unmergedFoods(ownFoods).filter((food) => !catalogueFood(food.key));
  const own = new Set([
    ...matched.flatMap((id) => currentFood(id, ownFoods) ?? []),
    ...unlisted.toReversed(),
  ]);
  return { catalogue, own: [...own].slice(0, MAX_OWN) };
}
