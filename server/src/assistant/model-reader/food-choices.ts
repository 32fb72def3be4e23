import { macroMismatch } from '@tracker/core/diary/nutrition';
import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';
import { looseNameKey, nameKey, nameWords } from '@tracker/core/text/names';

import { findCandidates } from '../../foods/candidates';
import { catalogueFood, localName, type CatalogueFood } from '../../foods/catalogue';
import type { FoodRef } from '../../foods/mention';
import { readFoods } from '../../foods/read-foods';
import { InvalidAnswer } from '../../model/model';
import type { Turn } from '../account-view';
import { earlierCards } from '../history';
import type { NewFood } from './answer-schema';
import { Shortlist } from './shortlist';

interface FoodAnswer {
  said: string;
  id: string | null;
  newFood: NewFood | null;
}

type Estimate = Extract<FoodRef, { kind: 'new' }>;

// A little over 100, for rounding.
const MOST_MACRO_GRAMS = 103;

function checkPlausible({ englishName, per100g, dietTags }: NewFood): void {
  const mismatch = macroMismatch(per100g);
  const cause = mismatch?.likelyCause;
  const isUnexplained = cause === null || (cause === 'alcohol' && !dietTags?.includes('alcohol'));
  if (isUnexplained || per100g.proteinG + per100g.carbG + per100g.fatG > MOST_MACRO_GRAMS) {
    throw new InvalidAnswer(`The energy and macros of ${JSON.stringify(englishName)} cannot both be right.`);
  }
}

function ownFoodCalled(name: string, foods: readonly FoodDraft[]): FoodDraft | undefined {
  const key = nameKey(name);
  return foods.find((food) => [food.key, ...[food.name, ...food.names].map(nameKey)].includes(key));
}

/** The catalogue food that accounts for every word of the name, and does not merely resemble it. */
function listedFoodCalled(name: string, locale: Locale): CatalogueFood | undefined {
  const [only, other] = readFoods(name, locale, []);
  const listed = only?.food.kind === 'catalogue' && !other ? catalogueFood(only.food.key) : undefined;
  const names = listed?.names[locale] ?? [];
  const known = new Set(names.flatMap(nameWords));
  const isSame =
    names.some((each) => looseNameKey(each) === looseNameKey(name)) ||
    nameWords(name).every((word) => known.has(word));
  return isSame ? listed : undefined;
}

/** The foods that a model is offered for one message, and what its choice of each comes to. */
export class FoodChoices {
  readonly shown: { ownFoods: object[]; catalogue: object[] };
  private readonly own: Shortlist<FoodDraft>;

  constructor(private readonly turn: Turn) {
    const { text, locale } = turn.request;
    const { own, catalogue } = findCandidates(text, locale, turn.account.foods);
    this.own = new Shortlist('food', own);
    this.shown = {
      ownFoods: this.own.show(({ name, names }) => ({ names: [name, ...names] })),
      catalogue: catalogue.map((food) => ({
        id: food.key,
        names: [...new Set([food.names.en[0], localName(food, locale) ?? food.names.en[0]])],
      })),
    };
  }

  /** Reads the foods of one answer. A new food's first estimate stands, in it and in unconfirmed cards. */
  reader(): (food: FoodAnswer) => FoodRef {
    const estimates = this.pendingEstimates();
    return ({ said, id, newFood }) => {
      if (id !== null) {
        return catalogueFood(id)
          ? { kind: 'catalogue', key: id }
          : { kind: 'own', foodId: this.own.pick(id).id };
      }
      if (!newFood) return { kind: 'unplaced' };
      const { englishName, ...numbers } = newFood;
      const known =
        this.known(englishName, 'en', estimates) ?? this.known(said, this.turn.request.locale, estimates);
      if (known) return known;
      checkPlausible(newFood);
      const key = nameKey(englishName);
      const estimate: Estimate = { kind: 'new', key, ...numbers };
      estimates.set(key, estimate);
      return estimate;
    };
  }

  private known(name: string, locale: Locale, estimates: ReadonlyMap<string, Estimate>): FoodRef | undefined {
    const own = ownFoodCalled(name, this.turn.account.foods);
    if (own) return { kind: 'own', foodId: own.id };
    const listed = listedFoodCalled(name, locale);
    return listed ? { kind: 'catalogue', key: listed.key } : estimates.get(nameKey(name));
  }

  private pendingEstimates(): Map<string, Estimate> {
    const pending = earlierCards(this.turn).filter(({ status }) => status === 'pending');
    const estimates = new Map<string, Estimate>();
    for (const food of pending.flatMap((card) => card.foods)) {
      const { key, name, origin, portionGrams, dietTags } = food;
      if (origin !== 'model' || portionGrams === null) continue;
      const estimate: Estimate = { kind: 'new', key, per100g: food, portionGrams, dietTags };
      estimates.set(key, estimate).set(nameKey(name), estimate);
    }
    return estimates;
  }
}
