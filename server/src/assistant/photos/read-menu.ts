import { readFoods } from '../../foods/read-foods';
import type { Turn } from '../account-view';
import { EMPTY_READING, type Reading } from '../reading';
import { printedDishes } from './menu-lines';

/** A menu's recognised lines, read with no model. A dish's name alone gives its numbers. */
export function readMenu({ request, account }: Turn): Reading {
  const menu = printedDishes(request.text).map((dish) => ({
    ...dish,
    foods: readFoods(dish.name, request.locale, account.foods),
    dietTags: [],
  }));
  return { ...EMPTY_READING, menu };
}
