import type { HealthLedger } from '@tracker/core/health/write-health';

import { deviceOnlyStore } from './device-only-store';

interface PhoneFeatures {
  readsHealth: boolean;
  /** The day on which this device became the one that writes. */
  writesHealthSince: string | null;
  hasHealthFailed: boolean;
  remindsOfSessions: boolean;
}

/** Permissions are granted to a device, so these switches are not synced. */
export const usePhoneFeatures = deviceOnlyStore<PhoneFeatures>('phone-features', {
  readsHealth: false,
  writesHealthSince: null,
  hasHealthFailed: false,
  remindsOfSessions: false,
});

export const useHealthLedger = deviceOnlyStore<{ ledger: HealthLedger }>('health-ledger', { ledger: {} });
