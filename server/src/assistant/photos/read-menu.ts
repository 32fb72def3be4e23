import { foldText } from '@tracker/core/text/cues';

import { findSource } from '../../foods/food-sources';
import { readFoods } from '../../foods/read-foods';
import type { Turn } from '../account-view';
import { resolveContextOf } from '../meals/served';
import { tagsNamedIn } from '../memory/beliefs';
import { EMPTY_READING, type MenuDish, type Reading } from '../reading';
import { printedDishes, type PrintedDish } from './menu-lines';

/** The name gives the numbers. The description only tells what else the dish contains. */
function dishFrom({ name, description }: PrintedDish, turn: Turn): MenuDish {
  const context = resolveContextOf(turn);
  const read = (words: string): MenuDish['foods'] => readFoods(words, context.locale, context.ownFoods);
  const described = read(description).filter(({ role }) => role !== 'without');
  const dietTags = [
    ...described.flatMap((mention) => findSource(mention, context)?.food.dietTags ?? []),
    ...tagsNamedIn(foldText(`${name}, ${description}`).key),
  ];
  return { name, foods: read(name), dietTags };
}

/** A menu's recognised lines, read with no model. */
export function readMenu(turn: Turn): Reading {
  return { ...EMPTY_READING, menu: printedDishes(turn.request.text).map((dish) => dishFrom(dish, turn)) };
}
