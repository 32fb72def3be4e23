import type { AppleSignIn, Tokens } from '@tracker/core/api/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Tap } from '@/components/tap';
import { RADIUS, SIZE } from '@/constants/theme';
import { askApple, type AppleProof } from '@/services/apple-sign-in';
import { request } from '@/services/http';
import { useAccount } from '@/stores/account';
import { useDevice } from '@/stores/device';
import { deliverMessages, retryMessage, useOutbox } from '@/stores/outbox';
import { replaceSession, startSession } from '@/stores/session';

const AppleButton = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${SIZE.control}px;
  padding: 8px 12px;
  border-radius: ${RADIUS.card}px;
`;

// Apple asks for the system's font on its button.
const TITLE = { fontSize: 17, fontWeight: '500', flexShrink: 1 } as const;

/** Sent as the local account, if one is open, so that its history becomes the Apple id's. */
async function signInWith(body: AppleProof): Promise<void> {
  const local = useAccount.getState().account;
  if (!local) return startSession(await request<Tokens>('POST', '/auth/apple', { body }));
  await deliverMessages();
  await local.replica.push();
  const tokens = await local.api<Tokens>('POST', '/auth/apple', { body });
  const unanswered = useOutbox.getState().messages;
  await replaceSession(local.userId, tokens);
  unanswered.forEach(retryMessage);
  useDevice.setState({ localUserId: null });
}

export function SignInApple({ config }: { config: AppleSignIn }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');

  function signIn(): void {
    setState('busy');
    askApple(config)
      .then((proof) => (proof ? signInWith(proof) : undefined))
      .then(
        () => setState('idle'),
        () => setState('failed'),
      );
  }

  return (
    <>
      {state === 'failed' && <Notice mood="alert" text={t('account.appleFailed')} />}
      <AppleButton
        label={t('account.apple')}
        surface="apple"
        heldSurface="appleHeld"
        disabled={state === 'busy'}
        onPress={signIn}
      >
        <Icon name="logo-apple" ink="onApple" />
        <Text style={[TITLE, { color: colors.onApple }]}>{t('account.apple')}</Text>
      </AppleButton>
    </>
  );
}
