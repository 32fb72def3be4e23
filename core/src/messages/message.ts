import type { Locale } from '../records/vocabulary';
import { languageOf, type Language } from './language';
import { foldText, tidyText } from './phrases';
import { tokenise, type Token } from './tokens';

/** A text prepared for reading. Every span refers to both `text` and `folded`. */
export interface Message {
  text: string;
  folded: string;
  language: Language;
  tokens: Token[];
}

export function messageIn(language: Language, typed: string): Message {
  const text = tidyText(typed);
  const folded = foldText(text);
  return { text, folded, language, tokens: tokenise(folded, language) };
}

export function parseMessage(typed: string, locale: Locale): Message {
  return messageIn(languageOf(tidyText(typed), locale), typed);
}
