import { median } from '../diary/median';
import { macroMismatch, MACROS, NUTRIENTS, rangeOf, type Macro, type Nutrient } from '../diary/nutrition';
import type { FoodDraft } from '../records/meals';
import { KJ_PER_KCAL } from '../text/numbers';
import {
  anyOf,
  figuresIn,
  foldLabelText,
  keyOfWord,
  labelNumber,
  NUMBER,
  repairFigures,
  type Figure,
} from './label-text';
import {
  PACK_WORDS,
  ROW_WORDS,
  SERVING_WORDS,
  UNIT_WORDS,
  type LabelUnit,
  type RowKind,
} from './label-words';

export interface Label {
  basis: FoodDraft['basis'];
  servingGrams: number | null;
  /** Null for a value that could not be read. */
  values: Record<Nutrient, number | null>;
}

/** What follows a nutrient's name, up to the next name. */
interface Passage {
  kind: RowKind;
  text: string;
}

const GRAMS = `${anyOf(UNIT_WORDS.g)}(?![a-z])`;
const ROW_NAME = new RegExp(`(${anyOf(Object.values(ROW_WORDS).flat())})`);
const SERVING = new RegExp(anyOf(SERVING_WORDS));
const SERVING_WEIGHT = new RegExp(`${SERVING.source}[^\\n]{0,30}?(${NUMBER}) ?${GRAMS}`);
const PACK_WEIGHT = new RegExp(`${anyOf(PACK_WORDS)}\\W*${NUMBER} ?${GRAMS}`, 'g');
const PER_100 = new RegExp(`(?<![\\d.,])100 ?${GRAMS}`);
// A 9 that can only be a g: on its own after a figure, or as a second decimal.
const NINE_FOR_G = /(?<=\d |[.,]\d)9(?= |$)/g;
const ONLY_FIGURES = /^\W*(\d|kcal|kj)/;

// A gram of these cannot yield less. Carbohydrate can, as fibre or polyols.
const LEAST_KCAL_PER_GRAM: Record<Macro, number> = { proteinG: 3, carbG: 0, fatG: 7 };
const ROUNDING_KCAL = 10;
const MAX_KCAL_PER_GRAM = 9.5;

function passagesOf(text: string): Passage[] {
  const [opening = '', ...parts] = text.split(ROW_NAME);
  const named = parts.flatMap((name, index): Passage[] =>
    index % 2 === 0 ? [{ kind: keyOfWord(ROW_WORDS, name) ?? 'other', text: parts[index + 1] ?? '' }] : [],
  );
  return [{ kind: 'other', text: opening }, ...named];
}

function valuesIn(figures: readonly Figure[], unit: LabelUnit | null): number[] {
  return figures.filter((figure) => figure.unit === unit).map(({ value }) => value);
}

/** Kilojoules and kilocalories often take a row each, so the row below counts if it has no name. */
function energyFigures({ kind, text }: Passage): Figure[] {
  const [row = '', below = ''] = text.split('\n');
  const figures = figuresIn(row.replace(PER_100, ' '));
  if (kind === 'calories' && figures.length > 0) return figures;
  return ONLY_FIGURES.test(below) ? [...figures, ...figuresIn(below)] : figures;
}

/** The energy in each column. */
function readEnergies(passages: readonly Passage[], text: string): number[] {
  const figuresOf = (kind: RowKind): Figure[][] =>
    passages.filter((passage) => passage.kind === kind).map(energyFigures);
  const named = [...figuresOf('kcal'), ...figuresOf('calories')];
  const readings = [
    ...named.map((figures) => valuesIn(figures, 'kcal')),
    ...named.map((figures) => valuesIn(figures, 'kJ').map((kJ) => Math.round(kJ / KJ_PER_KCAL))),
    ...figuresOf('calories').map((figures) => valuesIn(figures, null)),
    // Korean labels print the energy in their heading, without a name.
    ...text.split('\n').map((row) => valuesIn(figuresIn(row), 'kcal')),
  ];
  return readings.find((values) => values.length > 0) ?? [];
}

