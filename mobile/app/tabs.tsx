import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Composer } from '@/features/composer/composer';
import { TodayScreen } from '@/features/today/today-screen';
import { TodayUsualChips } from '@/features/today/today-usual-chips';
import { useWindowSize } from '@/hooks/use-window-size';

import { later } from './later';
import type { TabParams } from './routes';
import { TabDock } from './tab-dock';
import { ChatPane, SideBySide, Strip, TodayPane } from './tabs.styles';

const Tab = createBottomTabNavigator<TabParams>();
const ChatScreen = later('ChatScreen');
const PlanScreen = later('PlanScreen');
const TrendsScreen = later('TrendsScreen');

function TodayBesideChat(): ReactNode {
  return (
    <SideBySide>
      <TodayPane>
        <TodayScreen />
      </TodayPane>
      <ChatPane>
        <ChatScreen />
        <Strip style={{ paddingBottom: 4 }}>
          <TodayUsualChips />
          <Composer />
        </Strip>
      </ChatPane>
    </SideBySide>
  );
}

export function Tabs(): ReactNode {
  const { isWide } = useWindowSize();
  return (
    <Tab.Navigator tabBar={(bar) => <TabDock {...bar} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={isWide ? TodayBesideChat : TodayScreen} />
      <Tab.Screen name="Chat" component={isWide ? TodayBesideChat : ChatScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
    </Tab.Navigator>
  );
}
