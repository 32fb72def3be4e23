import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Notice } from '@/components/notice';
import { TextField } from '@/components/text-field';

import { SignInFrame } from './sign-in-frame';
import { useSignInScreen } from './use-sign-in-screen';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { method, passphrase, isBusy, problem, setPassphrase, signInLocally } = useSignInScreen();
  return (
    <SignInFrame>
      {problem && <Notice mood="alert" text={problem} />}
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
      <Button label={t('welcome.continueLocally')} isBusy={isBusy} onPress={signInLocally} />
      <Copy kind="note" ink="copyQuiet" align="center">
        {t('welcome.localNote')}
      </Copy>
    </SignInFrame>
  );
}
