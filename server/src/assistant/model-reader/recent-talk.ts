import type { ChatMessage } from '@tracker/core/records/rows';

import type { Turn } from '../account-view';
import { readMemory } from '../memory/read-memory';

export interface Exchange {
  user: string;
  assistant: string;
}

const RECENT_EXCHANGES = 6;

/** Memory reaches a model only as it stands now, never through the talk that taught or once used it. */
function isWithheld(asked: ChatMessage, reply: ChatMessage, turn: Turn): boolean {
  const isDeleted = (id: string): boolean => !turn.account.memory.some((item) => item.id === id);
  return (
    reply.referral ||
    reply.learned.length > 0 ||
    reply.usedMemoryIds.some(isDeleted) ||
    readMemory({ ...turn, request: { ...turn.request, text: asked.text } }).rest !== asked.text
  );
}

/** The latest exchanges that a model may see, oldest first. None is about pain or a deleted memory item. */
export function recentTalk(turn: Turn): Exchange[] {
  const { messages } = turn.account;
  const replies = messages.filter(({ role }) => role === 'assistant').slice(-RECENT_EXCHANGES);
  return replies.flatMap((reply) => {
    const asked = messages.find(({ id }) => id === reply.replyTo);
    if (!asked || isWithheld(asked, reply, turn)) return [];
    return [{ user: asked.kind === 'chat' ? asked.text : `(${asked.kind} photo)`, assistant: reply.text }];
  });
}
