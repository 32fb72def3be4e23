import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { useIsKeyboardOpen } from '@/components/keyboard-space';
import { Composer } from '@/features/composer/composer';
import { TodayUsualChips } from '@/features/today/today-usual-chips';
import { useWindowSize } from '@/hooks/use-window-size';
import { feelTick } from '@/services/haptics';
import { clearUndoToast, useToast } from '@/stores/toast';

import type { TabParams } from './routes';
import { Strip, TabButton, TabList } from './tabs.styles';

type TabName = keyof TabParams;

const ICONS = {
  Today: 'today',
  Chat: 'chatbubble-ellipses',
  Plan: 'barbell',
  Trends: 'stats-chart',
} as const;

/** The tab bar, under the one composer that Today and Chat share, so that focus and draft carry over. */
export function TabDock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowSize();
  const isKeyboardOpen = useIsKeyboardOpen();
  const names = state.routeNames as TabName[];
  const routeName = names[state.index];
  // Side by side, Chat is part of Today.
  const current = isWide && routeName === 'Chat' ? 'Today' : routeName;

  const open = (name: TabName): void => {
    feelTick();
    if (name === 'Chat') clearUndoToast();
    navigation.navigate(name);
  };

  return (
    <Strip
      style={{ paddingBottom: isKeyboardOpen ? 0 : insets.bottom }}
      onLayout={({ nativeEvent }) => useToast.setState({ clearance: nativeEvent.layout.height })}
    >
      {!isWide && current === 'Today' && <TodayUsualChips />}
      {!isWide && (current === 'Today' || current === 'Chat') && (
        <Composer onSent={() => navigation.navigate('Chat')} />
      )}
      {!isKeyboardOpen && (
        <TabList role="tablist">
          {names
            .filter((name) => !isWide || name !== 'Chat')
            .map((name) => {
              const isOn = name === current;
              const ink = isOn ? 'action' : 'copyQuiet';
              const label = t(`common.tab.${name}`);
              return (
                <TabButton
                  key={name}
                  role="tab"
                  label={label}
                  isOn={isOn}
                  surface={isOn ? 'actionWash' : undefined}
                  onPress={() => open(name)}
                >
                  <Icon name={isOn ? ICONS[name] : `${ICONS[name]}-outline`} ink={ink} />
                  <Copy kind="caption" ink={ink} align="center" maxFontSizeMultiplier={1.3}>
                    {label}
                  </Copy>
                </TabButton>
              );
            })}
        </TabList>
      )}
    </Strip>
  );
}
