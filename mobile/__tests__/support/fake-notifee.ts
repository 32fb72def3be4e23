export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 };
export const TriggerType = { TIMESTAMP: 0 };

const MAX_PENDING = 50;

export const notifications = {
  answer: AuthorizationStatus.AUTHORIZED,
  pending: new Map<string, { title: string; body: string; timestamp: number }>(),
};

const settings = async () => ({ authorizationStatus: notifications.answer });

export default {
  requestPermission: settings,
  getNotificationSettings: settings,
  createChannel: async ({ id }) => id,
  createTriggerNotification: async ({ id, title, body }, { timestamp }) => {
    if (timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
    if (notifications.pending.size >= MAX_PENDING) throw new Error('Too many triggers');
    notifications.pending.set(id, { title, body, timestamp });
  },
  cancelTriggerNotifications: async () => notifications.pending.clear(),
};
