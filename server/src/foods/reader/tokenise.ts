import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';

import { atomsOf, isCjk, type Atom } from './atoms';
import { LATIN_LANGUAGES, likelyLanguages } from './choose-language';
import type { Language } from './language';
import { ENGLISH } from './languages/english';
import { lexiconOf, writtenOf, type Lexicon } from './lexicon';
import { matchWords, type Match } from './match-words';
import { rarityOf } from './ordinary-words';
import { ownLexicon } from './own-names';
import { closeUpNames, correctSpelling } from './spelling';
import { tokenOf, type Meaning, type Rarity, type Token } from './token';
import { dropScraps } from './word-edges';

export interface Tokenised {
  tokens: Token[];
  lexicon: Lexicon;
}

interface Attempt {
  matches: Match[];
  lexicon: Lexicon;
  /** The share of the message's words that this language does not account for. */
  foreignShare: number;
}

// Below this share of foreign words, no other language is tried.
const FOREIGN_SHARE = 0.2;
const NOUN_OPENERS: readonly Token['role'][] = [
  'article',
  'number',
  'size',
  'determiner',
  'eat',
  'have',
  'link',
];

function isFoodMeaning(meaning: Meaning | undefined): boolean {
  return meaning?.role === 'food' || meaning?.role === 'own';
}

function hasFood({ matches }: Attempt): boolean {
  return matches.some((match) => match.meanings.some(isFoodMeaning));
}

/** A food that another Latin language names, such as "mantequilla" in an English sentence. */
function borrowedMeaning(atom: Atom, language: Language): Meaning | undefined {
  return LATIN_LANGUAGES.filter((other) => other !== language)
    .map(lexiconOf)
    .map((lexicon) => lexicon.sensesOf(lexicon.stemOf(atom))?.[0]?.meaning)
    .find(isFoodMeaning);
}

function attempt(
  text: string,
  typed: Atom[],
  language: Language,
  ownFoods: readonly FoodDraft[],
  mendsTypos: boolean,
): Attempt {
  const lexicon = lexiconOf(language);
  const own = ownLexicon(ownFoods, language);
  const isLatin = LATIN_LANGUAGES.includes(language);
  const hasEnglishWords = !isLatin && typed.some((atom) => atom.script === 'latin' && atom.text.length > 2);
  const isKnownElsewhere = (atom: Atom): boolean =>
    own.vocabulary.has(atom.plain) || borrowedMeaning(atom, language) !== undefined;
  const closed = language === ENGLISH ? closeUpNames(typed, lexicon) : typed;
  const atoms = isLatin && mendsTypos ? correctSpelling(closed, lexicon, isKnownElsewhere) : closed;
  const found = matchWords(atoms, hasEnglishWords ? [own, lexicon, lexiconOf(ENGLISH)] : [own, lexicon]);
  const matches = isLatin ? found : dropScraps(found, text);
  const words = matches.filter(
    ({ atoms: [first] }) => first?.script !== 'mark' && first?.script !== 'digits',
  );
  const foreignness = ({ atoms: [first], meanings }: Match): number => {
    if (meanings.length > 0 || !first) return 0;
    return isLatin && rarityOf(first.plain, language) !== 'strange' ? 0.4 : 1;
  };
  const foreign = words.reduce((sum, match) => sum + foreignness(match), 0);
  const count = typed.filter(({ script }) => script !== 'mark' && script !== 'digits').length;
  return { matches, lexicon, foreignShare: foreign / Math.max(1, count) };
}

/** Of a word's several units, the last that the food after it comes in: an "onza" of chocolate is a square. */
function unitOfNextFood(meanings: Meaning[], following: Match[]): Meaning | undefined {
  const food = following.map((match) => match.meanings[0]).find((meaning) => meaning?.role === 'food');
  return meanings.findLast((meaning) => meaning.role === 'unit' && food && meaning.unit in food.listed.units);
}

