import { catalogueFood, type CatalogueFood } from '../catalogue';
import type { Amount } from '../mention';
import { isCjk } from './atoms';
import type { Token } from './token';

interface Unprepared {
  key: string;
  /** Above this, the weight is that of the finished bowl or glass. */
  mostGrams: number;
}

const DRY_NOODLES: Unprepared = { key: 'instant-noodles-dry', mostGrams: 150 };

/** Dishes that share their name with what they are made from. */
const UNPREPARED: Record<string, Unprepared> = {
  'udon-soup': { key: 'udon-noodles', mostGrams: 350 },
  'soba-soup': { key: 'soba-noodles', mostGrams: 350 },
  ramyeon: DRY_NOODLES,
  'ramyeon-cup': DRY_NOODLES,
  'cup-noodles': DRY_NOODLES,
  'instant-noodles-asian': DRY_NOODLES,
  'nurungji-soup': { key: 'nurungji-dry', mostGrams: 100 },
  'protein-shake': { key: 'protein-powder', mostGrams: 100 },
};

/** Nobody weighs out 120 g of noodle soup: 라면 120g is the dry packet, and うどん200g the noodles alone. */
export function weighedFood(
  named: CatalogueFood,
  amount: Amount | null,
  tokens: readonly Token[],
): CatalogueFood {
  const unprepared = UNPREPARED[named.key];
  if (!unprepared || !amount || !tokens.some((token) => isCjk(token.atoms[0]?.script ?? 'other')))
    return named;
  const isWeighed =
    amount.unit === 'scoop' || (amount.unit === 'g' && amount.quantity <= unprepared.mostGrams);
  return (isWeighed ? catalogueFood(unprepared.key) : undefined) ?? named;
}
