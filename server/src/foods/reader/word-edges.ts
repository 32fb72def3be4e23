import { isCjk, type Script } from './atoms';
import type { Match } from './match-words';
import type { Role } from './token';

// Without spaces, a name this short may be a scrap of another word: 水 in 水平, パン in フライパン.
const SHORT_LENGTH: Partial<Record<Script, number>> = { han: 1, hangul: 1, hiragana: 2, katakana: 3 };
const CONTENT_ROLES: readonly Role[] = ['food', 'own', 'number', 'unit', 'size', 'trait'];
// How much text on each side the segmenter sees, which keeps reading linear.
const CONTEXT_LENGTH = 6;

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function isWordEdge(text: string, at: number): boolean {
  const from = Math.max(0, at - CONTEXT_LENGTH);
  const around = segmenter.segment(text.slice(from, at + CONTEXT_LENGTH));
  return around.containing(at - from)?.index === at - from;
}

function isContent(match: Match): boolean {
  return CONTENT_ROLES.includes(match.meanings[0]?.role ?? 'unknown');
}

function runsInto(left: Match | undefined, right: Match | undefined, text: string): boolean {
  const last = left?.atoms.at(-1);
  const first = right?.atoms[0];
  if (!last || !first || last.end !== first.start || !isCjk(last.script) || !isCjk(first.script))
    return false;
  if (last.script === 'katakana' || first.script === 'katakana') return last.script === first.script;
  return first.script === 'hangul' || !isWordEdge(text, first.start);
}

function isScrap(match: Match, before: Match | undefined, after: Match | undefined, text: string): boolean {
  const script = match.atoms[0]?.script ?? 'other';
  const isShort =
    match.atoms.length <= (SHORT_LENGTH[script] ?? 0) && match.atoms.every((atom) => atom.script === script);
  if (!isShort || match.meanings.length === 0) return false;
  const isCounter =
    match.meanings[0]?.role === 'unit' && before?.meanings.some(({ role }) => role === 'number');
  if (isCounter) return false;
  // A Korean particle ends a word; anything else that is not content is inside one.
  if (!isContent(match)) {
    const isVerb = match.meanings[0]?.role === 'eat';
    if (script === 'hangul') return !isVerb && after?.meanings.length === 0 && runsInto(match, after, text);
    return script === 'katakana' && runsInto(match, after, text);
  }
  const isOpenBefore =
    before !== undefined && (script === 'hangul' ? !isContent(before) : before.meanings.length === 0);
  return (
    (isOpenBefore && runsInto(before, match, text)) ||
    (after?.meanings.length === 0 && runsInto(match, after, text))
  );
}

function hasRole(match: Match | undefined, role: Role): boolean {
  return match?.meanings.some((meaning) => meaning.role === role) ?? false;
}

/** Korean counts after the food, so a number that opens a food's word is part of it: 열라면, 한치회. */
function isFalseCount({ atoms: [first], meanings }: Match, after: Match | undefined): boolean {
  const opensWord = first?.script === 'hangul' && (first.afterSpace || first.start === 0);
  const runsIntoFood = after?.meanings[0]?.role === 'food' && !after.atoms[0]?.afterSpace;
  return opensWord && meanings[0]?.role === 'number' && runsIntoFood;
}

/** The 빵 of 빵집 names a shop. In 빵 집에서, with a space, it is bread. */
function isUnfood(match: Match, after: Match | undefined): boolean {
  return hasRole(match, 'food') && hasRole(after, 'unfood') && !after?.atoms[0]?.afterSpace;
}

/** Makes chatter of each number that counts something other than food, and of its counter. */
function dropTallies(matches: Match[]): Match[] {
  const isTallied = (at: number): boolean =>
    hasRole(matches[at], 'number') && hasRole(matches[at + 1], 'tally');
  return matches.map((match, at): Match => {
    if (isTallied(at) || isTallied(at - 1)) return { ...match, meanings: [{ role: 'stop' }] };
    if (!hasRole(match, 'tally')) return match;
    return { ...match, meanings: match.meanings.filter(({ role }) => role !== 'tally') };
  });
}

/** Forgets the meaning of each short match that is only a part of some longer, unknown word. */
export function dropScraps(found: Match[], text: string): Match[] {
  const matches = dropTallies(found);
  const kept = [...matches];
  // Right to left, so that a scrap which was forgotten takes its neighbour with it.
  for (let at = kept.length - 1; at >= 0; at--) {
    const match = kept[at];
    if (!match) continue;
    const after = matches[at + 1];
    if (isUnfood(match, after) || match.meanings[0]?.role === 'unfood')
      kept[at] = { ...match, meanings: [{ role: 'stop' }] };
    else if (isFalseCount(match, after) || isScrap(match, kept[at - 1], kept[at + 1], text))
      kept[at] = { ...match, meanings: [] };
  }
  return kept;
}
