import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { later } from '@/app/later';
import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';

import { SignInFrame } from './sign-in-frame';
import { useSignInScreen } from './use-sign-in-screen';

const SignInApple = later('SignInApple');

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { method, passphrase, isBusy, failure, ending, setPassphrase, askServer, signInLocally } =
    useSignInScreen();
  return (
    <SignInFrame>
      {ending && <Notice text={t(ending === 'deleted' ? 'account.deleted' : 'welcome.signedOut')} />}
      {failure && <Notice mood="alert" text={t(failure)} />}
      {method?.method === 'local' && method.needsPassphrase && (
        <TextField
          label={t('welcome.passphrase')}
          secureTextEntry
          autoCapitalize="none"
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={signInLocally}
        />
      )}
      {!method && (
        <Button
          label={t(failure ? 'common.retry' : 'account.working')}
          isBusy={!failure}
          onPress={askServer}
        />
      )}
      {method?.method === 'local' && (
        <Button label={t('welcome.continueLocally')} isBusy={isBusy} onPress={signInLocally} />
      )}
      {method?.method === 'apple' && <SignInApple config={method} />}
      {method && (
        <Copy kind="note" ink="copyQuiet" align="center">
          {t(method.method === 'apple' ? 'account.appleNote' : 'welcome.localNote')}
        </Copy>
      )}
    </SignInFrame>
  );
}
