import type { Language } from './language';
import { is, tokenOf, type Token, type TokenOf } from './token';

/** In "dos lonchas de pavo y una de queso" the second count is of slices too. */
export function withCarriedUnits(tokens: readonly Token[], { headFirst }: Language): Token[] {
  let said: TokenOf<'unit'> | undefined;
  return tokens.flatMap((token, at) => {
    if (is(token, 'unit')) said = token;
    const isBareCount =
      is(token, 'article') || (is(token, 'number') && Number.isInteger(token.value) && !token.multiplies);
    const lacksUnit =
      isBareCount &&
      is(tokens[at - 1], 'and', 'comma', 'with') &&
      /^de?$/.test(tokens[at + 1]?.atoms[0]?.text ?? '');
    if (!headFirst || !said || !lacksUnit) return [token];
    return [token, tokenOf({ role: 'unit', unit: said.unit, times: said.times }, token.atoms)];
  });
}
