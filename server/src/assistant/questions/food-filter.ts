import type { Nutrition } from '@tracker/core/records/meals';
import type { DietTag } from '@tracker/core/records/vocabulary';
import { foldText } from '@tracker/core/text/cues';
import { nameWords } from '@tracker/core/text/names';

import type { CatalogueFood } from '../../foods/catalogue';
import type { Turn } from '../account-view';
import { beliefsOf, tagsRuledOut } from '../memory/beliefs';
import type { Statement } from '../memory/statements';
import { energyShare } from './budget-fit';

/** What is known of a dish's contents. */
export interface Contents {
  names: readonly string[];
  /** Null when nobody knows what some part of it contains. */
  dietTags: readonly DietTag[] | null;
  listed: readonly CatalogueFood[];
  nutrition?: Nutrition;
}

export interface FoodFilter {
  allows(dish: Contents): boolean;
  isLiked(dish: Contents): boolean;
  hasAllergy: boolean;
  /** The memory items that it rests on. */
  memoryIds: string[];
}

const LOW_CARB_SHARE = 0.25;

/** Latin words keep a space on each side, so that "ham" is not found in "hamburger". */
function searchable(text: string): string {
  return nameWords(foldText(text).key)
    .map((word) => (/[a-z]/.test(word) ? ` ${word} ` : word))
    .join('');
}

const listedWords = new WeakMap<CatalogueFood, string>();

function wordsOfListed(food: CatalogueFood): string {
  const words =
    listedWords.get(food) ??
    [food.key, ...Object.keys(food.contains ?? {}), ...Object.values(food.names).flat()]
      .map(searchable)
      .join('|');
  listedWords.set(food, words);
  return words;
}

function namesIn(belief: Statement): string[] {
  if (belief.form === 'diet') return [];
  if (belief.form === 'words') return [belief.phrase.text];
  // A whole kind of food is told by its tags: oat milk is not dairy.
  const { text, food, tags } = belief.subject;
  return tags.length > 0 ? [] : [text, ...(food ? [food.key, food.names.en[0]] : [])];
}

function mentions({ names, listed }: Contents, sought: readonly string[]): boolean {
  if (sought.length === 0) return false;
  const words = [...names.map(searchable), ...listed.map(wordsOfListed)];
  return sought.some((name) => words.some((each) => each.includes(name)));
}

/** The user's restrictions and tastes, read from their text too, since an item may arrive without tags. */
export function foodFilter({ account, request }: Turn): FoodFilter {
  const items = account.memory.filter(({ kind }) => kind === 'restriction' || kind === 'preference');
  const beliefs = items.flatMap((item) => beliefsOf(item, request.locale));
  const isLike = (belief: Statement): boolean => belief.form === 'stance' && belief.stance === 'like';
  const aversions = beliefs.filter((belief) =>
    belief.form === 'words' ? belief.kind === 'restriction' : !isLike(belief),
  );
  const ruledOut = [...items.flatMap(({ dietTags }) => dietTags), ...aversions.flatMap(tagsRuledOut)];
  const [unwanted = [], liked = []] = [aversions, beliefs.filter(isLike)].map((some) =>
    some.flatMap(namesIn).map(searchable).filter(Boolean),
  );
  const isRestricted = items.some(({ kind }) => kind === 'restriction');
  const isLowCarb = beliefs.some((belief) => belief.form === 'diet' && belief.diet === 'lowCarb');
  const isCarbHeavy = (meal: Nutrition): boolean => (energyShare(meal, 'carbG') ?? 1) > LOW_CARB_SHARE;
  return {
    allows: (dish) =>
      (dish.dietTags ? !dish.dietTags.some((tag) => ruledOut.includes(tag)) : !isRestricted) &&
      !(isLowCarb && dish.nutrition && isCarbHeavy(dish.nutrition)) &&
      !mentions(dish, unwanted),
    isLiked: (dish) => mentions(dish, liked),
    hasAllergy: beliefs.some((belief) => belief.form === 'stance' && belief.stance === 'allergy'),
    memoryIds: items.map(({ id }) => id),
  };
}
