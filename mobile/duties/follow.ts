import { oneAtATime } from '@tracker/core/sync/one-at-a-time';
import { shallow } from 'zustand/shallow';

import { i18n } from '@/services/i18n';
import { isCurrent, useAccount, type Account } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { useHealthLedger, usePhoneFeatures } from '@/stores/phone-features';

/** Runs `duty` now and whenever one of its inputs changes, one run at a time. Returns the way to stop. */
export function follow(account: Account, inputs: () => unknown[], duty: () => Promise<void>): () => void {
  const runs = oneAtATime();
  let seen: unknown[] | undefined;

  function check(): void {
    if (!isCurrent(account)) return;
    const current = inputs();
    if (shallow(current, seen)) return;
    seen = current;
    // A run that a later change has overtaken is skipped.
    runs(async () => (seen === current && isCurrent(account) ? duty() : undefined)).catch(console.warn);
  }

  const subscriptions = [useAccount, useClock, usePhoneFeatures, useHealthLedger].map((store) =>
    store.subscribe(check),
  );
  i18n.on('languageChanged', check);
  check();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    i18n.off('languageChanged', check);
  };
}
