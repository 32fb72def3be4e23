import notifee, { AuthorizationStatus, TriggerType } from '@notifee/react-native';

import { i18n } from './i18n';

export interface Notifier {
  /** Resolves to whether notifications are allowed. The system asks only the first time. */
  requestPermission(): Promise<boolean>;
  schedule(reminder: { id: string; at: number; title: string; body: string }): Promise<void>;
  /** Cancels every reminder that has not been shown yet. */
  cancel(): Promise<void>;
}

export const notifier: Notifier = {
  requestPermission: async () =>
    (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  schedule: async ({ at, ...notification }) => {
    const channelId = await notifee.createChannel({ id: 'training', name: i18n.t('phone.remind') });
    // Not an exact alarm, which would need a permission of its own on Android.
    await notifee.createTriggerNotification(
      { ...notification, android: { channelId, pressAction: { id: 'default' } } },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  },
  cancel: () => notifee.cancelTriggerNotifications(),
};
