import { isMeasured } from '@tracker/core/foods/food-items';

import { baseKeyOf, type CatalogueFood } from '../catalogue';
import { hasPart, isAlreadyIn } from '../dish-parts';
import { isKind } from '../food-kinds';
import type { FoodMention } from '../mention';
import { weigh } from '../portions';
import { amountOf } from './amounts';
import type { FoodPhrase } from './gather-phrases';
import type { Language } from './language';
import type { Lexicon } from './lexicon';
import { is, only } from './token';

export interface CoursePart {
  phrase: FoodPhrase;
  role: Exclude<FoodMention['role'], 'main'>;
}

/** A food with what was added to it, cooked with it or left off it. `main` is missing for a lone "no roll". */
export interface Course {
  main: FoodPhrase | undefined;
  parts: CoursePart[];
}

const COOKING_FATS = /(oil|butter|margarine|ghee|lard|tallow|shortening|spray)/;
const LEAST_SHARE_OF_DISH = 0.4;
const LEAST_DISH_GRAMS = 60;
const MOST_TOPPING_PORTIONS = 2;
// In 100 g. A porridge below this has its milk in it already.
const MADE_UP_KCAL = 200;

const SETS = /^(teishoku|bento|biandang|dosirak|baekban|bibimbap)|(curry-rice|don|deopbap)$/;

export function headFood({ tokens }: FoodPhrase, language: Language): CatalogueFood | undefined {
  return only(tokens, 'food').at(language.headFirst ? 0 : -1)?.listed;
}

/** It has no amount or figure of its own. */
export function isBare({ tokens, later }: FoodPhrase): boolean {
  return ![...tokens, ...later].some((token) => is(token, 'number', 'unit', 'size', 'figure'));
}

function isTopping(food: CatalogueFood | undefined): boolean {
  return isKind(food, 'seasoning', 'fat', 'cheese') || (food !== undefined && baseKeyOf(food) === 'milk');
}

/** Nobody measures meat alone by the cup: "a cup of beef, rice and vegetables" is one mixture. */
function isInSameCup(phrase: FoodPhrase, { main, parts }: Course, language: Language): boolean {
  const isCupful = only(main?.tokens ?? [], 'unit').some(({ unit }) => unit === 'cup');
  const isListed = phrase.joiner === 'and' || (phrase.joiner === 'comma' && phrase.closers.includes('and'));
  return (
    isCupful &&
    isListed &&
    isBare(phrase) &&
    parts.every(({ role }) => role === 'ingredient') &&
    isKind(main && headFood(main, language), 'protein') &&
    isKind(headFood(phrase, language), 'starch', 'vegetable')
  );
}

/** In "cauliflower cooked in butter, and a yogurt" the list of what it was cooked in has ended. */
function closesParts({ parts }: Course, next: CatalogueFood | undefined, language: Language): boolean {
  const last = parts.at(-1);
  if (last?.role !== 'ingredient' || !isKind(headFood(last.phrase, language), 'fat')) return false;
  return (parts.length === 1 && last.phrase.closers[0] === 'comma') || !isKind(next, 'vegetable');
}

function roleOf(phrase: FoodPhrase, course: Course | undefined, lexicon: Lexicon): FoodMention['role'] {
  const { language } = lexicon;
  const { joiner, closers, tokens } = phrase;
  if (joiner === 'without' || closers[0] === 'omitted') return 'without';
  const food = headFood(phrase, language);
  // In "pasta with tomato sauce and meat" the list began inside the dish's name.
  const isListOpen = only(course?.main?.tokens ?? [], 'food').some(
    (token) => lexicon.partsAt(token.atoms) > 0,
  );
  const lastRole = course?.parts.at(-1)?.role ?? (isListOpen ? 'addition' : undefined);
  if (lastRole === 'without' && (joiner === 'or' || (joiner === 'and' && isTopping(food) && isBare(phrase))))
    return 'without';
  if (!course?.main || (course.main.sentence !== phrase.sentence && !isTopping(food))) return 'main';
  const dish = headFood(course.main, language);
  if (joiner === 'cookedIn' && isKind(dish, 'fruit')) return 'ingredient';
  const isServedApart =
    (isKind(food, 'filled', 'dish') && !(dish && food && isAlreadyIn(dish, food))) ||
    only(tokens, 'unit').some(({ unit }) => ['glass', 'mug', 'bottle', 'can', 'carton'].includes(unit)) ||
    (isKind(food, 'drink') && !isTopping(food) && food?.key !== 'water');
  const isFilledDish = isKind(dish, 'filled') || dish?.group === 'salads';
  const isInDish =
    isFilledDish ||
    joiner === 'madeOf' ||
    joiner === 'cookedIn' ||
    (joiner === 'with' && dish && food && hasPart(dish, food));
  // A side with an amount of its own can have its own additions: "with 190 g of potatoes in butter".
  const isSide = food && !isTopping(food) && !isInDish && only(tokens, 'number', 'unit').length > 0;
  // "150 g de merluza con judías" weighs the fish alone.
  const isBesideWeighed =
    !isBare(course.main) &&
    isKind(dish, 'protein', 'starch', 'vegetable') &&
    isKind(food, 'protein', 'vegetable');
  const isMeatBesideDish = dish?.group === 'dishes-french' && !isInDish && isKind(food, 'protein');
  if (language.headFirst && joiner === 'with' && (isBesideWeighed || isMeatBesideDish)) return 'main';
  // In 定食 ご飯大盛り the rice is the set's own.
  const isItsRice =
    joiner === 'comma' &&
    dish &&
    food &&
    SETS.test(dish.key) &&
    baseKeyOf(food) === 'rice' &&
    hasPart(dish, food);
  if (isItsRice) return 'addition';
  if (isServedApart || isSide) return 'main';
  const isCookingFat =
    joiner === 'with' &&
    isKind(food, 'fat') &&
    COOKING_FATS.test(food?.key ?? '') &&
    (isKind(dish, 'vegetable') ||
      dish?.group === 'eggs' ||
      (isKind(dish, 'protein') && food?.key !== 'butter'));
  if (joiner === 'cookedIn' || joiner === 'madeOf' || (isCookingFat && isBare(phrase))) return 'ingredient';
  if (joiner === 'with' || joiner === 'on')
    return food?.key === 'water' && !isBare(phrase) ? 'main' : 'addition';
  if (joiner === 'and' && !isTopping(food) && closesParts(course, food, language)) return 'main';
  const hasOwnArticle =
    tokens.some((token) => is(token, 'article')) && !tokens.some((token) => is(token, 'unit'));
  const listsFillings =
    (isFilledDish && isKind(food, 'protein', 'cheese', 'vegetable', 'seasoning', 'fat')) ||
    (dish && food && isAlreadyIn(dish, food));
  if (!hasOwnArticle && isInSameCup(phrase, course, language)) return 'ingredient';
  if (
    (joiner === 'and' || (joiner === 'comma' && listsFillings)) &&
    lastRole &&
    lastRole !== 'without' &&
    !hasOwnArticle
  )
    return isBare(phrase) ? lastRole : 'addition';
  const isSeasoning =
    isKind(food, 'seasoning', 'fat') && (joiner === 'and' || isKind(dish, 'drink', 'cereal', 'bread'));
  return (isSeasoning && isBare(phrase)) ||
    (joiner === 'comma' && lastRole === 'addition' && isTopping(food) && !isKind(food, 'drink'))
    ? 'addition'
    : 'main';
}

