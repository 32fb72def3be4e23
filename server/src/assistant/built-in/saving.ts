import { messageIn, type Message } from '@tracker/core/messages/message';
import { splitClauses, trimSpan, type Clause } from '@tracker/core/text/clauses';
import { foldText, type Span } from '@tracker/core/text/cues';

import type { UsualToSave } from '../reading';
import { TALK_WORDS } from './words/all';
import type { ReplyWords } from './words/talk-words';

export interface Saving {
  wish: UsualToSave;
  /** The words that ask for it. */
  span: Span;
}

function savingIn(clause: Clause, words: ReplyWords): (Span & { name: string | null }) | null {
  const unnamed = words.save.find(clause.key);
  if (unnamed) return { start: unnamed.start, end: clause.key.length, name: null };
  const before = words.beforeName.find(clause.key);
  const after = before && words.afterName.find(clause.key.slice(before.end));
  if (!before || !after) return null;
  const { start, end } = trimSpan(clause.text, { start: before.end, end: before.end + after.start });
  const name = clause.text.slice(start, end);
  // "Call it 300" is a figure.
  return /^[^\d]/.test(name) ? { start: before.start, end: clause.key.length, name } : null;
}

/** "Save that as my work lunch". */
export function readSaving(message: Message): Saving | null {
  for (const clause of splitClauses(message)) {
    const found = savingIn(clause, TALK_WORDS[message.language].reply);
    if (!found) continue;
    const span = { start: clause.start + found.start, end: clause.start + found.end };
    return {
      wish: { name: found.name && withoutOwner(found.name, message), target: null, replace: false },
      span,
    };
  }
  return null;
}

/** The usual is "work lunch", not "my work lunch". */
function withoutOwner(name: string, { language }: Message): string {
  const [first, second] = messageIn(language, foldText(name)).tokens;
  return first?.kind === 'mine' && second ? name.slice(second.start) : name;
}
