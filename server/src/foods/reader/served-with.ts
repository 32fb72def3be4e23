import { baseKeyOf, type CatalogueFood } from '../catalogue';
import { isKind } from '../food-kinds';
import { isPlain } from './compounds';
import { is, type Token, type TokenOf } from './token';

const WITH_LINK = /^(à|au|aux)$/;

/** French "au" adds a food to a plain one ("fraises au sucre"), and only flavours others ("glace au miel"). */
export function isServedWith(tokens: readonly Token[], added: TokenOf<'food'>, host: CatalogueFood): boolean {
  const link = tokens[tokens.indexOf(added) - 1];
  if (!is(link, 'link') || !WITH_LINK.test(link.atoms[0]?.text ?? '')) return false;
  const isMilk = baseKeyOf(added.listed) === 'milk';
  if (isKind(host, 'cereal')) return isMilk;
  if (baseKeyOf(host).endsWith('tea')) return isMilk || isKind(added.listed, 'seasoning');
  return ['fromage-blanc', 'salad'].includes(baseKeyOf(host)) || (isPlain(host) && !isKind(host, 'cheese'));
}
