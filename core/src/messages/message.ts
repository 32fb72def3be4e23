import type { Locale } from '../records/vocabulary';
import { foldText, type FoldedText } from '../text/cues';
import { writtenLanguage, type Language } from './language';
import { tokenise, type Token } from './tokens';

/** A text prepared for reading. */
export interface Message extends FoldedText {
  language: Language;
  tokens: Token[];
}

export function messageIn(language: Language, { text, key }: FoldedText): Message {
  return { text, key, language, tokens: tokenise(key, language) };
}

export function parseMessage(typed: string, locale: Locale): Message {
  const folded = foldText(typed);
  return messageIn(writtenLanguage(folded, locale), folded);
}
