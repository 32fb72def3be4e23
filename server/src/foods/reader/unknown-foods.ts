import { isCjk } from './atoms';
import type { Language } from './language';
import { writtenOf } from './lexicon';
import type { Phrase } from './phrases';
import { is, isName, only, textOf, type Rarity, type Token, type TokenOf } from './token';

const RARITIES: readonly Rarity[] = ['common', 'known', 'strange'];
// More unknown words than this in a row are talk, not a name.
const MAX_NAME_WORDS = 4;

export interface Surroundings {
  /** The phrase just before it names a food. */
  followsFood: boolean;
  precedesFood: boolean;
  isWholeMessage: boolean;
}

function nounsOf(tokens: readonly Token[], language: Language): TokenOf<'unknown'>[] {
  return only(tokens, 'unknown').filter((token) => !language.notNouns.test(writtenOf(token.atoms)));
}

/** The commonest kind of word that this phrase's place in the sentence marks as food, if it marks any. */
function leastRarity(
  { tokens, joiner, closers }: Phrase,
  around: Surroundings,
  language: Language,
): Rarity | null {
  const isCounted = tokens.some((token) => is(token, 'number', 'article'));
  const hasUnit = tokens.some((token) => is(token, 'unit'));
  const isCjkText = tokens.some((token) => isCjk(token.atoms[0]?.script ?? 'other'));
  const verbs = language.amountsFollow ? closers.filter((closer) => closer !== 'stop').slice(0, 1) : [joiner];
  if (isCounted && (hasUnit || verbs.includes('eat'))) return isCjkText ? 'known' : 'common';
  const isListed = around.followsFood && ['and', 'with', 'comma'].includes(joiner);
  if (isCjkText) {
    const endsThere = closers.length === 0 || closers[0] === 'and' || closers[0] === 'comma';
    const isLoanword = tokens.length === 1 && tokens[0]?.atoms.every((atom) => atom.script === 'katakana');
    const isInList =
      (isListed && joiner === 'and' && endsThere) ||
      (isLoanword && around.precedesFood && closers[0] === 'and');
    return verbs.includes('eat') || isInList || (around.isWholeMessage && tokens.length === 1)
      ? 'known'
      : null;
  }
  if (verbs.includes('eat') || (isListed && (joiner !== 'comma' || isCounted))) return 'known';
  const opensList =
    around.precedesFood && ['and', 'with', 'comma'].includes(closers[0] ?? '') && joiner !== 'stop';
  if (verbs.includes('have')) return opensList || tokens.length === 1 ? 'known' : 'strange';
  if (isListed && around.precedesFood && tokens.length === 1) return 'known';
  const hasNumber = is(tokens[0], 'number') && joiner !== 'stop';
  return isListed || opensList || hasNumber || around.isWholeMessage ? 'strange' : null;
}

/** Whether a phrase with no known food names one all the same, judged by its place and its words. */
export function namesUnknownFood(
  phrase: Phrase,
  around: Surroundings,
  language: Language,
  text: string,
): boolean {
  const unknown = only(phrase.tokens, 'unknown');
  const least = leastRarity(phrase, around, language);
  if (least === null || unknown.length > MAX_NAME_WORDS) return false;
  // In "Tesco meal deal: a wrap and crisps" the foods that follow are all of it.
  const after = text.slice(phrase.tokens.at(-1)?.atoms.at(-1)?.end);
  if (around.precedesFood && /^\s*[:：]/.test(after)) return false;
  const isMeasured = phrase.tokens.some((token) => is(token, 'unit'));
  // "With Priya" and "with my cousin" are company.
  const isCompany = is(phrase.tokens[0], 'determiner') || /^\p{Lu}\p{Ll}/u.test(textOf(phrase.tokens, text));
  if (phrase.joiner === 'with' && isCompany && !isMeasured) return false;
  const unitAt = phrase.tokens.findIndex((token) => is(token, 'unit'));
  const counted =
    isMeasured && !language.amountsFollow && least === 'common' ? phrase.tokens.slice(unitAt) : phrase.tokens;
  const isRareEnough = (token: TokenOf<'unknown'>, rarity: Rarity): boolean =>
    RARITIES.indexOf(token.rarity) >= RARITIES.indexOf(rarity);
  return (
    nounsOf(counted, language).some((token) => isRareEnough(token, least)) ||
    (isMeasured && least === 'common' && unknown.some((token) => isRareEnough(token, 'known')))
  );
}

/** The words of a phrase that name its food, without the amount before or after them. */
export function nameIn(tokens: readonly Token[], text: string): string {
  const isFood = tokens.some(isName);
  // Ordinary words are a name only all together: "meal prep box".
  const isAllOrdinary =
    !isFood &&
    tokens.some((token) => is(token, 'unknown')) &&
    tokens.every(
      (token) => is(token, 'noise', 'unit') || (is(token, 'unknown') && token.rarity !== 'strange'),
    );
  const isNaming = (token: Token): boolean =>
    isAllOrdinary ||
    is(token, 'food', 'own', 'trait') ||
    (is(token, 'unknown') && (!isFood || token.rarity === 'strange'));
  const anchor = isFood ? tokens.findIndex(isName) : tokens.findLastIndex((token) => is(token, 'unknown'));
  const isBreak = (token: Token): boolean => is(token, 'number', 'figure', 'article');
  const from = tokens.slice(0, Math.max(0, anchor)).findLastIndex(isBreak) + 1;
  const length = tokens.slice(from).findIndex(isBreak);
  const naming = tokens.slice(from, length < 0 ? undefined : from + length).filter(isNaming);
  return textOf(naming, text);
}

/** A strange word where the dish's own name should stand: the "yassa" of "chicken yassa". */
export function strangeHead(tokens: readonly Token[], language: Language, text: string): Token | undefined {
  const at = language.headFirst ? tokens.findIndex(isName) - 2 : tokens.findLastIndex(isName) + 1;
  const head = tokens[at];
  if (!is(head, 'unknown') || head.rarity !== 'strange' || nounsOf([head], language).length === 0)
    return undefined;
  const isBrand = /^\p{Lu}\p{Ll}/u.test(textOf([head], text));
  return !isBrand && head.atoms[0]?.text.length !== 1 && (!language.headFirst || is(tokens[at + 1], 'link'))
    ? head
    : undefined;
}
