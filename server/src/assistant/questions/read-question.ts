import type { Nutrient } from '@tracker/core/diary/nutrition';
import { languageOf, type Language } from '@tracker/core/messages/language';
import { messageIn } from '@tracker/core/messages/message';
import { timeHints } from '@tracker/core/messages/tokens';
import { whenOf } from '@tracker/core/messages/when';
import { cues, foldText, type FoldedText, type Span } from '@tracker/core/text/cues';

import type { Turn } from '../account-view';
import { mentionsOf, readOccasion } from '../built-in/parts';
import { blanked, isPlaced, numbersIn, saysAte } from '../built-in/texts';
import { lastReply, previousTurn } from '../history';
import { topicIn } from '../memory/statements';
import type { Question } from '../reading';
import { parseUtterance, type Utterance } from '../wording/grammar';
import { QUESTION_WORDS } from './question-words';
import type { Asked } from './suggest';

type Named = Omit<Extract<Question, { foods: unknown }>, 'about'>;

const WEEK_DAYS = 7;
const MONTH_DAYS = 30;
const MOST_QUESTIONS_READ = 3;
// A smaller number in a request for ideas is an hour or grams.
const LEAST_KCAL_LIMIT = 100;
const EITHER = cues('or|o|ou|还是|아니면');
const DAY_COUNT = /(\d{1,3}) ?(?:days|dias|derniers|jours|日|일|天)/;
const NUTRIENT_COMES_LAST: readonly Language[] = ['ja', 'ko', 'zh'];

type NamedNutrient = Span & { nutrient: Nutrient };

function nutrientsIn(key: string, language: Language): NamedNutrient[] {
  return QUESTION_WORDS[language].nutrients
    .flatMap(([nutrient, names]) => names.findAll(key).map((span) => ({ ...span, nutrient })))
    .sort((a, b) => a.start - b.start);
}

/** The one asked about, which is not the one in "how many calories in my protein shake?". */
function nutrientIn(key: string, language: Language): NamedNutrient | undefined {
  return nutrientsIn(key, language).at(NUTRIENT_COMES_LAST.includes(language) ? -1 : 0);
}

function foodsNamed(
  { text }: FoldedText,
  hidden: readonly Span[],
  language: Language,
  turn: Turn,
): Named | null {
  const { parts } = readOccasion(messageIn(language, foldText(blanked(text, hidden))), turn);
  const foods = mentionsOf(parts).filter((mention) => isPlaced(mention) || mention.stated);
  const usuals = parts.filter((part) => part.kind === 'usual').filter(({ usualIds }) => usualIds.length > 0);
  return foods.length + usuals.length > 0 ? { foods, usuals } : null;
}

/** The food reader keeps only one of "a banana or an apple", so the word between them is hidden. */
function comparison(whole: FoldedText, language: Language, turn: Turn): Question | null {
  const hidden = [...nutrientsIn(whole.key, language), ...EITHER.findAll(whole.key)];
  const named = foodsNamed(whole, hidden, language, turn);
  return named && named.foods.length + named.usuals.length > 1 ? { about: 'compared', ...named } : null;
}

/** "Something under 300 calories", "high in protein". */
function wishesIn(whole: FoldedText, language: Language): Omit<Asked, 'slot'> {
  const wish = topicIn(whole.key, QUESTION_WORDS[language].wishes);
  const mostKcal = numbersIn(messageIn(language, whole)).find((value) => value >= LEAST_KCAL_LIMIT);
  return { ...(wish && { wish }), ...(mostKcal && { mostKcal }) };
}

function questionIn(asked: FoldedText, whole: FoldedText, language: Language, turn: Turn): Question | null {
  const words = QUESTION_WORDS[language];
  const { key } = asked;
  const plain = (['memory', 'help', 'logged', 'targets'] as const).find((about) => words[about].test(key));
  if (plain) return { about: plain };
  const when = whenOf(timeHints(messageIn(language, asked).tokens), turn.request);
  const day = when.day ?? turn.today;
  const lastEaten =
    words.lastEaten.test(key) && foodsNamed(asked, words.lastEaten.findAll(key), language, turn);
  if (lastEaten) return { about: 'lastEaten', ...lastEaten };
  const isPast = words.meals.test(key) || words.eaten.test(key);
  if (isPast && words.longAgo.test(key)) return { about: 'longAgo' };
  if (words.meals.test(key) && !words.average.test(key)) return { about: 'meals', day };
  if (words.suggestion.test(key) && !words.meals.test(key))
    return { about: 'suggestion', slot: when.slot, ...wishesIn(whole, language) };

  const named = nutrientIn(key, language);
  const nutrient = named?.nutrient ?? null;
  const compared = words.compared.test(key) && comparison(whole, language, turn);
  if (compared) return compared;
  const isFit = words.fit.test(key);
  const isRemaining = words.remaining.test(key);
  const isEaten = words.eaten.test(key);
  const hidden = [
    ...words.fit.findAll(key),
    ...words.remaining.findAll(key),
    ...(named && !isFit ? [named] : []),
  ];
  const foods =
    (isFit && !(named && isRemaining)) || (named && !isRemaining)
      ? foodsNamed(asked, hidden, language, turn)
      : null;
  if (foods) return { about: isFit ? 'fit' : 'numbers', ...foods };
  if (words.average.test(key)) {
    const days = Number(DAY_COUNT.exec(key)?.[1] ?? (words.month.test(key) ? MONTH_DAYS : WEEK_DAYS));
    return { about: 'average', days };
  }
  if (isRemaining) return { about: 'remaining', nutrient, day };
  if (isEaten) return { about: 'eaten', nutrient, day };
  if (!isFit && !named) return null;
  // "Pizza and chips, would that fit?" names its food before it asks.
  const isReport = saysAte(messageIn(language, whole));
  const earlier = isReport || whole.key === key ? null : foodsNamed(whole, [], language, turn);
  if (earlier) return { about: isFit ? 'fit' : 'numbers', ...earlier };
  if (isReport && !isFit) return null;
  const isAboutDiary =
    when.day !== null || key.length <= (named ? named.end - named.start : 0) + 'how much '.length;
  return isAboutDiary && !isFit
    ? { about: 'eaten', nutrient, day }
    : { about: isFit ? 'fit' : 'numbers', foods: [], usuals: [] };
}

/** "Something else", "anything lighter?": the last request for suggestions, made again. */
function followUp(message: Utterance, language: Language, turn: Turn): Question | null {
  const { others } = QUESTION_WORDS[language];
  const earlier = lastReply(turn)?.suggestions.length ? previousTurn(turn) : null;
  if (!earlier || !message.clauses.some((clause) => others.test(clause.key))) return null;
  const asked = readQuestion(earlier);
  if (asked?.about !== 'suggestion') return null;
  return { ...asked, ...wishesIn(message, language) };
}

/** The first question in a message that the diary can answer. */
export function readQuestion(turn: Turn): Question | null {
  const language = languageOf(turn.request.locale);
  const message = parseUtterance(turn.request.text, language);
  const again = followUp(message, language, turn);
  if (again) return again;
  const asked = message.clauses.filter(
    ({ isAsked, key }) => isAsked || QUESTION_WORDS[language].requests.test(key),
  );
  for (const clause of asked.slice(0, MOST_QUESTIONS_READ)) {
    const question = questionIn(clause, message, language, turn);
    if (question) return question;
  }
  return null;
}
