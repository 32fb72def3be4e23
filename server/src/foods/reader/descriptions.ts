import type { Language } from './language';
import { writtenOf } from './lexicon';
import type { Phrase } from './phrases';
import { atomsIn, is, isName, type Token } from './token';

function isAdjective(token: Token | undefined, language: Language): boolean {
  if (is(token, 'unknown'))
    return token.rarity === 'common' || language.notNouns.test(writtenOf(token.atoms));
  return is(token, 'trait', 'noise', 'size');
}

/** "A cup of warm, | creamy oatmeal": a comma or "and" between adjectives does not end the phrase. */
function leadsInto(first: Phrase, second: Phrase, language: Language): boolean {
  const isJoined = first.closers.length === 1 && (second.joiner === 'comma' || second.joiner === 'and');
  const isOpen =
    !first.tokens.some((token) => is(token, 'food', 'own', 'figure')) &&
    isAdjective(first.tokens.at(-1), language);
  const hasAmount = first.tokens.some(
    (token, at) => is(token, 'article', 'link') || (is(token, 'unit') && is(first.tokens[at - 1], 'number')),
  );
  const [opening] = second.tokens;
  const goesOn =
    isAdjective(opening, language) ||
    (isName(opening) && (opening.atoms.length > 1 || is(first.tokens.at(-1), 'trait')));
  const isRecounted = second.tokens.some((token) => is(token, 'number', 'article', 'unit'));
  return language.locale === 'en' && isJoined && isOpen && hasAmount && goesOn && !isRecounted;
}

/** "Beans (kidney)": a lone food in brackets says which kind. */
function isAside({ tokens }: Phrase, text: string): boolean {
  const atoms = atomsIn(tokens);
  const isBracketed = text[(atoms[0]?.start ?? 0) - 1] === '(' && text[atoms.at(-1)?.end ?? 0] === ')';
  return isBracketed && tokens.every((token) => is(token, 'food', 'trait', 'unknown'));
}

/** Puts back together the descriptions that punctuation cut off from their food. */
export function joinDescriptions(phrases: readonly Phrase[], language: Language, text: string): Phrase[] {
  const joined: Phrase[] = [];
  for (const phrase of phrases) {
    const last = joined.at(-1);
    if (last && leadsInto(last, phrase, language)) {
      last.tokens.push(...phrase.tokens);
      last.closers = phrase.closers;
    } else if (
      last &&
      (last.tokens.some(isName) || is(last.tokens.at(-1), 'trait')) &&
      isAside(phrase, text)
    ) {
      // As plain words they can still complete a longer name, but they add no food.
      last.tokens.push(
        ...phrase.tokens.map((token): Token =>
          is(token, 'trait') ? token : { role: 'noise', atoms: token.atoms },
        ),
      );
      last.closers = phrase.closers;
    } else joined.push({ ...phrase, tokens: [...phrase.tokens] });
  }
  return joined;
}
