import { isCjk } from './atoms';
import { areOneFood, isPlain } from './compounds';
import type { Joiner, Language } from './language';
import { is, isJoiner, isName, only, type Token } from './token';

/** The words about one food, or a stretch of chatter. */
export interface Phrase {
  tokens: Token[];
  /** The joining word before it; `madeOf` is a link to a counted part: "omelette de trois œufs". */
  joiner: Joiner | 'madeOf';
  /** The joining words after it, up to the next phrase. */
  closers: Joiner[];
  sentence: number;
}

function isCounting(token: Token | undefined): boolean {
  return is(token, 'number', 'article');
}

function isAmountPart(token: Token | undefined): boolean {
  return is(token, 'number', 'unit', 'figure', 'each');
}

/** Between the joining words. A lone "/" in a list is one of them. */
function stretchesOf(tokens: readonly Token[]): Phrase[] {
  const stretches: Phrase[] = [];
  let joiner: Joiner | null = 'end';
  let sentence = 0;
  for (const token of tokens) {
    const last = stretches.at(-1);
    const isSlash = is(token, 'per') && token.atoms[0]?.script === 'mark';
    if (isJoiner(token) || isSlash) {
      const role = isJoiner(token) ? token.role : 'comma';
      // The bracket in "with (some) milk" changes nothing.
      if (role !== 'comma' || joiner === null || joiner === 'omitted') joiner = role;
      if (role === 'end') sentence++;
      last?.closers.push(role);
    } else if (joiner !== null) {
      stretches.push({ tokens: [token], joiner, closers: [], sentence });
      joiner = null;
    } else last?.tokens.push(token);
  }
  return stretches;
}

/** Where in the gap between two foods the second's words begin, when an amount stands there. */
function cutAtAmount(gap: readonly Token[], amountsFollow: boolean): number {
  const lastPart = gap.findLastIndex(isAmountPart);
  const firstCount = gap.findIndex(isCounting);
  if (firstCount < 0) return lastPart + 1;
  const leadsOn = is(gap[lastPart + 1], 'link');
  if (amountsFollow && !leadsOn) return lastPart + 1;
  const lastCount = gap.findLastIndex((token, at) => isCounting(token) && is(gap[at - 1], 'unit', 'figure'));
  return lastCount > 0 && isCjk(gap[lastCount - 1]?.atoms[0]?.script ?? 'other') ? lastCount : firstCount;
}

function cutsOf({ tokens, joiner, closers }: Phrase, language: Language): number[] {
  const isFoodLike = (token: Token): boolean =>
    isName(token) || (is(token, 'unknown') && token.rarity === 'strange');
  const places = tokens.flatMap((token, at) => (isFoodLike(token) ? [at] : []));
  const [firstPlace = 0, lastPlace = 0] = [places[0], places.at(-1)];
  const amountsFollow =
    !tokens.slice(0, firstPlace).some(isCounting) &&
    (language.amountsFollow || tokens.slice(lastPlace).some((token) => is(token, 'number')));
  const foods = only(tokens, 'food');
  const isBareList =
    foods.length >= 3 && foods.every((token) => isPlain(token.listed)) && !tokens.some(isCounting);
  const cuts: number[] = [];
  let name: number | undefined;
  places.forEach((place, index) => {
    const previous = places[index - 1];
    const gap = previous === undefined ? [] : tokens.slice(previous + 1, place);
    const [first, second] = [tokens[name ?? -1], tokens[place]];
    if (previous !== undefined && gap.some((token) => isCounting(token) || is(token, 'figure'))) {
      cuts.push(previous + 1 + cutAtAmount(gap, amountsFollow));
      name = undefined;
    } else if (name !== undefined && isName(first) && isName(second)) {
      const between = tokens.slice(name + 1, place);
      const isLeftOut =
        (place === lastPlace && closers[0] === 'omitted') ||
        (name === firstPlace && joiner === 'without' && isCjk(first.atoms[0]?.script ?? 'other'));
      const isListed = isBareList && new Set(foods.map((food) => food.listed.group)).size >= 3;
      if (isLeftOut || isListed || !areOneFood(first, between, second, language)) {
        cuts.push(
          language.headFirst ? name + 1 + between.findLastIndex((token) => is(token, 'trait')) + 1 : name + 1,
        );
      }
    }
    if (isName(second)) name = place;
  });
  return cuts;
}

/** Cuts a message so that each phrase names at most one food, with its amount and description. */
export function phrasesOf(tokens: readonly Token[], language: Language): Phrase[] {
  return stretchesOf(tokens).flatMap((stretch) => {
    const starts = [0, ...cutsOf(stretch, language)];
    return starts.map((start, index): Phrase => {
      const isLast = index === starts.length - 1;
      const laterJoiner = is(stretch.tokens[start - 1], 'link') && language.headFirst ? 'madeOf' : 'comma';
      return {
        tokens: stretch.tokens.slice(start, starts[index + 1]),
        joiner: index === 0 ? stretch.joiner : laterJoiner,
        closers: isLast ? stretch.closers : ['comma'],
        sentence: stretch.sentence,
      };
    });
  });
}
