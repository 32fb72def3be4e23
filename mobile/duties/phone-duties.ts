import { budgetFor, targetsOn } from '@tracker/core/diary/budget';
import { sessionReminders } from '@tracker/core/reminders/session-reminders';

import { currentLocale, i18n } from '@/services/i18n';
import { notifier } from '@/services/notifier';
import { showInWidget } from '@/services/widget';
import { isCurrent, type Account } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { usePhoneFeatures } from '@/stores/phone-features';

import { follow } from './follow';
import { followHealth } from './health-duty';

function followWidget(account: Account): () => void {
  const { replica } = account;
  return follow(
    account,
    () => [replica.rows('mealEntry'), replica.rows('target'), useClock.getState().today, currentLocale()],
    async () => {
      const day = useClock.getState().today;
      const entries = replica.rows('mealEntry').filter((entry) => entry.day === day);
      const { eaten, targets } = budgetFor(entries, targetsOn(day, replica.rows('target')));
      showInWidget({ day, eaten: eaten.kcal, target: targets.calorieTarget, locale: currentLocale() });
    },
  );
}

function followReminders(account: Account): () => void {
  const { replica } = account;
  const isOn = (): boolean => usePhoneFeatures.getState().remindsOfSessions;
  return follow(
    account,
    () => [isOn(), replica.rows('session'), useClock.getState().timeZone, currentLocale()],
    async () => {
      await notifier.cancel();
      const reminders = isOn()
        ? sessionReminders(replica.rows('session'), new Date(), useClock.getState().timeZone)
        : [];
      for (const { day, at, names } of reminders) {
        if (!isCurrent(account)) return;
        await notifier.schedule({
          id: day,
          at,
          title: i18n.t('phone.reminderTitle'),
          body: names.join(' · '),
        });
      }
    },
  );
}

/** Keeps the widget, the reminders and the health platform level with the account. Returns the way to stop. */
export function startPhoneDuties(account: Account): () => void {
  const stops = [followWidget(account), followReminders(account), followHealth(account)];
  return () => {
    for (const stop of stops) stop();
    // Android unmounts the app on Back, and the widget and reminders must outlive that.
    if (isCurrent(account)) return;
    showInWidget(null);
    notifier.cancel().catch(console.warn);
  };
}