/** "Milk in my coffee", "butter on toast" and チーズ抜きのバーガー name the part before its dish. */
function leadingParts(
  course: Course | undefined,
  phrase: FoodPhrase,
  language: Language,
): CoursePart[] | undefined {
  if (!course) return undefined;
  if (!course.main) return course.parts;
  const isPutOn = (phrase.joiner === 'on' || phrase.joiner === 'cookedIn') && course.parts.length === 0;
  const isReversed =
    isPutOn && isTopping(headFood(course.main, language)) && !isTopping(headFood(phrase, language));
  const dish = headFood(phrase, language);
  return isReversed && isKind(dish, 'drink', 'cereal', 'bread', 'starch') && dish?.key !== 'water'
    ? [{ phrase: course.main, role: 'addition' }]
    : undefined;
}

function isAlternative(phrase: FoodPhrase, course: Course, language: Language): boolean {
  const other = course.parts.at(-1)?.phrase ?? course.main;
  const group = headFood(phrase, language)?.group;
  return other?.closers[0] === 'or' && group !== undefined && group === headFood(other, language)?.group;
}

/** Whether a weight after a dish's last part is the whole dish's, as it is when too much for that part. */
function weighsDish(dish: CatalogueFood, { phrase, role }: CoursePart, language: Language): boolean {
  const [part, amount] = [headFood(phrase, language), amountOf(phrase.later)];
  if (!amount || !isMeasured(amount.unit) || phrase.hasLooseFigure) return false;
  if (role === 'without') return true;
  const grams = weigh(amount, { listed: part, ownPortion: null, locale: language.locale }).grams ?? 0;
  if (!part || grams < Math.min(dish.portion * LEAST_SHARE_OF_DISH, LEAST_DISH_GRAMS)) return false;
  if (isKind(part, 'drink')) return isKind(dish, 'drink') || dish.per100g.kcal < MADE_UP_KCAL;
  if (role === 'ingredient' || phrase.joiner === 'on' || isAlreadyIn(dish, part)) return true;
  if (isTopping(part)) return grams > (part.addOn ?? part.portion) * MOST_TOPPING_PORTIONS;
  return isKind(dish, 'filled', 'dish') && isKind(part, 'protein', 'vegetable');
}

/** In "a taco with beef and lettuce, weighing 102 g" the weight is the taco's. */
function withTrailingWeight(course: Course, language: Language): Course {
  const { main, parts } = course;
  const [last, dish] = [parts.at(-1), main && headFood(main, language)];
  if (!main || !last || !dish || !weighsDish(dish, last, language)) return course;
  const own = amountOf([...main.tokens, ...main.later]);
  const bare = { ...last.phrase, later: [] };
  const others = [...parts.slice(0, -1).map((part) => part.phrase), bare];
  if (isMeasured(own?.unit ?? null) || !others.every(isBare)) return course;
  return {
    main: { ...main, later: [...main.later, ...last.phrase.later] },
    parts: [...parts.slice(0, -1), { ...last, phrase: bare }],
  };
}

export function coursesOf(phrases: readonly FoodPhrase[], lexicon: Lexicon): Course[] {
  const { language } = lexicon;
  const courses: Course[] = [];
  for (const phrase of phrases) {
    const course = courses.at(-1);
    const role = roleOf(phrase, course, lexicon);
    // "Butter or margarine" is one of them.
    if (
      phrase.joiner === 'or' &&
      role !== 'without' &&
      course &&
      isBare(phrase) &&
      isAlternative(phrase, course, language)
    )
      continue;
    const leading = role === 'without' ? undefined : leadingParts(course, phrase, language);
    if (leading) courses[courses.length - 1] = { main: phrase, parts: leading };
    else if (role === 'main') courses.push({ main: phrase, parts: [] });
    else if (course) course.parts.push({ phrase, role });
    else courses.push({ main: undefined, parts: [{ phrase, role }] });
  }
  return courses.map((course) => withTrailingWeight(course, language));
}
