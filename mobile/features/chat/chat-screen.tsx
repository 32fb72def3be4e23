import { localDay } from '@tracker/core/diary/days';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { EmptyState } from '@/components/empty-state';
import { useIsKeyboardOpen } from '@/components/keyboard-space';
import { Column, Page, Rule, Stack } from '@/components/layout';
import { useGutter } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';

import { ChatHeader } from './chat-header';
import { ChatQuickReplies } from './chat-quick-replies';
import { ChatTurn } from './chat-turn';
import { useChatScreen } from './use-chat-screen';
import { useChatScroll } from './use-chat-scroll';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const isKeyboardOpen = useIsKeyboardOpen();
  const timeZone = useClock((clock) => clock.timeZone);
  const { turns, hasEarlier, showEarlier } = useChatScreen();
  const latest = turns.at(-1);
  const { holdPlace, ...scroll } = useChatScroll(latest?.reply?.id ?? latest?.id);
  const readBack = (): void => {
    holdPlace();
    showEarlier();
  };
  const days = turns.map((turn) => localDay(turn.writtenAt, timeZone));
  return (
    <Page style={{ paddingTop: insets.top }}>
      {!isKeyboardOpen && (
        <>
          <View style={{ paddingHorizontal: gutter }}>
            <ChatHeader />
          </View>
          <Rule />
        </>
      )}
      <ScrollView
        {...scroll}
        focusable
        role="region"
        aria-label={t('chat.conversation')}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'flex-end',
          paddingHorizontal: gutter - 4,
          paddingTop: 12,
          paddingBottom: 12,
        }}
      >
        <Column>
          <Stack $gap={16}>
            {hasEarlier && <Button small look="plain" label={t('chat.showEarlier')} onPress={readBack} />}
            {turns.length === 0 && (
              <>
                <EmptyState
                  icon="chatbubble-ellipses-outline"
                  title={t('chat.emptyTitle')}
                  text={t('chat.emptyText')}
                />
                <ChatQuickReplies texts={[t('chat.starter.suggest'), t('chat.starter.remaining')]} />
              </>
            )}
            {turns.map((turn, index) => (
              <Fragment key={turn.id}>
                {days[index] !== days[index - 1] && (
                  <Copy kind="eyebrow" ink="copyQuiet" align="center">
                    {format.day(days[index]!)}
                  </Copy>
                )}
                <ChatTurn {...turn} isLatest={index === turns.length - 1} />
              </Fragment>
            ))}
          </Stack>
        </Column>
      </ScrollView>
    </Page>
  );
}
