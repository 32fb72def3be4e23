import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useWindowSize } from '@/hooks/use-window-size';
import { useAccount } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { useOutbox } from '@/stores/outbox';
import { useRows } from '@/stores/records';
import { useConnection } from '@/stores/sync';

// A card left for longer than this was abandoned rather than forgotten.
const REMIND_MS = 36 * 60 * 60 * 1000;

/** Whatever the user might wrongly believe is logged or synced. */
export function TodayNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useWindowSize();
  const isReachable = useConnection((connection) => connection.isReachable);
  const refusedCount = useAccount((state) => state.account?.replica.refused.length ?? 0);
  const hasFailedMessage = useOutbox((outbox) => outbox.messages.some(({ state }) => state === 'failed'));
  const since = useClock(({ now }) => new Date(now.getTime() - REMIND_MS).toISOString().slice(0, 13));
  const pending = useRows('card').filter((card) => card.status === 'pending' && card.createdAt > since);
  const names = pending
    .flatMap((card) => (card.entries.length > 0 ? card.entries : card.before))
    .map((entry) => entry.name);
  const review = isWide
    ? undefined
    : { label: t('today.review'), onPress: () => navigation.navigate('Tabs', { screen: 'Chat' }) };
  return (
    <>
      {!isReachable && <Notice icon="cloud-offline-outline" text={t('today.offline')} />}
      {refusedCount > 0 && <Notice mood="alert" text={t('today.refused')} />}
      {hasFailedMessage && <Notice mood="caution" text={t('today.failedMessage')} action={review} />}
      {names.length > 0 && (
        <Notice
          mood="caution"
          icon="time-outline"
          text={t('today.unconfirmed', { names: names.slice(-3).join('; ') })}
          action={review}
        />
      )}
    </>
  );
}