/** Between a food and another meaning of the same word, the neighbours decide: "roast beef", "a roast". */
function pickMeaning(
  { meanings }: Match,
  before: Token | undefined,
  following: Match[],
  { headFirst }: Language,
): Meaning | undefined {
  const [first] = meanings;
  const food = meanings.find(isFoodMeaning);
  const unit = meanings.find(({ role }) => role === 'unit');
  const isCounter = before?.role === 'number' && isCjk(following[0]?.atoms[0]?.script ?? 'han');
  if (unit && isCounter && !headFirst) return unit;
  if (unit && headFirst && meanings[1]?.role === 'unit') return unitOfNextFood(meanings, following) ?? unit;
  // Where adjectives follow their noun, one that opens a phrase is a noun: "un helado de mango".
  const opensPhrase = before === undefined || NOUN_OPENERS.includes(before.role);
  if (food && headFirst && first?.role === 'trait' && opensPhrase) return food;
  if (food && first?.role === 'noise') {
    // "Dessert" is a food in "had dessert", and a time in "for dessert".
    const isObject =
      before === undefined || ['article', 'number', 'have', 'eat', 'and'].includes(before.role);
    return isObject && (following.length === 0 || following[0]?.meanings[0]?.role === 'end') ? food : first;
  }
  if (!food || (first?.role !== 'unit' && first?.role !== 'trait' && first?.role !== 'size')) return first;
  const next = following.find((match) => !['link', 'trait'].includes(match.meanings[0]?.role ?? ''));
  return isFoodMeaning(before) || isFoodMeaning(next?.meanings[0]) ? first : food;
}

/** A food that is called by what it comes in has that size: "deux pintes". */
function vesselOf(picked: Meaning | undefined, { meanings }: Match): Meaning | undefined {
  if (picked?.role !== 'food') return undefined;
  return meanings.find((meaning) => meaning.role === 'unit' && meaning.unit in picked.listed.units);
}

function rarityOfRun(atoms: Atom[], language: Language): Rarity {
  const [first] = atoms;
  if (!first || /\d/.test(first.text)) return 'common';
  if (first.script === 'latin')
    return rarityOf(first.plain, LATIN_LANGUAGES.includes(language) ? language : ENGLISH);
  const isGrammar =
    atoms.length < 2 || (atoms.length < 4 && atoms.every((atom) => atom.script === 'hiragana'));
  return isGrammar || rarityOf(writtenOf(atoms), language) === 'common' ? 'common' : 'known';
}

/** Unknown CJK characters that touch are one unknown word. */
function joinUnknown(matches: Match[]): Match[] {
  const joined: Match[] = [];
  for (const match of matches) {
    const previous = joined.at(-1);
    const last = previous?.meanings.length === 0 ? previous.atoms.at(-1) : undefined;
    const first = match.meanings.length === 0 ? match.atoms[0] : undefined;
    if (last && first && isCjk(last.script) && isCjk(first.script) && last.end === first.start)
      previous?.atoms.push(first);
    else joined.push(match);
  }
  return joined;
}

function unknownMeaning({ atoms }: Match, language: Language): Meaning {
  const rarity = rarityOfRun(atoms, language);
  const borrowed = rarity === 'strange' && atoms[0] ? borrowedMeaning(atoms[0], language) : undefined;
  return borrowed ?? { role: 'unknown', rarity };
}

/** Reads width-folded text in the language that accounts for most of it. */
export function tokenise(text: string, locale: Locale, ownFoods: readonly FoodDraft[]): Tokenised {
  const atoms = atomsOf(text);
  const [likeliest, ...others] = likelyLanguages(atoms, locale);
  let best = attempt(text, atoms, likeliest, ownFoods, true);
  for (const language of others) {
    if (best.foreignShare <= (hasFood(best) || atoms.length === 1 ? FOREIGN_SHARE : 0)) break;
    // Mended, a rare word of one language would pass for a food of another.
    const other = attempt(text, atoms, language, ownFoods, false);
    if (other.foreignShare < best.foreignShare / 2 && (hasFood(other) || !hasFood(best))) best = other;
  }
  const tokens: Token[] = [];
  joinUnknown(best.matches).forEach((match, at, matches) => {
    const meaning = pickMeaning(match, tokens.at(-1), matches.slice(at + 1, at + 4), best.lexicon.language);
    const vessel = best.lexicon.language.headFirst && vesselOf(meaning, match);
    if (vessel) tokens.push(tokenOf(vessel, match.atoms));
    tokens.push(tokenOf(meaning ?? unknownMeaning(match, best.lexicon.language), match.atoms));
  });
  return { tokens, lexicon: best.lexicon };
}