/** A figure without its unit is left unread, since "89" may be 8 g or 89 g. */
function readMacro(passages: readonly Passage[], macro: Macro): number[] {
  const readings = passages
    .filter(({ kind }) => kind === macro)
    .map(({ text }) => text.split('\n')[0] ?? '')
    .map((row) => (/\bg\b|\dg/.test(row) ? row : row.replace(NINE_FOR_G, 'g')))
    .map((row) => valuesIn(figuresIn(row), 'g'));
  return readings.find((values) => values.length > 0) ?? [];
}

/** Which column to read. One serving is preferred, since that is what people count in. */
function readColumn(
  passages: readonly Passage[],
  columnCount: number,
): Omit<Label, 'values'> & { index: number } {
  const headings = passages
    .map(({ kind, text }) => (MACROS.some((macro) => macro === kind) ? text.replace(/^.*/, '') : text))
    .join('\n')
    .replace(PACK_WEIGHT, ' ');
  const weightIn = (text: string): number | null => labelNumber(SERVING_WEIGHT.exec(text)?.[1] ?? '') || null;
  const rowsPer100 = headings.split('\n').filter((row) => PER_100.test(row));
  const columnHeading = rowsPer100.at(-1);
  if (columnHeading === undefined) return { basis: 'serving', servingGrams: weightIn(headings), index: 0 };
  const [before = ''] = columnHeading.split(PER_100);
  const isServingFirst = SERVING.test(before);
  const servingGrams = weightIn(headings.replace(new RegExp(PER_100, 'g'), '\n'));
  if (columnCount > 1) return { basis: 'serving', servingGrams, index: isServingFirst ? 0 : 1 };
  const isServingOf100 = isServingFirst && servingGrams === null;
  return isServingOf100
    ? { basis: 'serving', servingGrams: 100, index: 0 }
    : { basis: '100g', servingGrams, index: 0 };
}

/** Catches a lost decimal mark, which makes a value ten times too large. */
function isPossible(nutrient: Nutrient, value: number, grams: number | null, kcal: number | null): boolean {
  if (value > rangeOf(nutrient).max) return false;
  if (nutrient === 'kcal') return grams === null || value <= grams * MAX_KCAL_PER_GRAM;
  return (
    value <= (grams ?? Infinity) &&
    value * LEAST_KCAL_PER_GRAM[nutrient] <= (kcal ?? Infinity) + ROUNDING_KCAL
  );
}

/** Blanks the one whole number among decimals when the label adds up only with a tenth of it. */
function withoutLostDecimal(values: Label['values']): Label['values'] {
  const [whole, ...others] = MACROS.filter((macro) => Number.isInteger(values[macro]));
  if (!whole || others.length > 0 || values.kcal === null) return values;
  const read = { ...values, kcal: values.kcal };
  const isLost = macroMismatch(read) && !macroMismatch({ ...read, [whole]: (read[whole] ?? 0) / 10 });
  return isLost ? { ...values, [whole]: null } : values;
}

/** Reads a nutrition label's rows, or returns null when they hold no value. */
export function readLabel(rows: readonly string[]): Label | null {
  const printed = rows.map((row) => row.replace(/\s+/g, ' ').trim()).filter(Boolean);
  const text = repairFigures(foldLabelText(printed.join('\n')));
  const passages = passagesOf(text);
  const energies = readEnergies(passages, text);
  const macroColumns = MACROS.map((macro) => readMacro(passages, macro).length);
  // An energy column may have gone unread, so two agreeing macros count as much.
  const columnCount = Math.min(2, Math.max(energies.length, median(macroColumns) ?? 0));
  const { index, ...column } = readColumn(passages, columnCount);
  const grams = column.basis === '100g' ? 100 : column.servingGrams;

  const pick = (nutrient: Nutrient, found: number[], kcal: number | null): number | null => {
    // With a column missing, nobody knows which one is left.
    const value = found.length >= columnCount ? found[index] : undefined;
    return value !== undefined && isPossible(nutrient, value, grams, kcal) ? value : null;
  };
  const kcal = pick('kcal', energies, null);
  const macroValue = (macro: Macro): number | null => pick(macro, readMacro(passages, macro), kcal);
  const values = {
    kcal,
    proteinG: macroValue('proteinG'),
    carbG: macroValue('carbG'),
    fatG: macroValue('fatG'),
  };
  return NUTRIENTS.some((nutrient) => values[nutrient] !== null)
    ? { ...column, values: withoutLostDecimal(values) }
    : null;
}
