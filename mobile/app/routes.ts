import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Today: undefined;
  Chat: undefined;
  Plan: undefined;
  Trends: undefined;
};

export const CAMERA_MODES = ['plate', 'label', 'menu'] as const;
export type CameraMode = (typeof CAMERA_MODES)[number];

/** Screens that open over the tabs, with their parameters. */
export type PageParams = {
  Camera: { mode?: CameraMode } | undefined;
  Entry: { id?: string; day?: string } | undefined;
  Session: { id: string };
  Activity: undefined;
  Calendar: undefined;
  Settings: undefined;
  Memory: undefined;
  Usuals: undefined;
  About: undefined;
  Paywall: undefined;
};

export type RootParams = PageParams & {
  Tabs: NavigatorScreenParams<TabParams>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

// The screenshot tour and the accessibility tests visit every path in these two tables.
export const TAB_ROUTES = {
  Today: { path: '' },
  Chat: { path: 'conversation' },
  Plan: { path: 'week' },
  Trends: { path: 'trends' },
} as const satisfies Record<keyof TabParams, { path: string }>;

/** Each is drawn by `<name>Screen` in later-screens.ts. A path must not be one of the API's. */
export const PAGE_ROUTES = {
  Camera: { path: 'camera/:mode?' },
  Entry: { path: 'entry/:id?', isSheet: true },
  Session: { path: 'session/:id' },
  Activity: { path: 'activity', isSheet: true },
  Calendar: { path: 'settings/calendar' },
  Settings: { path: 'settings' },
  Memory: { path: 'memory' },
  Usuals: { path: 'usuals' },
  About: { path: 'about' },
  Paywall: { path: 'subscription' },
} as const satisfies Record<keyof PageParams, { path: string; isSheet?: true }>;
