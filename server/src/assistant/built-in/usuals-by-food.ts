import { currentFood } from '@tracker/core/foods/merged-foods';
import type { Language } from '@tracker/core/messages/language';
import type { UsualMeal } from '@tracker/core/records/rows';

import { baseKeyOf, catalogueFood } from '../../foods/catalogue';
import type { Turn } from '../account-view';
import { foodsIn } from './texts';

// Most kinds of a food end in its name, as green tea does. These do not.
const OTHER_KINDS: Record<string, readonly string[] | undefined> = {
  coffee: [
    'espresso',
    'americano',
    'latte',
    'cappuccino',
    'flat-white',
    'mocha',
    'macchiato',
    'cortado',
    'cold-brew',
    'cafe-con-leche',
  ],
};

function isKindOf(key: string, kind: string): boolean {
  const listed = catalogueFood(key);
  const keys = listed ? [key, baseKeyOf(listed)] : [key];
  return keys.some((each) => each === kind || each.endsWith(`-${kind}`) || OTHER_KINDS[kind]?.includes(each));
}

function keysIn(text: string, language: Language, turn: Turn): string[] {
  return foodsIn(text, language, turn).flatMap(({ food }) => {
    if (food.kind === 'own') return currentFood(food.foodId, turn.account.foods)?.key ?? [];
    return 'key' in food ? food.key : [];
  });
}

/** "My usual coffee", when no usual is called that: those whose first food is a coffee. */
export function usualsByFood(said: string, language: Language, turn: Turn): UsualMeal[] {
  const { usuals, foods } = turn.account;
  const [kind, ...others] = keysIn(said, language, turn);
  if (!kind || others.length > 0) return [];
  return usuals.filter(({ name, items: [first] }) => {
    const food = first?.foodId ? currentFood(first.foodId, foods) : undefined;
    const [key] = food ? [food.key] : keysIn(first?.name ?? name, language, turn);
    return key !== undefined && isKindOf(key, kind);
  });
}
