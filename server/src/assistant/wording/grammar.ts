import type { Locale } from '@tracker/core/records/vocabulary';
import { splitClauses, type Clause } from '@tracker/core/text/clauses';
import { cues, foldText, type Cues, type FoldedText } from '@tracker/core/text/cues';

/** Cues match both Chinese scripts, so the two locales share their words. */
export type Language = 'en' | 'es' | 'fr' | 'ja' | 'ko' | 'zh';

export function languageOf(locale: Locale): Language {
  return locale === 'zh-Hans' || locale === 'zh-Hant' ? 'zh' : locale;
}

interface Grammar {
  /** Words that start a new clause without punctuation. */
  joiners: Cues;
  /** What marks a question that was typed without a question mark. */
  asking: Cues;
}

const GRAMMAR: Record<Language, Grammar> = {
  en: {
    joiners: cues('but|because|although|by the way|btw'),
    asking: cues(
      '^[so|and|ok|okay|hey|also|um] (what|whats|how|hows|which|why|where|who|any (idea*|tips|advice))',
      '^[so|and|ok|okay|hey|also] (can|could|should|would|will|do|did|does|have|am|may) (i|you|we|u)',
      '^[so|and|ok|okay|hey|also] (is|are|does|would|will|should)|^(was|did|has) (it|that|this)',
      '(what|how|which) ~ (should|can|could|do|did) i|how (much|many)|i wonder*|wondering|tell me',
    ),
  },
  es: {
    joiners: cues('pero|porque|aunque|por cierto|asi que'),
    asking: cues(
      '^[y|oye|entonces] (cuant(o|a|os|as)|cual*|donde|puedo|debo|deberia|podria|crees|sabes|dime)',
      '^[y|oye|entonces] que (puedo|debo|como|ceno|hago|tomo|me|pasa*|tal|es)|^es (bueno|malo|seguro|normal|sano)',
    ),
  },
  fr: {
    joiners: cues("parce que|parce qu'|au fait|du coup|par contre"),
    asking: cues(
      "est ce (que|qu'|grave|normal|bon|dangereux)|combien|pourquoi|comment|quoi|(puis|dois|ai|suis) je|faut il|dis moi",
      '^[et|alors] (quel|quels|quelle|quelles|que)',
    ),
  },
  ja: {
    joiners: cues('ちなみに|ところで'),
    asking: cues(
      '(です|ます|でしょう|だろう|ません|ました|でした|いい|べき)か$|(かな|かしら|っけ)[ぁあー]$|教えて|どのくらい|どれくらい|どうすれば',
    ),
  },
  ko: {
    joiners: cues('<(근데|그런데|하지만|참고로)>'),
    asking: cues(
      '(나요|까요|을까|할까|될까|일까|인가요|는지|되나|습니까|냐)$|알려 (줘|주세요)|<(얼마나|어떻게|어때)|<몇',
    ),
  },
  zh: {
    joiners: cues('但是|不过|所以|另外|顺便'),
    asking: cues(
      '(吗|么|嘛|呢)$|多少|能不能|可不可以|要不要|该不该|是不是|会不会|有没有|怎么办|怎么样|如何|请问',
    ),
  },
};

export interface Message extends FoldedText {
  /** Here `isAsked` also holds for a question without its mark. */
  clauses: Clause[];
  isAsked: boolean;
}

export function parseMessage(typed: string, language: Language): Message {
  const { joiners, asking } = GRAMMAR[language];
  const whole = foldText(typed);
  const clauses = splitClauses(whole, joiners);
  for (const clause of clauses) clause.isAsked ||= asking.test(clause.key);
  return { ...whole, clauses, isAsked: clauses.some((clause) => clause.isAsked) };
}
