import type { Macro } from '@tracker/core/diary/nutrition';
import type { Unit } from '@tracker/core/records/vocabulary';
import { Converter } from 'opencc-js/t2cn';

import { CATALOGUE, catalogueFood, type CatalogueFood } from '../catalogue';
import type { Size } from '../mention';
import type { Trait } from '../traits';
import { atomsOf, isCjk, type Atom } from './atoms';
import { wordsOf, type Filler, type Joiner, type Language, type WordList } from './language';
import type { Meaning } from './token';

export interface Sense {
  meaning: Meaning;
  /** As its list spells it, to tell "mais" from "maïs". */
  written: string;
}

/** A catalogue name of several words, for finding it when they come in another order. */
export interface LongName {
  listed: CatalogueFood;
  words: string[];
  /** "Pasta with tomato sauce" rather than "chicken sandwich". */
  hasJoiner: boolean;
}

let toSimplified: ((text: string) => string) | undefined;

/** The words and food names of one language, looked up an atom at a time. */
export class Lexicon {
  private readonly senses = new Map<string, Sense[]>();
  private readonly prefixes = new Set<string>();
  private readonly stems = new Map<string, string>();
  private readonly longNames = new Map<string, LongName[]>();
  /** The Latin words of its names, by how many names use each. */
  readonly vocabulary = new Map<string, number>();

  constructor(readonly language: Language) {}

  /** What an atom is looked up as: singular, unaccented, in Simplified characters. */
  stemOf({ plain, script }: Pick<Atom, 'plain' | 'script'>): string {
    return this.stems.get(plain) ?? (script === 'digits' ? plain : this.findStem(plain, script === 'han'));
  }

  private findStem(plain: string, isHan: boolean): string {
    const { names, plurals, spellings } = this.language;
    if (isHan) {
      if (!names.includes('zh-Hant')) return plain;
      toSimplified ??= Converter({ from: 'tw', to: 'cn' });
      return toSimplified(plain);
    }
    const word = Object.hasOwn(spellings, plain) ? (spellings[plain] ?? plain) : plain;
    const plural = plurals.find(([ending]) => ending.test(word));
    return plural ? word.replace(plural[0], plural[1]) : word;
  }

  extendKey(key: string, atom: Atom): string {
    return key === '' || isCjk(atom.script) ? key + this.stemOf(atom) : `${key} ${this.stemOf(atom)}`;
  }

  sensesOf(key: string): readonly Sense[] | undefined {
    return this.senses.get(key);
  }

  hasLonger(key: string): boolean {
    return this.prefixes.has(key);
  }

  namesHeadedBy(word: string): readonly LongName[] {
    return this.longNames.get(word) ?? [];
  }

  add(text: string, meaning: Meaning): Atom[] {
    const atoms = atomsOf(text.normalize('NFKC'));
    let key = '';
    for (const atom of atoms) {
      if (key) this.prefixes.add(key);
      if (!this.stems.has(atom.plain)) this.stems.set(atom.plain, this.stemOf(atom));
      if (atom.script === 'latin')
        this.vocabulary.set(atom.plain, (this.vocabulary.get(atom.plain) ?? 0) + 1);
      key = this.extendKey(key, atom);
    }
    const sense = { meaning, written: writtenOf(atoms) };
    if (key) this.senses.set(key, this.senses.get(key)?.concat(sense) ?? [sense]);
    return atoms;
  }

  private roleOf(atom: Atom | undefined): Meaning['role'] | undefined {
    return atom && this.senses.get(this.stemOf(atom))?.[0]?.meaning.role;
  }

  private isConnecting(atom: Atom): boolean {
    return ['and', 'with', 'on', 'cookedIn', 'link', 'determiner'].includes(this.roleOf(atom) ?? '');
  }

  /** Where the "with" or "in" of a name stands, or -1. */
  partsAt(atoms: readonly Atom[]): number {
    return atoms.findIndex((atom) => ['with', 'on', 'cookedIn'].includes(this.roleOf(atom) ?? ''));
  }

  /** The word that says what kind of thing a name is: "pie" in "apple pie with cream". */
  headWord(atoms: readonly Atom[], partsAt = this.partsAt(atoms)): string {
    const head = this.language.headFirst ? atoms[0] : atoms[(partsAt > 0 ? partsAt : atoms.length) - 1];
    return head ? this.stemOf(head) : '';
  }

