import type { FoodDraft } from '@tracker/core/records/meals';
import type { Locale } from '@tracker/core/records/vocabulary';
import { normaliseDigits } from '@tracker/core/text/numbers';

import type { FoodMention } from './mention';
import { withCarriedUnits } from './reader/carried-units';
import { readInContext } from './reader/context';
import { courseMentions, type Source } from './reader/course-mentions';
import { coursesOf, type Course } from './reader/courses';
import { joinDescriptions, withoutAllusions } from './reader/descriptions';
import { joinFillings } from './reader/fillings';
import { foldNumbers } from './reader/fold-numbers';
import { gatherPhrases, type FoodPhrase } from './reader/gather-phrases';
import { spreadEach, withoutHeadings } from './reader/listed-amounts';
import { phrasesOf } from './reader/phrases';
import { withoutRepeats } from './reader/repeats';
import { shareFigure } from './reader/shared-figure';
import { textOf } from './reader/token';
import { tokenise } from './reader/tokenise';

function phrasesIn({ main, parts }: Course): FoodPhrase[] {
  return [...(main ? [main] : []), ...parts.map((part) => part.phrase)];
}

function mentionsOf(courses: readonly Course[], source: Source, locale: Locale): FoodMention[] {
  const mentions: FoodMention[] = [];
  let list: { from: number; opening: FoodPhrase | undefined } = { from: 0, opening: undefined };
  for (const course of courses) {
    const phrases = phrasesIn(course);
    if (course.main?.joiner !== 'and' || !list.opening) list = { from: mentions.length, opening: phrases[0] };
    mentions.push(...courseMentions(course, source));
    const last = phrases.at(-1);
    const listed = last?.hasLooseFigure ? mentions.slice(list.from) : [];
    const [stated, ...otherFigures] = listed.flatMap((mention) => mention.stated ?? []);
    if (listed.length > 1 && stated?.per === 'all' && otherFigures.length === 0) {
      const said = textOf([...(list.opening?.tokens ?? []), ...(last?.tokens ?? [])], source.text);
      mentions.splice(list.from, listed.length, ...shareFigure(listed, stated, said, locale));
    }
  }
  return mentions;
}

/** The foods in one eating occasion's words, in order. docs/food-data.md describes the steps. */
export function readFoods(typed: string, locale: Locale, ownFoods: readonly FoodDraft[]): FoodMention[] {
  const text = normaliseDigits(typed);
  const { tokens, lexicon } = tokenise(text, locale, ownFoods);
  const { language } = lexicon;
  const phrases = gatherPhrases(
    joinDescriptions(
      phrasesOf(withoutAllusions(withCarriedUnits(foldNumbers(tokens), language)), language),
      language,
      text,
    ),
    language,
    text,
  );
  const courses = coursesOf(
    readInContext(
      withoutHeadings(withoutRepeats(spreadEach(joinFillings(phrases, language))), language, text),
      language,
    ),
    lexicon,
  );
  return mentionsOf(courses, { text, lexicon }, locale);
}
