import { nameKey } from '@tracker/core/text/names';

/** One dish as a menu prints it. */
export interface PrintedDish {
  name: string;
  description: string;
}

interface Line {
  words: string;
  hasPrice: boolean;
}

const CURRENCY = String.raw`(?:(?:NT|US|HK|MX)?\p{Sc}|円|원|元|块|塊|\b(?:EUR|USD|euros?)\b)`;
const FIGURE = String.raw`\d+(?:[.,]\d+)*`;
const PRICES = [
  new RegExp(String.raw`${CURRENCY} ?${FIGURE}|${FIGURE} ?${CURRENCY}(?:\d\d\b|/\p{L}+)?`, 'giu'),
  // With no currency, a number that ends the line is a price. "650 kcal" and "8 oz" end in their units.
  new RegExp(String.raw`${FIGURE}(?: ?/ ?${FIGURE})*[\s.-]*$`, 'gu'),
];
const NUMBERING = /^(?:#?\d+[.)]\s+|[-•*·]\s*)/;
const NOTES = /\((?:v|ve|vg|gf|df|n|税込み?|税抜き?)\)/gi;
const LEADERS = /[\s.…·_|/–—-]+$/u;
const DESCRIPTION_BREAK = /\s[-–—|]\s|:\s*(?=\S)/;
const LONGEST_NAME_WORDS = 7;

/** Model-written. They are needed where a missing price does not give a heading away. */
const HEADINGS = new Set(
  `menu, starters, appetizers, mains, main courses, sides, desserts, drinks, beverages, specials, breakfast, lunch,
  dinner, menú, carta, entrantes, primeros, segundos, platos principales, postres, bebidas, tapas, raciones, carte,
  entrées, plats, boissons, メニュー, お品書き, 前菜, 主菜, 定食, 麺類, ご飯もの, デザート, ドリンク, 飲み物, 메뉴, 차림표, 식사류,
  면류, 안주, 음료, 주류, 菜单, 菜單, 凉菜, 涼菜, 热菜, 熱菜, 主食, 汤类, 湯類, 饮料, 飲料, 甜点, 甜點`
    .split(',')
    .map(nameKey),
);

function lineOf(printed: string): Line {
  const plain = printed
    .normalize('NFKC')
    .replace(NOTES, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(NUMBERING, '');
  const [marked = plain, bare = plain] = PRICES.map((price) => plain.replace(price, ''));
  const unpriced = marked === plain ? bare : marked;
  return { words: unpriced.replace(LEADERS, '').trim(), hasPrice: unpriced !== plain };
}

function looksLikeDescription({ words }: Line, areNamesCapitalised: boolean): boolean {
  const [name = ''] = words.split(DESCRIPTION_BREAK);
  const isList = name.split(/[,、]/).length > 2;
  return (
    (areNamesCapitalised && /^[\p{Ll}(]/u.test(name)) || isList || name.split(' ').length > LONGEST_NAME_WORDS
  );
}

/** The dishes in a menu's recognised lines, without prices and headings, each with its description. */
export function printedDishes(text: string): PrintedDish[] {
  const lines = text
    .split('\n')
    .map(lineOf)
    .filter(({ words, hasPrice }) => words || hasPrice);
  const areNamesCapitalised = lines.some(({ words }) => /^\p{Lu}/u.test(words));
  const isPriced = lines.some(({ hasPrice }) => hasPrice);
  // A dish's name may be followed by its description and its price, on lines of their own.
  const blocks: { head: Line; rest: Line[] }[] = [];
  for (const line of lines) {
    const last = blocks.at(-1);
    const isNewlyPriced = line.hasPrice && last && [last.head, ...last.rest].some(({ hasPrice }) => hasPrice);
    const follows = !line.words || (!isNewlyPriced && looksLikeDescription(line, areNamesCapitalised));
    if (last && follows) last.rest.push(line);
    else blocks.push({ head: line, rest: [] });
  }
  const dishes: PrintedDish[] = [];
  for (const { head, rest } of blocks) {
    const [name = '', ...described] = head.words.split(DESCRIPTION_BREAK);
    if (!name || name.endsWith(':') || HEADINGS.has(nameKey(name))) continue;
    const description = [...described, ...rest.map(({ words }) => words)].filter(Boolean).join(', ');
    const previous = dishes.at(-1);
    if (!isPriced || [head, ...rest].some(({ hasPrice }) => hasPrice)) dishes.push({ name, description });
    // An unpriced line is a heading or a short description. Taking it for the latter only rules more out.
    else if (previous)
      previous.description = [previous.description, name, description].filter(Boolean).join(', ');
  }
  return dishes;
}
