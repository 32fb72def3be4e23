import type { Language } from '@tracker/core/messages/language';
import { splitClauses, type Clause } from '@tracker/core/text/clauses';
import { cues, foldText, type Cues, type FoldedText, type Span } from '@tracker/core/text/cues';

interface Grammar {
  /** Words that start a clause, or end one, where there is no punctuation. They stay in it. */
  opening: Cues;
  closing: Cues;
  /** What marks a question that was typed without a question mark. */
  asking: Cues;
}

const GRAMMAR: Record<Language, Grammar> = {
  en: {
    opening: cues(
      'but|because|cause i|although|by the way|btw|(and|so|since|as|also|plus) (i|my|please|no|had|what|how|can)',
      "[and|so] (what (should|can|could|do|did) i|what's left|how (much|many)|any (idea*|suggestion*))",
    ),
    closing: cues(),
    asking: cues(
      '^[so|and|ok|okay|hey|also|um] (what|whats|how|hows|which|why|where|who|any (idea*|tips|advice))',
      '^[so|and|ok|okay|hey|also] (can|could|should|would|will|do|did|does|have|am|may) (i|you|we|u)',
      '^[so|and|ok|okay|hey|also] (is|are|does|would|will|should)|^(was|did|has) (it|that|this)',
      '(what|how|which) ~ (should|can|could|do|did) i|how (much|many)|i wonder*|wondering|tell me',
    ),
  },
  es: {
    opening: cues(
      'pero|porque|aunque|por cierto|asi que|ya que|y (yo|soy|no|me|mi|tengo|quiero|odio|hoy|he|cuant*|que)',
    ),
    closing: cues(),
    asking: cues(
      '^[y|oye|entonces] (cuant(o|a|os|as)|cuando (fue|comi)|cual*|donde|puedo|debo|deberia|podria|crees|sabes|dime)',
      '^[y|oye|entonces] que (puedo|debo|como|ceno|hago|tomo|me|pasa*|tal|es)|^es (bueno|malo|seguro|normal|sano)',
    ),
  },
  fr: {
    opening: cues(
      "mais (je|j'|ma|mon|pas|il|elle|c')|parce (que|qu')|car|donc|du coup|par contre|et (je|j'|moi|ma|mon|il me)",
    ),
    closing: cues(),
    asking: cues(
      "est ce (que|qu'|grave|normal|bon|dangereux)|combien|pourquoi|comment|quoi|(puis|dois|ai|suis) je|faut il|dis moi",
      '^[et|alors] (quel|quels|quelle|quelles|que)',
    ),
  },
  ja: {
    opening: cues('ちなみに|ところで'),
    closing: cues('(な|い|る|た)ので|だから|けれど[も]|けど|(です|ます)が'),
    asking: cues(
      '(です|ます|でしょう|だろう|ません|ました|でした|いい|べき)か$|(かな|かしら|っけ)[ぁあー]$|教えて|どのくらい|どれくらい|どうすれば',
    ),
  },
  ko: {
    opening: cues('<(근데|그런데|하지만|참고로|그리고|그래서)>'),
    closing: cues('(는데|인데|은데|이라서|라서|있어서|니까|지만|이고|있고)>'),
    asking: cues(
      '(나요|까요|을까|할까|될까|일까|인가요|는지|되나|습니까|냐)$|알려 (줘|주세요)|<(얼마나|어떻게|어때)|<몇',
    ),
  },
  zh: {
    opening: cues('但是|不过(我|今|现在)|所以|另外|顺便|而且|因为'),
    closing: cues(),
    asking: cues(
      '(吗|么|嘛|呢)$|多少|能不能|可不可以|要不要|该不该|是不是|会不会|有没有|怎么办|怎么样|如何|请问|哪(个|一个|种)',
    ),
  },
};

/** A text in its clauses. */
export interface Utterance extends FoldedText {
  /** Here `isAsked` also holds for a question without its mark. */
  clauses: Clause[];
  isAsked: boolean;
}

/** Splits at punctuation, before each `opening` and after each `closing`. */
export function splitAt(whole: FoldedText, opening: Cues, closing: Cues): Clause[] {
  const findAll = (key: string): Span[] =>
    [...opening.findAll(key).map(({ start }) => start), ...closing.findAll(key).map(({ end }) => end)].map(
      (place) => ({ start: place, end: place }),
    );
  return splitClauses(whole, { findAll });
}

export function parseUtterance(typed: string, language: Language): Utterance {
  const { opening, closing, asking } = GRAMMAR[language];
  const whole = foldText(typed);
  const clauses = splitAt(whole, opening, closing);
  for (const clause of clauses) clause.isAsked ||= asking.test(clause.key);
  return { ...whole, clauses, isAsked: clauses.some((clause) => clause.isAsked) };
}

export function isWordedAsQuestion(key: string, language: Language): boolean {
  return GRAMMAR[language].asking.test(key);
}
