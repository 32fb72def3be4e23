import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { sumNutrition } from '../../diary/nutrition';
import { cardFields } from '../../records/conversation';
import { mealItemSchema } from '../../records/meals';
import { entry, memoryServer, NOW, openReplica } from '../../sync/__tests__/simulation';
import { confirmCard, discardCard } from '../confirm';
import { fitItemsTo } from '../meal';

const EGG = { id: 'egg', key: 'egg', name: 'egg', kcal: 140, basis: '100g', origin: 'catalogue' };
const eggs = (kcal: number) => ({ ...entry('meal', kcal), items: [{ name: 'egg', kcal, foodId: 'egg' }] });

function card(fields: object, createdAt = NOW) {
  const parsed = cardFields.parse({
    status: 'pending',
    createdAt: new Date(createdAt).toISOString(),
    foods: [EGG],
    ...fields,
  });
  return { ...parsed, table: 'card' as const, id: 'card' };
}

describe('Confirm', () => {
  it('creates the entry and its Food once, and never undoes an edit', async () => {
    const replica = await openReplica(memoryServer());
    const proposal = card({ entries: [eggs(140)] });
    await replica.write(confirmCard(proposal, replica.find));
    await replica.write({ put: [entry('meal', 150)] });
    await replica.write(confirmCard(proposal, replica.find));
    expect(replica.rows('mealEntry')).toMatchObject([{ kcal: 150 }]);
    expect(replica.rows('food')).toMatchObject([{ id: 'egg' }]);
  });

  it('changes the same entry for a correction, and removes it for a deletion', async () => {
    const replica = await openReplica(memoryServer());
    await replica.write({ put: [entry('meal', 140)] });
    await replica.write(confirmCard(card({ before: [eggs(140)], entries: [eggs(210)] }), replica.find));
    expect(replica.rows('mealEntry')).toMatchObject([{ id: 'meal', kcal: 210 }]);
    await replica.write(confirmCard(card({ before: [eggs(210)], entries: [] }), replica.find));
    expect(replica.rows('mealEntry')).toEqual([]);
  });

  it('brings back a deleted Food only from a card made after the deletion', async () => {
    const replica = await openReplica(memoryServer());
    await replica.write({ remove: [{ table: 'food', id: 'egg' }] });
    await replica.write(confirmCard(card({ entries: [eggs(140)] }, NOW - 1000), replica.find));
    expect(replica.rows('food')).toEqual([]);
    await replica.write(confirmCard(card({ entries: [eggs(140)] }, NOW + 1000), replica.find));
    expect(replica.rows('food')).toHaveLength(1);
  });

  it('does nothing for a superseded card, and Discard writes only the card', () => {
    expect(confirmCard(card({ status: 'superseded', entries: [eggs(140)] }), () => undefined)).toEqual({});
    expect(discardCard(card({ entries: [eggs(140)] }))).toMatchObject({
      put: [{ table: 'card', status: 'discarded' }],
    });
  });
});

it('fits items to any totals exactly', () => {
  const macro = fc.option(fc.nat(1000).map((tenths) => tenths / 10));
  const nutrition = fc.record(
    { kcal: fc.nat(900), proteinG: macro, carbG: macro, fatG: macro },
    { noNullPrototype: true },
  );
  const items = fc.array(
    nutrition.map((numbers) => mealItemSchema.parse({ name: 'item', ...numbers })),
    { minLength: 1, maxLength: 6 },
  );
  const property = fc.property(nutrition, items, (totals, parts) => {
    expect(sumNutrition(fitItemsTo(totals, parts))).toEqual(totals);
  });
  fc.assert(property, { seed: 2027 });
});
