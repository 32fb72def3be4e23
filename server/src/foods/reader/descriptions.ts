import { isMeasured } from '@tracker/core/foods/food-items';

import { isClassOf } from './compounds';
import type { Language } from './language';
import { writtenOf } from './lexicon';
import type { Phrase } from './phrases';
import { atomsIn, is, isName, only, textOf, type Token } from './token';

// In tokens. It keeps reading linear, whatever is typed.
const LONGEST_PHRASE = 60;

function isAdjective(token: Token | undefined, language: Language): boolean {
  if (is(token, 'unknown'))
    return token.rarity === 'common' || language.notNouns.test(writtenOf(token.atoms));
  return is(token, 'trait', 'noise', 'size', 'likeness', 'aspect');
}

/** "A cup of warm, | creamy oatmeal": a comma or "and" between adjectives does not end the phrase. */
function leadsInto(first: Phrase, second: Phrase, language: Language): boolean {
  const isJoined = first.closers.length === 1 && (second.joiner === 'comma' || second.joiner === 'and');
  const isOpen =
    !first.tokens.some((token) => is(token, 'food', 'own', 'figure')) &&
    isAdjective(first.tokens.at(-1), language);
  const hasAmount = first.tokens.some((token) => is(token, 'article', 'link', 'number'));
  const [opening] = second.tokens;
  const goesOn =
    isAdjective(opening, language) ||
    (isName(opening) && (opening.atoms.length > 1 || is(first.tokens.at(-1), 'trait')));
  const hasUnit = first.tokens.some((token) => is(token, 'unit'));
  const isRecounted = second.tokens.some(
    (token) => is(token, 'number', 'article') || (hasUnit && is(token, 'unit')),
  );
  return language.locale === 'en' && isJoined && isOpen && hasAmount && goesOn && !isRecounted;
}

/** "Beans (kidney)": a lone food in brackets says which kind. */
function isAside({ tokens }: Phrase, text: string): boolean {
  const atoms = atomsIn(tokens);
  const isBracketed = text[(atoms[0]?.start ?? 0) - 1] === '(' && text[atoms.at(-1)?.end ?? 0] === ')';
  return isBracketed && tokens.every((token) => is(token, 'food', 'trait', 'unknown'));
}

function isCounted({ tokens }: Phrase): boolean {
  return tokens.some((token) => is(token, 'number', 'unit', 'figure'));
}

/** As plain words, foods can still complete a longer name, but they add nothing to the meal. */
function asWords(tokens: readonly Token[]): Token[] {
  return tokens.map((token) => (is(token, 'trait') ? token : { role: 'noise', atoms: token.atoms }));
}

/** "A cup | (8 fl oz) | of latte": the amounts before a bracket belong to the food after it. */
function isAmountOf(first: Phrase, second: Phrase, text: string): boolean {
  if (first.tokens.some(isName) || first.closers.length > 1 || second.joiner !== 'comma') return false;
  const closesBracket = text[first.tokens.at(-1)?.atoms.at(-1)?.end ?? 0] === ')';
  const hasOwnBracket = textOf(first.tokens, text).includes('(');
  return is(second.tokens[0], 'link')
    ? isCounted(first)
    : closesBracket && hasOwnBracket && !isCounted(second);
}

/** "A cup | (8 fl oz)" before its food. */
function restatesAmount(first: Phrase, second: Phrase, text: string): boolean {
  const opensBracket = text[(second.tokens[0]?.atoms[0]?.start ?? 0) - 1] === '(';
  const hasFood = [first, second].some(({ tokens }) => tokens.some(isName));
  return opensBracket && !hasFood && is(first.tokens.at(-1), 'unit', 'size') && isCounted(second);
}

/** "With a fruit filling", "cheese flavoured": it describes the food before it. */
function isAspect(phrase: Phrase): boolean {
  const at = phrase.tokens.findLastIndex(isName);
  const suffix = phrase.tokens[at + 1];
  const isSuffixed =
    is(suffix, 'aspect', 'likeness') || (is(suffix, 'trait') && suffix.atoms[0]?.text.startsWith('flavo'));
  const isAttached = ['with', 'and', 'comma', 'cookedIn'].includes(phrase.joiner);
  // "And a pie crust" would have matched as a name; "and pizza thin crust" names a second dish.
  const isOwnDish = phrase.joiner !== 'with' && phrase.tokens.length > at + 2;
  return at >= 0 && Boolean(isSuffixed) && isAttached && !isOwnDish && !isCounted(phrase);
}

