import { median } from '../diary/median';

/** A line as text recognition found it. A wide gap splits one printed row into several of these. */
export interface RecognisedLine {
  text: string;
  /** Its centre and height in pixels, and its rise per pixel. Null when the recogniser gave no position. */
  place: { x: number; y: number; height: number; slope: number } | null;
}

interface Piece {
  text: string;
  x: number;
  /** Its height on the page once the photo's tilt is taken out. */
  level: number;
  height: number;
}

function belongsTo(row: readonly Piece[], piece: Piece): boolean {
  return row.every((other) => Math.abs(other.level - piece.level) < Math.max(other.height, piece.height) / 2);
}

/** The printed rows, top to bottom, each read left to right. */
export function textRows(lines: readonly RecognisedLine[]): string[] {
  const placed = lines.flatMap(({ text, place }) => (place ? [{ text, ...place }] : []));
  if (placed.length < lines.length) return lines.map(({ text }) => text);
  const tilt = median(placed.map(({ slope }) => slope)) ?? 0;
  const pieces = placed
    .map(({ text, x, y, height }): Piece => ({ text, x, height, level: y - tilt * x }))
    .sort((a, b) => a.level - b.level);
  const rows: Piece[][] = [];
  for (const piece of pieces) {
    const row = rows.at(-1);
    if (row && belongsTo(row, piece)) row.push(piece);
    else rows.push([piece]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.x - b.x)
      .map(({ text }) => text.trim())
      .join(' '),
  );
}

const UNSPACED_SCRIPT = String.raw`[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー]`;
const STRAY_SPACE = new RegExp(`(?<=${UNSPACED_SCRIPT}) +(?=${UNSPACED_SCRIPT})`, 'gu');

/** Recognisers put spaces between Chinese and Japanese characters. */
export function withoutStraySpaces(text: string): string {
  return text.replace(STRAY_SPACE, '');
}
