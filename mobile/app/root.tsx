import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { KeyboardSpace } from '@/components/keyboard-space';
import { Page } from '@/components/layout';
import { ToastHost } from '@/components/toast-host';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { useResolvedTheme } from '@/hooks/use-resolved-theme';
import { loadFonts } from '@/services/fonts';
import { deviceLocale, switchLanguage } from '@/services/i18n';
import { holdSplash, releaseSplash } from '@/services/system-chrome';
import { useAccount } from '@/stores/account';
import { startClock } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { resumeSession } from '@/stores/session';
import { showStorageFailure } from '@/stores/toast';

import { loadLaterScreens } from './later';
import { SignedIn } from './signed-in';

// Long enough for the opening screen to be drawn first.
const LATER_SCREENS_DELAY_MS = 50;

function followLanguage(): Promise<void> {
  // Offline, a browser may not have the language's bundle; the current language then stays.
  return switchLanguage(useDevice.getState().locale ?? deviceLocale()).catch(() => undefined);
}

async function restoreDevice(): Promise<void> {
  await useDevice.persist.rehydrate();
  // Stores the id that a first launch has just made up.
  useDevice.setState({});
  useDevice.subscribe(() => void followLanguage());
  await followLanguage();
}

holdSplash();
const startup = Promise.allSettled([restoreDevice(), resumeSession().catch(showStorageFailure), loadFonts()]);

function ThemedApp(): ReactNode {
  const theme = useResolvedTheme();
  const account = useAccount((state) => state.account);
  useEffect(releaseSplash, []);
  useEffect(startClock, []);
  useEffect(() => void setTimeout(loadLaterScreens, LATER_SCREENS_DELAY_MS), []);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <Page role="main">
        <KeyboardSpace>
          {account ? <SignedIn key={account.userId} account={account} /> : <SignInScreen />}
          <ToastHost />
        </KeyboardSpace>
      </Page>
    </ThemeProvider>
  );
}

/** Draws nothing until the saved theme, language and account are known, so the first frame is the right one. */
export function Root(): ReactNode {
  const [isReady, setReady] = useState(false);
  useEffect(() => void startup.then(() => setReady(true)), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>{isReady && <ThemedApp />}</SafeAreaProvider>
  );
}
