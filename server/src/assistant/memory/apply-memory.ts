import type { Learned } from '@tracker/core/records/conversation';
import { derivedId } from '@tracker/core/records/ids';
import type { Draft } from '@tracker/core/records/rows';
import type { Changes } from '@tracker/core/sync/changes';

import type { Turn } from '../account-view';
import type { Lesson, MemoryReading } from '../reading';
import { readConcern } from '../safety/read-concern';
import { joinSentences, say, voiceOf } from '../wording/phrasebook';
import { beliefsOf, tagsRuledOut } from './beliefs';
import { bearingOn } from './compare';
import { MEMORY_REPLIES } from './memory-replies';
import type { Statement } from './statements';

export interface MemoryOutcome {
  changes: Changes;
  learned: Learned[];
  text: string;
}

interface Held {
  item: Draft<'memoryItem'>;
  beliefs: Statement[];
}

const MOST_LESSONS_PER_MESSAGE = 12;

function heldFrom(lesson: Lesson, position: number, { request }: Turn): Held {
  const beliefs = beliefsOf(lesson, request.locale);
  const item: Draft<'memoryItem'> = {
    table: 'memoryItem',
    id: derivedId('memory', request.id, position),
    kind: lesson.kind,
    text: lesson.text,
    dietTags: [...new Set([...lesson.dietTags, ...beliefs.flatMap(tagsRuledOut)])],
    sourceMessageId: request.id,
    createdAt: request.sentAt,
  };
  return { item, beliefs };
}

/** Memory after the lessons, each of which is dropped if it repeats and displaces what it contradicts. */
function afterLessons(before: readonly Held[], lessons: readonly Lesson[], turn: Turn): Held[] {
  return lessons.reduce<Held[]>(
    (held, lesson, position) => {
      const fresh = heldFrom(lesson, position, turn);
      const others = held.filter(({ item }) => !lesson.replaces.includes(item.id));
      const known = others.flatMap(({ beliefs }) => beliefs);
      if (fresh.beliefs.every((belief) => known.some((old) => bearingOn(belief, old) === 'repeats')))
        return others;
      const isDisplaced = (old: Statement): boolean =>
        fresh.beliefs.some((belief) => bearingOn(belief, old) !== 'unrelated');
      return [...others.filter(({ beliefs }) => !beliefs.every(isDisplaced)), fresh];
    },
    [...before],
  );
}

/** The rules hold whichever reader gave the lessons: no pain, no duplicates, no contradictions. */
export function applyMemory(turn: Turn, { learn, forget, nothingToForget }: MemoryReading): MemoryOutcome {
  const { locale } = turn.request;
  const { memory } = turn.account;
  const lessons = learn
    .filter(({ text }) => !['pain', 'emergency'].includes(readConcern(text, locale) ?? ''))
    .slice(0, MOST_LESSONS_PER_MESSAGE);
  const forgotten = memory.filter(({ id }) => forget.includes(id));
  const kept = lessons.length > 0 ? memory.filter((item) => !forgotten.includes(item)) : [];
  const before = kept.map((item) => ({ item, beliefs: beliefsOf(item, locale) }));
  const after = afterLessons(before, lessons, turn);
  const added = after.filter((held) => !before.some((old) => old === held));
  const replaced = before.filter((held) => !after.includes(held)).map(({ item }) => item);
  const isAllergy = (belief: Statement): boolean => belief.form === 'stance' && belief.stance === 'allergy';

  const voice = voiceOf(turn);
  const sayIf = (
    holds: boolean | undefined,
    key: keyof typeof MEMORY_REPLIES.en,
    items = forgotten,
  ): string => (holds ? say(MEMORY_REPLIES, key, voice, { items: items.map(({ text }) => text) }) : '');
  const sentences = [
    sayIf(forgotten.length > 0, 'forgotten'),
    sayIf(nothingToForget && lessons.length === 0, 'nothingToForget'),
    sayIf(lessons.length > 0, added.length > 0 ? 'learned' : 'known'),
    sayIf(replaced.length > 0, 'replaced', replaced),
    sayIf(
      added.some(({ beliefs }) => beliefs.some(isAllergy)),
      'allergy',
    ),
  ];
  return {
    changes: {
      put: added.map(({ item }) => item),
      remove: [...forgotten, ...replaced].map(({ table, id }) => ({ table, id })),
    },
    learned: added.map(({ item: { id, kind, text } }) => ({ id, kind, text })),
    text: joinSentences(sentences, locale),
  };
}