  /** The traits that a name spells out: "boiled potatoes". */
  traitsIn(atoms: readonly Atom[]): Trait[] {
    const meanings = atoms.map((atom) => this.senses.get(this.stemOf(atom))?.[0]?.meaning);
    return meanings.flatMap((meaning) => (meaning?.role === 'trait' ? meaning.trait : []));
  }

  contentWords(atoms: readonly Atom[]): string[] {
    return atoms.filter((atom) => !this.isConnecting(atom)).map((atom) => this.stemOf(atom));
  }

  addLongName(atoms: readonly Atom[], listed: CatalogueFood): void {
    const words = this.contentWords(atoms);
    const file = (head: string, hasJoiner: boolean): void => {
      const names = this.longNames.get(head) ?? [];
      names.push({ listed, words, hasJoiner });
      this.longNames.set(head, names);
    };
    file(this.headWord(atoms), this.partsAt(atoms) > 0);
    // "Macaroni and cheese" is also macaroni with cheese.
    if (atoms.length === 3 && this.roleOf(atoms[1]) === 'and') file(this.headWord(atoms, 1), true);
  }
}

export function writtenOf(atoms: readonly Atom[]): string {
  return atoms.map((atom) => atom.text).join('');
}

function entriesOf<Key extends string>(lists: Partial<Record<Key, WordList>>): [Key, WordList][] {
  return Object.entries(lists) as [Key, WordList][];
}

const PUNCTUATION: [string[], Joiner | Filler][] = [
  [[...',:()[]、・•—-'], 'comma'],
  [[...'.;!?\n。'], 'end'],
  [[...'+&'], 'and'],
  [[...'–~〜'], 'or'],
  [['/'], 'per'],
];

function meaningsOf(language: Language): [WordList, Meaning][] {
  const { words, numbers, multipliers, units, multiples, sizes, traits, ingredients } = language;
  type Entry = [WordList, Meaning];
  return [
    ...numbers.map(([value, list]): Entry => [list, { role: 'number', value }]),
    ...multipliers.map(([value, list]): Entry => [list, { role: 'number', value, multiplies: true }]),
    ...entriesOf<Unit>(units).map(([unit, list]): Entry => [list, { role: 'unit', unit, times: 1 }]),
    ...multiples.map(([times, unit, list]): Entry => [list, { role: 'unit', unit, times }]),
    ...entriesOf<Size>(sizes).map(([size, list]): Entry => [list, { role: 'size', size }]),
    ...entriesOf<Trait>(traits).map(([trait, list]): Entry => [list, { role: 'trait', trait }]),
    ...entriesOf<Joiner | Filler | Macro>(words).map(([role, list]): Entry => [list, { role }]),
    ...entriesOf(ingredients).flatMap(([key, list]): Entry[] => {
      const listed = catalogueFood(key);
      return listed ? [[list, { role: 'food', listed, isIngredient: true }]] : [];
    }),
  ];
}

function addFoodName(lexicon: Lexicon, name: string, listed: CatalogueFood): void {
  const meaning = { role: 'food', listed } as const;
  const atoms = lexicon.add(name, meaning);
  if (atoms.length > 1 && atoms.every((atom) => !isCjk(atom.script))) lexicon.addLongName(atoms, listed);
}

function buildLexicon(language: Language): Lexicon {
  const lexicon = new Lexicon(language);
  for (const [marks, role] of PUNCTUATION) for (const mark of marks) lexicon.add(mark, { role });
  for (const [list, meaning] of meaningsOf(language))
    for (const word of wordsOf(list)) lexicon.add(word, meaning);
  for (const locale of language.names) {
    for (const listed of CATALOGUE)
      for (const name of listed.names[locale] ?? []) addFoodName(lexicon, name, listed);
  }
  return lexicon;
}

const lexicons = new Map<Language, Lexicon>();

/** Built when a language is first read, so that a server pays only for those that it meets. */
export function lexiconOf(language: Language): Lexicon {
  const lexicon = lexicons.get(language) ?? buildLexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
}
