import { cardIdFor } from '@tracker/core/records/ids';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { UndoChip } from '@/components/undo-chip';
import { LogCard } from '@/features/log-card/log-card';
import { useFormat } from '@/hooks/use-format';
import { announce } from '@/services/announce';
import { useRow } from '@/stores/records';

import { ChatMarkdown } from './chat-markdown';
import { ChatOutgoing } from './chat-outgoing';
import { ChatQuickReplies } from './chat-quick-replies';
import { ChatSuggestions } from './chat-suggestions';
import { Bubble } from './chat.styles';
import type { Turn } from './use-chat-screen';

export const ChatTurn = memo(function ChatTurn({
  id,
  text,
  kind,
  reply,
  outgoing,
  isLatest,
}: Turn & { isLatest: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  // A usual's card is made on the device before any reply names it.
  const card = useRow('card', reply?.cardId ?? cardIdFor(id));

  // Only a turn that was seen waiting is news; the rest is history.
  const wasWaiting = useRef(outgoing !== undefined);
  const proposal = card?.entries.map(({ name, kcal }) => `${name}, ${format.kcal(kcal)}`).join('; ');
  const news = proposal ? t('chat.cardAnnouncement', { proposal }) : reply?.text;
  useEffect(() => {
    if (!news || !wasWaiting.current) return;
    wasWaiting.current = false;
    announce(news);
  }, [news]);

  return (
    <Stack $gap={8}>
      <Bubble $isMine $surface="actionWash">
        {kind === 'chat' ? (
          <Copy selectable>{text}</Copy>
        ) : (
          <Row $gap={8}>
            <Icon name="camera-outline" size={20} />
            <Copy>{t(`chat.photo.${kind}`)}</Copy>
          </Row>
        )}
      </Bubble>
      {outgoing && <ChatOutgoing message={outgoing} hasCard={card !== undefined} />}
      {reply?.text ? (
        <Bubble $surface={reply.referral ? 'cautionWash' : 'panel'}>
          <ChatMarkdown text={reply.text} />
        </Bubble>
      ) : null}
      {reply?.learned.map((item) => (
        <UndoChip
          key={item.id}
          icon="bulb-outline"
          row={{ table: 'memoryItem', id: item.id }}
          text={t('chat.learned', { text: item.text })}
        />
      ))}
      {reply?.savedUsuals.map((usual) => (
        <UndoChip
          key={usual.id}
          icon="bookmark-outline"
          row={{ table: 'usualMeal', id: usual.id }}
          text={t('chat.savedUsual', { name: usual.name })}
        />
      ))}
      {reply && reply.suggestions.length > 0 && <ChatSuggestions suggestions={reply.suggestions} />}
      {card && <LogCard card={card} />}
      {isLatest && reply && reply.choices.length > 0 && <ChatQuickReplies texts={reply.choices} />}
    </Stack>
  );
});
