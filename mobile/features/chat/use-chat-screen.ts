import type { ChatMessage } from '@tracker/core/records/rows';
import type { MessageKind } from '@tracker/core/records/vocabulary';
import { useEffect, useState } from 'react';

import { currentAccount } from '@/stores/account';
import { useOutbox, type OutgoingMessage } from '@/stores/outbox';
import { useRows } from '@/stores/records';
import { showStorageFailure } from '@/stores/toast';

const TURNS_PER_PAGE = 12;

/** One message of the user's, with its reply or its place in the outbox. */
export interface Turn {
  id: string;
  text: string;
  kind: MessageKind;
  writtenAt: string;
  reply?: ChatMessage;
  outgoing?: OutgoingMessage;
}

function turnsOf(messages: ChatMessage[], outbox: OutgoingMessage[]): Turn[] {
  const replies = new Map(messages.map((message) => [message.replyTo, message]));
  const answered = messages
    .filter((message) => message.role === 'user')
    .map(({ id, text, kind, createdAt }): Turn => ({
      id,
      text,
      kind,
      writtenAt: createdAt,
      reply: replies.get(id),
    }));
  const waiting = outbox
    .filter(({ request }) => !replies.has(request.id))
    .map((outgoing): Turn => {
      const { id, text, kind = 'chat', sentAt } = outgoing.request;
      return { id, text, kind, writtenAt: sentAt, outgoing };
    });
  const byId = new Map([...answered, ...waiting].map((turn) => [turn.id, turn]));
  return [...byId.values()].sort((a, b) => (a.writtenAt < b.writtenAt ? -1 : 1));
}

/** Only the latest turns are drawn, so a long history costs nothing until it is asked for. */
export function useChatScreen(): { turns: Turn[]; hasEarlier: boolean; showEarlier: () => void } {
  const all = turnsOf(
    useRows('chatMessage'),
    useOutbox((outbox) => outbox.messages),
  );
  const [shownCount, setShownCount] = useState(TURNS_PER_PAGE);
  const hasEarlier = all.length > shownCount;

  useEffect(() => {
    if (!hasEarlier) currentAccount().replica.loadEarlierMessages().catch(showStorageFailure);
  }, [hasEarlier, all.length]);

  return {
    turns: all.slice(-shownCount),
    hasEarlier,
    showEarlier: () => setShownCount(shownCount + TURNS_PER_PAGE),
  };
}
