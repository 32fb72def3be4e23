import type { HealthAccess } from '@tracker/core/health/platform';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { health } from '@/services/health';
import { notifier } from '@/services/notifier';
import { useToday } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { usePhoneFeatures } from '@/stores/phone-features';
import { savePreferences, usePreferences } from '@/stores/records';

type Feature = HealthAccess | 'remind';

interface PhoneSettings {
  isOn: Record<Feature, boolean>;
  writesElsewhere: boolean;
  /** Why a feature could not be switched on. */
  refusals: Partial<Record<Feature, 'denied' | 'missing'>>;
  change(feature: Feature, isOn: boolean): Promise<void>;
}

async function askFor(feature: Feature): Promise<'granted' | 'denied' | 'missing'> {
  if (feature !== 'remind') return health.requestAccess(feature);
  return (await notifier.requestPermission()) ? 'granted' : 'denied';
}

export function usePhoneSettings(): PhoneSettings {
  const today = useToday();
  const deviceId = useDevice((device) => device.deviceId);
  const { healthDeviceId } = usePreferences();
  const { readsHealth, remindsOfSessions, writesHealthSince } = usePhoneFeatures();
  const [refusals, setRefusals] = useState<PhoneSettings['refusals']>({});

  useEffect(() => {
    // The user may be leaving to grant a permission, so the switches come back.
    const leaving = AppState.addEventListener('change', (state) => state === 'background' && setRefusals({}));
    return () => leaving.remove();
  }, []);

  const switches: Record<Feature, (isOn: boolean) => void> = {
    read: (isOn) => usePhoneFeatures.setState({ readsHealth: isOn }),
    remind: (isOn) => usePhoneFeatures.setState({ remindsOfSessions: isOn }),
    write: (isOn) => {
      usePhoneFeatures.setState({ writesHealthSince: isOn ? today : null });
      savePreferences({ healthDeviceId: isOn ? deviceId : null });
    },
  };

  return {
    isOn: {
      read: readsHealth,
      remind: remindsOfSessions,
      write: healthDeviceId === deviceId && writesHealthSince !== null,
    },
    writesElsewhere: healthDeviceId !== null && healthDeviceId !== deviceId,
    refusals,
    change: async (feature, isOn) => {
      const answer = isOn ? await askFor(feature).catch(() => 'denied' as const) : 'granted';
      if (answer === 'granted') switches[feature](isOn);
      else setRefusals((earlier) => ({ ...earlier, [feature]: answer }));
    },
  };
}
