import { expect, it } from 'vitest';

import { renameUsual } from '../rename-usual';
import type { Usual } from '../usual-names';

function usual(name: string, ...aliases: string[]): Usual {
  return { table: 'usualMeal', id: name, name, aliases, items: [], kcal: 1, proteinG: 0, carbG: 0, fatG: 0 };
}

const [shake, oats, wrap] = [usual('shake'), usual('oats', 'breakfast', 'porridge'), usual('wrap')];
const ALL = [shake, oats, wrap];

it('keeps the id, and drops blank and repeated aliases', () => {
  const { changes } = renameUsual(shake, ' Gym shake ', ['', ' whey', 'whey ', 'GYM  SHAKES', 'shake'], ALL);
  expect(changes).toEqual({ put: [{ ...shake, name: 'Gym shake', aliases: ['whey', 'shake'] }], remove: [] });
});

it('replaces a usual whose name is taken, and takes only the alias from another', () => {
  const { changes } = renameUsual(shake, 'Wraps', ['Breakfast'], ALL);
  expect(changes.remove).toEqual([wrap]);
  expect(changes.put?.[1]).toEqual({ ...oats, aliases: ['porridge'] });
});
