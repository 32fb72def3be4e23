import type { Changes } from '../sync/changes';
import { nameKey } from '../text/names';
import type { Usual } from './usual-names';

export interface UsualRenaming {
  changes: Changes;
  /** Other usuals whose own name is taken, and which are therefore removed. */
  replaced: Usual[];
  /** Other usuals that only lose an alias, as they are afterwards. */
  trimmed: Usual[];
}

/** Gives a usual these names and keeps every name unique. Blank and repeated aliases are dropped. */
export function renameUsual(
  usual: Usual,
  name: string,
  aliases: readonly string[],
  usuals: readonly Usual[],
): UsualRenaming {
  const aliasByKey = new Map(aliases.map((alias) => [nameKey(alias), alias.trim()]));
  aliasByKey.delete('');
  aliasByKey.delete(nameKey(name));
  const taken = new Set([nameKey(name), ...aliasByKey.keys()]);
  const isTaken = (known: string): boolean => taken.has(nameKey(known));

  const others = usuals.filter(({ id }) => id !== usual.id);
  const replaced = others.filter((other) => isTaken(other.name));
  const trimmed = others
    .filter((other) => !replaced.includes(other) && other.aliases.some(isTaken))
    .map((other) => ({ ...other, aliases: other.aliases.filter((alias) => !isTaken(alias)) }));
  const renamed = { ...usual, name: name.trim(), aliases: [...aliasByKey.values()] };
  return { changes: { put: [renamed, ...trimmed], remove: replaced }, replaced, trimmed };
}
