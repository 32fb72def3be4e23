import { readHealth } from '@tracker/core/health/read-health';
import { writeHealth } from '@tracker/core/health/write-health';
import { readPreferences } from '@tracker/core/records/preference-rows';

import { health } from '@/services/health';
import { isCurrent, type Account } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { useHealthLedger, usePhoneFeatures } from '@/stores/phone-features';
import { save } from '@/stores/records';

import { follow } from './follow';

const READ_EVERY_MS = 15 * 60_000;

function readingTurn(): number {
  return Math.floor(useClock.getState().now.getTime() / READ_EVERY_MS);
}

/** Null unless this is the one device that writes for the account. */
function writesSince({ replica }: Account): string | null {
  const isWriter =
    readPreferences(replica.rows('preference')).healthDeviceId === useDevice.getState().deviceId;
  return isWriter && useHealthLedger.getState().isLoaded
    ? usePhoneFeatures.getState().writesHealthSince
    : null;
}

async function read(account: Account): Promise<void> {
  const { today, timeZone } = useClock.getState();
  const changed = await readHealth(health, account.replica.rows('healthDaily'), today, timeZone);
  if (changed.length > 0 && isCurrent(account)) save({ put: changed });
}

/** Resolves to whether any sample failed. */
async function write(account: Account, since: string): Promise<boolean> {
  const { replica } = account;
  const { today, timeZone } = useClock.getState();
  const diary = {
    meals: replica.rows('mealEntry'),
    weights: replica.rows('weightEntry'),
    sessions: replica.rows('session'),
    healthDays: replica.rows('healthDaily'),
    since,
    today,
    timeZone,
  };
  const { ledger, hasFailed } = await writeHealth(
    health,
    diary,
    useHealthLedger.getState().ledger,
    Date.now(),
  );
  if (isCurrent(account)) useHealthLedger.setState({ ledger });
  return hasFailed;
}

export function followHealth(account: Account): () => void {
  const { replica } = account;
  let lastReading: number | null = null;

  async function sync(): Promise<boolean> {
    // Rows that are not loaded yet would look deleted.
    await replica.loadHistory();
    if (!usePhoneFeatures.getState().readsHealth) lastReading = null;
    else if (lastReading !== readingTurn()) {
      lastReading = readingTurn();
      await read(account);
    }
    const since = writesSince(account);
    return since !== null && isCurrent(account) && write(account, since);
  }

  return follow(
    account,
    () => [
      usePhoneFeatures.getState().readsHealth,
      writesSince(account),
      readingTurn(),
      ...(['mealEntry', 'weightEntry', 'session'] as const).map((table) => replica.rows(table)),
    ],
    async () => {
      const hasHealthFailed = await sync().catch(() => true);
      if (isCurrent(account)) usePhoneFeatures.setState({ hasHealthFailed });
    },
  );
}