/** "100 g of cheese, cheddar", as a food table writes it. */
function narrowsDown(first: Phrase, second: Phrase): boolean {
  const [general, specific] = [first.tokens.at(-1), second.tokens[0]];
  if (!is(general, 'food') || !is(specific, 'food') || second.joiner !== 'comma') return false;
  const isWeighed = only(first.tokens, 'unit').some(({ unit }) => isMeasured(unit));
  return isWeighed && second.tokens.length === 1 && isClassOf(general.listed, specific.listed);
}

/** "A cup of beef or pork nachos" and "regular or quick oatmeal" are one food each. */
function sharesHead(first: Phrase, second: Phrase): boolean {
  if (second.joiner !== 'or' || first.joiner === 'without' || first.closers.length > 1) return false;
  if (second.tokens[0]?.atoms[0]?.script !== 'latin' || isCounted(second)) return false;
  const [last, names] = [first.tokens.at(-1), second.tokens.filter(isName)];
  if (second.tokens.some((token) => is(token, 'article', 'determiner'))) return false;
  if (!first.tokens.some(isName))
    return !is(last, 'number') && first.tokens.some((token) => is(token, 'article', 'number', 'trait'));
  const words = atomsIn(names);
  const isLoneWord = first.tokens.filter(isName).length === 1 && last?.atoms.length === 1;
  return isName(last) && isLoneWord && words.length > 1 && !['with', 'cookedIn'].includes(first.joiner);
}

/** The tokens of two phrases as one, when the second only goes on about the first. */
function joinedTokens(first: Phrase, second: Phrase, language: Language, text: string): Token[] | undefined {
  const isNamed = first.tokens.some(isName);
  if (leadsInto(first, second, language)) return [...first.tokens, ...second.tokens];
  if ((isNamed || is(first.tokens.at(-1), 'trait', 'size')) && isAside(second, text))
    return [...first.tokens, ...asWords(second.tokens)];
  if (language.locale !== 'en') return undefined;
  if (isAmountOf(first, second, text) || restatesAmount(first, second, text))
    return [...first.tokens, ...second.tokens];
  if (isNamed && first.sentence === second.sentence && isAspect(second))
    return [...first.tokens, ...asWords(second.tokens)];
  if (narrowsDown(first, second))
    return [...first.tokens.slice(0, -1), ...asWords(first.tokens.slice(-1)), ...second.tokens];
  if (!sharesHead(first, second)) return undefined;
  return [...first.tokens.flatMap((token) => (isName(token) ? asWords([token]) : token)), ...second.tokens];
}

/** Puts back together the descriptions that punctuation and joining words cut off from their food. */
export function joinDescriptions(phrases: readonly Phrase[], language: Language, text: string): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const last = joined.at(-1);
    const tokens = last && last.tokens.length < LONGEST_PHRASE && joinedTokens(last, phrase, language, text);
    if (last && tokens) joined[joined.length - 1] = { ...last, tokens, closers: phrase.closers };
    else joined.push(phrase);
  }
  return joined;
}

/** The stew of "stew-type vegetables" is no food, nor is the coffee of "a croissant at the coffee shop". */
export function withoutAllusions(tokens: readonly Token[]): Token[] {
  const hasOtherFood = tokens.some((token, at) => isName(token) && !is(tokens[at + 1], 'setting'));
  return tokens.flatMap((token, at) => {
    const [suffix, next] = [tokens[at + 1], tokens[at + 2]];
    const describesNext = is(suffix, 'likeness') && is(next, 'food', 'trait', 'unit', 'noise');
    const isAllusion = is(token, 'food') && (describesNext || (hasOtherFood && is(suffix, 'setting')));
    // Their work done, these are words like any other.
    return isAllusion || is(token, 'setting') ? asWords([token]) : token;
  });
}
