import type { Macro } from '@tracker/core/diary/nutrition';
import type { Unit } from '@tracker/core/records/vocabulary';

import type { CatalogueFood } from '../catalogue';
import type { Size, StatedNumbers } from '../mention';
import type { Trait } from '../traits';
import type { Atom } from './atoms';
import type { Filler, Joiner } from './language';

/** How ordinary a word is that the reader has no meaning for. */
export type Rarity = 'common' | 'known' | 'strange';

export type Meaning =
  | { role: Joiner | Filler | Macro }
  | { role: 'food'; listed: CatalogueFood; isIngredient?: true }
  | { role: 'own'; foodId: string }
  | { role: 'number'; value: number; multiplies?: true; adds?: true; isShare?: true }
  | { role: 'unit'; unit: Unit; times: number }
  | { role: 'size'; size: Size }
  | { role: 'trait'; trait: Trait }
  | { role: 'figure'; stated: Partial<StatedNumbers> }
  | { role: 'unknown'; rarity: Rarity };
export type Role = Meaning['role'];

export type Token = Meaning & { atoms: Atom[] };
export type TokenOf<R extends Role> = Token & { role: R };

const JOINERS = new Set<Role>([
  ...(['and', 'or', 'with', 'on', 'cookedIn', 'without', 'omitted'] as const),
  ...(['eat', 'have', 'stop', 'comma', 'end'] as const),
]);

export function is<R extends Role>(token: Token | undefined, ...roles: R[]): token is TokenOf<R> {
  return token !== undefined && (roles as Role[]).includes(token.role);
}

export function only<R extends Role>(tokens: readonly Token[], ...roles: R[]): TokenOf<R>[] {
  return tokens.filter((token) => is(token, ...roles));
}

export function tokenOf(meaning: Meaning, atoms: Atom[]): Token {
  // Several times faster than a spread, over objects of so many shapes.
  return Object.assign({ atoms }, meaning);
}

export function atomsIn(tokens: readonly Token[]): Atom[] {
  const atoms: Atom[] = [];
  for (const token of tokens) atoms.push(...token.atoms);
  return atoms;
}

export function isJoiner(token: Token | undefined): token is TokenOf<Joiner> {
  return token !== undefined && JOINERS.has(token.role);
}

export function isName(token: Token | undefined): token is TokenOf<'food' | 'own'> {
  return is(token, 'food', 'own');
}

/** The user's own words from the first of these tokens to the last. */
export function textOf(tokens: readonly Token[], text: string): string {
  return text.slice(tokens[0]?.atoms[0]?.start ?? 0, tokens.at(-1)?.atoms.at(-1)?.end ?? 0);
}
