import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { useDraft } from '@/stores/draft';
import { cancelMessage, retryMessage, useOutbox, type OutgoingMessage } from '@/stores/outbox';
import { useConnection } from '@/stores/sync';

import { Bubble } from './chat.styles';

function moveToComposer(message: OutgoingMessage): void {
  useDraft.setState(({ text }) => ({ text: `${message.request.text} ${text}`.trim() }));
  cancelMessage(message);
}

/** What stands in place of a reply: waiting, queued or failed. */
export function ChatOutgoing({
  message,
  hasCard,
}: {
  message: OutgoingMessage;
  hasCard: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isReachable = useConnection((connection) => connection.isReachable);
  const isSending = useOutbox((outbox) => outbox.sendingId === message.request.id);
  const cancel = (
    <Button small look="quiet" label={t('common.cancel')} onPress={() => cancelMessage(message)} />
  );

  if (message.state === 'failed') {
    return (
      <Bubble $surface="alertWash" role="alert">
        <Copy ink="alertCopy">{message.failure ?? t('chat.failed')}</Copy>
        <Row $gap={0} $wrap style={{ marginHorizontal: -12, marginBottom: -4 }}>
          <Button small look="plain" label={t('common.retry')} onPress={() => retryMessage(message)} />
          {!message.request.kind && (
            <Button small look="plain" label={t('chat.reword')} onPress={() => moveToComposer(message)} />
          )}
          {cancel}
        </Row>
      </Bubble>
    );
  }
  if (message.state === 'blocked' || !isReachable) {
    return (
      <Row $gap={4} style={{ justifyContent: 'flex-end' }}>
        <Icon name="time-outline" ink="copyQuiet" size={16} />
        <Copy kind="caption" ink="copyQuiet">
          {t(message.state === 'blocked' ? 'chat.waitsForAllowance' : 'chat.queued')}
        </Copy>
        {!isSending && cancel}
      </Row>
    );
  }
  return hasCard ? null : (
    <Bubble $surface="panel">
      <Row $gap={8}>
        <ActivityIndicator aria-hidden color={colors.action} />
        <Copy ink="copyQuiet">{t('chat.reading')}</Copy>
      </Row>
    </Bubble>
  );
}
