import { roundTenth } from '@tracker/core/diary/nutrition';
import { currentFood } from '@tracker/core/foods/merged-foods';
import { foodIdFor } from '@tracker/core/records/ids';
import { MAX_NAME_LENGTH } from '@tracker/core/records/limits';
import type { FoodDraft, Nutrition } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';
import { nameKey } from '@tracker/core/text/names';

import { catalogueFood, localName, portionOf, type CatalogueFood } from './catalogue';
import type { FoodMention } from './mention';

export interface ResolveContext {
  userId: string;
  locale: Locale;
  ownFoods: readonly FoodDraft[];
}

/** The one Food that gives a mention its numbers. */
export interface FoodSource {
  food: FoodDraft;
  isOwn: boolean;
  /** Its catalogue record, for household units and parts. */
  listed: CatalogueFood | undefined;
  /** What this message's items call it. */
  name: string;
}

export function nameFromWords(said: string): string {
  return said.trim().slice(0, MAX_NAME_LENGTH);
}

function listedNames(listed: CatalogueFood): string[] {
  return Object.values(listed.names).flat();
}

function ownByKey(key: string, ownFoods: readonly FoodDraft[]): FoodDraft | undefined {
  return ownFoods.find((food) => food.key === key);
}

/** A Food that was scanned or typed under one of this catalogue food's names is that food. */
function ownByListedName(listed: CatalogueFood, ownFoods: readonly FoodDraft[]): FoodDraft | undefined {
  const unlisted = ownFoods.filter((food) => !catalogueFood(food.key));
  if (unlisted.length === 0) return undefined;
  const keys = new Set(Object.values(listed.names).map(([name = '']) => nameKey(name)));
  return unlisted.find((food) => keys.has(food.key));
}

function ownSource(named: FoodDraft, meant: CatalogueFood | undefined, context: ResolveContext): FoodSource {
  const food = currentFood(named.id, context.ownFoods) ?? named;
  const listed = catalogueFood(food.key);
  // A name that the user chose stays as it is; the catalogue's follows their language.
  const translated = listed && listedNames(listed).includes(food.name) && food.names.length === 0;
  const name = translated ? (localName(listed, context.locale) ?? food.name) : food.name;
  return { food, isOwn: true, listed: listed ?? meant, name };
}

export function draftFood(
  {
    key,
    name,
    basis,
    portionGrams,
    dietTags,
    origin,
  }: Pick<FoodDraft, 'key' | 'name' | 'basis' | 'portionGrams' | 'dietTags' | 'origin'>,
  { kcal, proteinG, carbG, fatG }: Nutrition,
  userId: string,
): FoodDraft {
  return {
    id: foodIdFor(userId, key),
    key,
    name,
    basis,
    kcal,
    proteinG,
    carbG,
    fatG,
    dietTags,
    origin,
    portionGrams: portionGrams === null ? null : roundTenth(portionGrams),
    names: [],
    mergedInto: null,
  };
}

export function catalogueSource(listed: CatalogueFood, said: string, context: ResolveContext): FoodSource {
  const { locale, ownFoods, userId } = context;
  const own = ownByListedName(listed, ownFoods) ?? ownByKey(listed.key, ownFoods);
  if (own) return ownSource(own, listed, context);
  const name = localName(listed, locale) ?? (nameFromWords(said) || listed.names.en[0]);
  const { key, tags: dietTags, per100g } = listed;
  const portionGrams = portionOf(listed, locale);
  const food = draftFood(
    { key, name, portionGrams, dietTags, basis: '100g', origin: 'catalogue' },
    per100g,
    userId,
  );
  return { food, isOwn: false, listed, name };
}

/** The user's own Food comes before the catalogue, and the catalogue before a model's estimate. */
export function findSource({ food: ref, said }: FoodMention, context: ResolveContext): FoodSource | null {
  if (ref.kind === 'own') {
    const own = context.ownFoods.find((food) => food.id === ref.foodId);
    return own ? ownSource(own, undefined, context) : null;
  }
  const key = ref.kind === 'unplaced' ? nameKey(said) : ref.key;
  const listed = ref.kind === 'unplaced' ? undefined : catalogueFood(key);
  if (listed) return catalogueSource(listed, said, context);
  const own = ownByKey(key, context.ownFoods);
  if (own) return ownSource(own, undefined, context);
  if (ref.kind !== 'new') return null;
  const name = nameFromWords(said) || key;
  const fields = { key, name, portionGrams: ref.portionGrams, dietTags: ref.dietTags };
  const food = draftFood({ ...fields, basis: '100g', origin: 'model' }, ref.per100g, context.userId);
  return { food, isOwn: false, listed: undefined, name };
}
