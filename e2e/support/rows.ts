import { localDay, shiftDay } from '@tracker/core/diary/days';

/** Test browsers run in UTC. */
export function daysAgo(days: number): string {
  return shiftDay(localDay(new Date(), 'UTC'), -days);
}

export const ONBOARDED = { table: 'preference', id: 'onboarded', onboarded: true };

export const SHAKE = {
  table: 'usualMeal',
  id: 'shake',
  name: 'shake',
  aliases: [],
  kcal: 130,
  proteinG: 25,
  carbG: 3,
  fatG: 2,
};

export function mealRow(name: string, kcal: number, day = daysAgo(0), fields: object = {}): object {
  return { table: 'mealEntry', id: `${day}-${name}`, name, kcal, eatenAt: `${day}T00:00:00Z`, ...fields };
}
