import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import type { Theme } from '@/constants/theme';

import { later } from './later';
import { PAGE_ROUTES, TAB_ROUTES, type PageParams, type RootParams } from './routes';
import { Tabs } from './tabs';

const RootStack = createNativeStackNavigator<RootParams>();

const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

const PAGES = (Object.keys(PAGE_ROUTES) as (keyof PageParams)[]).map((name) => ({
  name,
  component: later(`${name}Screen`) as ComponentType,
  options: 'isSheet' in PAGE_ROUTES[name] ? AS_SHEET : undefined,
}));

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

const LINKING: LinkingOptions<RootParams> = {
  prefixes: ['foodtrainingtracker://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(PAGE_ROUTES) },
  },
};

function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.panel,
      text: colors.copyStrong,
      border: colors.hairline,
      notification: colors.alertCopy,
    },
  };
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={navigationTheme(useTheme())}
      linking={LINKING}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={Tabs} />
        {PAGES.map((page) => (
          <RootStack.Screen key={page.name} {...page} />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
