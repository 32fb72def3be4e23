import { useEffect, type ReactNode } from 'react';

import { useStoreUpdates } from '@/features/paywall/use-billing';
import { startPhoneDuties } from '@/duties/phone-duties';
import { SignInWaiting } from '@/features/sign-in/sign-in-waiting';
import { useBackgroundSync } from '@/hooks/use-background-sync';
import { useAccount, type Account } from '@/stores/account';
import { useDevice } from '@/stores/device';
import { usePreferences } from '@/stores/records';
import { showStorageFailure } from '@/stores/toast';

import { later } from './later';
import { Navigation } from './navigation';

const OnboardingScreen = later('OnboardingScreen');

export function SignedIn({ account }: { account: Account }): ReactNode {
  const hasRecent = useAccount((state) => state.account?.replica.hasRecent);
  const { onboarded, theme, locale } = usePreferences();
  useBackgroundSync(account);
  useEffect(() => startPhoneDuties(account), [account]);
  useStoreUpdates();

  useEffect(() => {
    account.replica.loadHistory().catch(showStorageFailure);
  }, [account]);

  useEffect(() => {
    if (hasRecent) useDevice.setState({ theme, locale });
  }, [hasRecent, theme, locale]);

  // Until the server has answered once, nobody knows whether this account has been set up.
  if (!hasRecent) return <SignInWaiting />;
  return onboarded ? <Navigation /> : <OnboardingScreen />;
}
