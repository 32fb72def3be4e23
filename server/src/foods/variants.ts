import { familyOf, type CatalogueFood } from './catalogue';
import type { Trait } from './traits';

/** What will do when no variant has the trait itself, the nearest first. */
const NEAREST: Partial<Record<Trait, Trait[]>> = {
  raw: ['dry'],
  dry: ['raw', 'dried'],
  dried: ['dry'],
  cooked: ['boiled', 'steamed'],
  boiled: ['steamed', 'poached', 'cooked', 'noFat'],
  steamed: ['boiled', 'poached', 'cooked', 'noFat'],
  poached: ['boiled', 'steamed'],
  fried: ['deepFried', 'breaded', 'sauteed', 'withFat'],
  deepFried: ['fried', 'breaded'],
  breaded: ['deepFried', 'fried'],
  sauteed: ['withFat', 'cooked'],
  withFat: ['sauteed'],
  grilled: ['roasted', 'baked'],
  baked: ['roasted', 'grilled'],
  roasted: ['baked', 'grilled'],
  lean: ['skinless', 'lowFat'],
  reducedFat: ['lowFat', 'light'],
  lowFat: ['reducedFat', 'light', 'fatFree', 'lean'],
  fatFree: ['lowFat', 'light', 'reducedFat', 'noFat'],
  light: ['diet', 'reducedFat', 'lowFat', 'fatFree'],
  diet: ['unsweetened', 'light'],
  unsweetened: ['diet', 'plain'],
  plain: ['unsweetened', 'noFat'],
  flavoured: ['sweetened'],
  sweetened: ['flavoured'],
};

const METHODS: readonly Trait[] = [
  'boiled',
  'steamed',
  'poached',
  'fried',
  'sauteed',
  'grilled',
  'baked',
  'roasted',
];
const OPPOSITES: readonly (readonly Trait[])[] = [
  ['skinless', 'withSkin'],
  ['withFat', 'noFat'],
  ['thin', 'thick'],
];

/** A food has at most one trait of each set, so a new one replaces the old. */
const EXCLUSIVE: readonly (readonly Trait[])[] = [
  ['raw', 'dry', 'cooked', ...METHODS],
  ['whole', 'reducedFat', 'lowFat', 'fatFree', 'light', 'oat', 'soy', 'almond', 'coconut'],
  ['diet', 'unsweetened', 'sweetened', 'plain', 'flavoured'],
  ...OPPOSITES,
];

// These change the numbers little, so a variant that has one is not worth losing another trait for.
const SLIGHT: readonly Trait[] = [
  'iced',
  'decaf',
  'frozen',
  'homemade',
  'fastFood',
  'lactoseFree',
  'cooked',
  'plain',
];
// People say so when they have one of these, so no other trait is worth assuming it for.
const ALWAYS_SAID: readonly Trait[] = [
  'light',
  'diet',
  'reducedFat',
  'fatFree',
  'vegan',
  'glutenFree',
  'breaded',
];

function replaces(asked: Trait, own: Trait): boolean {
  // "Cooked" takes nothing away from "fried".
  if (asked === 'cooked') return own === 'raw' || own === 'dry';
  return EXCLUSIVE.some((set) => set.includes(asked) && set.includes(own));
}

function isContradicted(trait: Trait, wanted: readonly Trait[]): boolean {
  return OPPOSITES.some(
    (pair) => pair.includes(trait) && wanted.some((other) => other !== trait && pair.includes(other)),
  );
}

function unaskedCost(trait: Trait): number {
  if (SLIGHT.includes(trait)) return 0.1;
  return ALWAYS_SAID.includes(trait) ? 1.1 : 0.55;
}

function fitOf(traits: readonly Trait[], wanted: readonly Trait[]): number {
  const used = new Set<Trait>();
  let fit = 0;
  for (const trait of wanted) {
    const choices = [trait, ...(NEAREST[trait] ?? [])];
    const found = choices.filter((choice) => traits.includes(choice));
    for (const choice of found) used.add(choice);
    if (found[0]) fit += (SLIGHT.includes(trait) ? 0.5 : 1) * (1 - 0.1 * choices.indexOf(found[0]));
  }
  const unasked = traits.filter((trait) => !used.has(trait));
  fit -= traits.filter((trait) => isContradicted(trait, wanted)).length;
  const method = wanted.find((trait) => METHODS.includes(trait));
  const isCookedSo = method && [method, ...(NEAREST[method] ?? [])].some((trait) => traits.includes(trait));
  if (method && !isCookedSo && traits.some((trait) => METHODS.includes(trait))) fit -= 1;
  return fit - unasked.reduce((cost, trait) => cost + unaskedCost(trait), 0);
}

/** The member of a food's family that fits these traits best: the food itself unless another fits better. */
export function variantWith(food: CatalogueFood, asked: readonly Trait[]): CatalogueFood {
  const own = food.traits ?? [];
  if (asked.every((trait) => own.includes(trait))) return food;
  // A variant that was named keeps what its name implies. The base's traits are only defaults.
  const isReplaced = (trait: Trait): boolean => asked.some((other) => replaces(other, trait));
  const kept = food.variantOf ? own.filter((trait) => !isReplaced(trait) && !asked.includes(trait)) : [];
  const wanted = [...new Set([...kept, ...asked])];
  const fitOfMember = (member: CatalogueFood): number =>
    fitOf(
      (member.traits ?? []).filter(
        (trait) => member.variantOf || wanted.includes(trait) || isContradicted(trait, wanted),
      ),
      wanted,
    );
  let best = food;
  let bestFit = Math.max(fitOfMember(food), food.variantOf && own.length === 0 ? 0.6 : -Infinity);
  for (const member of familyOf(food)) {
    const answers = asked.some(
      (trait) => fitOf(member.traits ?? [], [trait]) > fitOf(member.traits ?? [], []),
    );
    const isDefault = !member.variantOf && own.some(isReplaced);
    if ((answers || isDefault) && fitOfMember(member) > bestFit)
      [best, bestFit] = [member, fitOfMember(member)];
  }
  return best;
}

const TRAIT_OF_KEY: Record<string, Trait> = {
  oats: 'oat',
  oatmeal: 'oat',
  soybeans: 'soy',
  'soy-sauce': 'soy',
  almonds: 'almond',
  coconut: 'coconut',
};

/** What a food says of the one that it describes: "oat latte", "peach yogurt". */
export function traitsLentBy(food: CatalogueFood): Trait[] {
  const trait = TRAIT_OF_KEY[food.key];
  if (trait) return [trait];
  if (food.variantOf === 'milk') return food.traits ?? [];
  return food.group === 'fruit' || food.group === 'sugars' || /chocolate|caramel/.test(food.key)
    ? ['flavoured']
    : [];
}
