import { sliceText, type Cues, type FoldedText, type Span } from './cues';

/** The span is its place in the whole text. */
export interface Clause extends FoldedText, Span {
  /** Clauses of one sentence share this number. */
  sentence: number;
  /** A question mark ends it, or opens it in Spanish. */
  isAsked: boolean;
}

// A point, comma or colon between digits belongs to a number or a time.
const PUNCTUATION = /(?:[!?¿¡;\n。、—–]|(?<!\d)[.,:]|[.,:](?!\d))+/g;
const SENTENCE_END = /[.!?\n。]/;
const WORD_CHARACTER = /[\p{L}\p{N}%]/u;

/** The span without the spaces, quotes and emoji at its ends. */
export function trimSpan(text: string, span: Span): Span {
  let { start, end } = span;
  while (start < end && !WORD_CHARACTER.test(text.charAt(start))) start += 1;
  while (end > start && !WORD_CHARACTER.test(text.charAt(end - 1))) end -= 1;
  return { start, end };
}

/** Splits at punctuation, and at `joiners` such as "but", which belong to neither side. */
export function splitClauses(whole: FoldedText, joiners?: Pick<Cues, 'findAll'>): Clause[] {
  const marks = Array.from(whole.key.matchAll(PUNCTUATION), ({ 0: mark, index }) => ({
    start: index,
    end: index + mark.length,
  }));
  const breaks = [...marks, ...(joiners?.findAll(whole.key) ?? [])].sort((a, b) => a.start - b.start);
  const clauses: Clause[] = [];
  let from = 0;
  let sentence = 0;
  let opening = '';
  for (const gap of [...breaks, { start: whole.key.length, end: whole.key.length }]) {
    const closing = whole.key.slice(gap.start, gap.end);
    const { start, end } = trimSpan(whole.key, { start: from, end: gap.start });
    const isAsked = closing.includes('?') || opening.includes('¿');
    if (end > start) clauses.push({ ...sliceText(whole, start, end), start, end, sentence, isAsked });
    else if (closing.includes('?')) Object.assign(clauses.at(-1) ?? {}, { isAsked });
    if (SENTENCE_END.test(closing)) sentence += 1;
    from = Math.max(from, gap.end);
    opening = closing;
  }
  return clauses;
}

/** The text without some of its clauses, each with the punctuation or joiner that followed it. */
export function withoutClauses(
  whole: FoldedText,
  all: readonly Clause[],
  dropped: ReadonlySet<Clause>,
): string {
  return all
    .map((clause, index) =>
      dropped.has(clause) ? '' : whole.text.slice(clause.start, all[index + 1]?.start),
    )
    .join('')
    .trim();
}
