import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { later } from '@/app/later';
import { isSpent, useAllowance } from '@/stores/allowance';
import { useDevice } from '@/stores/device';
import { usePreferences } from '@/stores/records';

const ComposerConsentSheet = later('ComposerConsentSheet');

interface SendGate {
  isBlocked: boolean;
  /** Runs `send`, unless the allowance is spent. The first time that a model could see it, it asks first. */
  pass(send: () => void): void;
  /** To be drawn by the caller. */
  question: ReactNode;
}

export function useSendGate(unit: 'message' | 'photo'): SendGate {
  const navigation = useNavigation();
  const isBlocked = useAllowance(({ allowance }) => isSpent(allowance, unit));
  const hasModel = useDevice((device) => device.server?.hasModel);
  const { modelConsent } = usePreferences();
  const [waiting, setWaiting] = useState<{ send: () => void } | null>(null);
  return {
    isBlocked,
    pass: (send) => {
      if (isBlocked) navigation.navigate('Paywall');
      else if (hasModel && modelConsent === 'unasked') setWaiting({ send });
      else send();
    },
    question: waiting && <ComposerConsentSheet onAnswered={waiting.send} onClose={() => setWaiting(null)} />,
  };
}
