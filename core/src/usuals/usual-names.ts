import type { Draft } from '../records/rows';
import { nameKey } from '../text/names';

export type Usual = Draft<'usualMeal'>;

export function namesOf(usual: Usual): string[] {
  return [usual.name, ...usual.aliases];
}

/** The usual that already has one of these names, as its name or an alias. */
export function clashingUsual<Saved extends Usual>(
  names: readonly string[],
  usuals: readonly Saved[],
  exceptId?: string | null,
): Saved | null {
  const keys = new Set(names.map(nameKey));
  const clashes = (usual: Saved): boolean => namesOf(usual).some((name) => keys.has(nameKey(name)));
  return usuals.find((usual) => usual.id !== exceptId && clashes(usual)) ?? null;
}
