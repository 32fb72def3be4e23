import { MESSAGE_WORDS } from '../messages/language';
import type { Message } from '../messages/message';
import { countOf, type Token } from '../messages/tokens';
import type { Span } from '../text/cues';

/** What the words on both sides of a name say about it. The span takes in those that belong to it. */
export interface Surroundings extends Span {
  marker: 'habit' | 'mine' | null;
  times: number;
  /** A weight or a volume comes with it: "200 g of rice". */
  isMeasured: boolean;
  /** Unknown words that touch it, and so may make it part of a longer name. */
  wordBefore: Token | null;
  wordAfter: Token | null;
}

const REACH = 12;
const MOST_DESCRIBING_WORDS = 2;
const PASSED_BEFORE = new Set<Token['kind']>(['habit', 'mine', 'filler', 'link', 'number', 'counter']);
const PASSED_AFTER = new Set<Token['kind']>(['habit', 'filler', 'link', 'number', 'counter', 'grammar']);

export function isMarker(token: Token | undefined): boolean {
  return token?.kind === 'habit' || token?.kind === 'mine';
}

/** The nearest tokens on each side of a span, nearest first. One that straddles its edge counts too. */
export function tokensAround(tokens: readonly Token[], { start, end }: Span): [Token[], Token[]] {
  const indexOf = (isPast: (token: Token) => boolean): number => {
    const index = tokens.findIndex(isPast);
    return index < 0 ? tokens.length : index;
  };
  const first = indexOf((token) => token.start >= start);
  const next = indexOf((token) => token.end > end);
  return [tokens.slice(Math.max(0, first - REACH), first).reverse(), tokens.slice(next, next + REACH)];
}

export function takeWhile<Item>(items: readonly Item[], holds: (item: Item) => boolean): Item[] {
  const stop = items.findIndex((item) => !holds(item));
  return items.slice(0, stop < 0 ? items.length : stop);
}

/** Reaches over a description to its marker: "my post-gym shake". */
function chainBefore(before: Token[]): Token[] {
  const describing = takeWhile(before, ({ kind }) => kind === 'word' || kind === 'time');
  const isDescribed = describing.length <= MOST_DESCRIBING_WORDS && isMarker(before[describing.length]);
  const skipped = isDescribed ? describing : [];
  return [...skipped, ...takeWhile(before.slice(skipped.length), ({ kind }) => PASSED_BEFORE.has(kind))];
}

/** Reaches over a comma to a clause that holds nothing else: "my bagel, times two". */
function chainAfter(after: Token[]): Token[] {
  const isPassed = ({ kind }: Token): boolean => PASSED_AFTER.has(kind);
  const chain = takeWhile(after, isPassed);
  const comma = after[chain.length];
  if (comma?.kind !== 'stop') return chain;
  const rest = takeWhile(after.slice(chain.length + 1), ({ kind }) => kind !== 'stop');
  return rest.every((token) => isPassed(token) || token.kind === 'mine') ? [...chain, comma, ...rest] : chain;
}

function touchingWord(side: Token[]): Token | null {
  const nearest = side.find(({ kind }) => kind !== 'link');
  return nearest?.kind === 'word' ? nearest : null;
}

export function surroundingsOf(span: Span, { tokens, language }: Message): Surroundings {
  const [before, after] = tokensAround(tokens, span);
  const { countsGo } = MESSAGE_WORDS[language];
  const leading = chainBefore(before);
  const trailing = chainAfter(after);
  const beyondLeading = before[leading.length];
  const beyondTrailing = after[trailing.length];
  const owned = (chain: Token[], beyond: Token | undefined, side: 'before' | 'after'): Token[] => {
    const isAnothers = beyond?.kind === 'word' && side !== countsGo;
    const isFigure = beyond?.kind === 'measure' && side === 'after';
    const own = isAnothers || isFigure ? takeWhile(chain, ({ kind }) => kind !== 'number') : chain;
    return own.filter(
      ({ kind }) => kind === 'number' || kind === 'counter' || kind === 'habit' || kind === 'mine',
    );
  };
  const own = [
    ...owned(leading, beyondLeading, 'before').reverse(),
    ...owned(trailing, beyondTrailing, 'after'),
  ];
  const has = (kind: Token['kind']): boolean => own.some((token) => token.kind === kind);
  return {
    start: Math.min(span.start, ...own.map((token) => token.start)),
    end: Math.max(span.end, ...own.map((token) => token.end)),
    marker: has('habit') ? 'habit' : has('mine') ? 'mine' : null,
    times: countOf(own.flatMap((token) => (token.kind === 'number' ? [token.value] : []))),
    isMeasured: beyondLeading?.kind === 'measure' || beyondTrailing?.kind === 'measure',
    wordBefore: touchingWord(before),
    wordAfter: touchingWord(after),
  };
}
