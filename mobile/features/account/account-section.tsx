import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { SignInApple } from '@/features/sign-in/sign-in-apple';
import { useAllowance } from '@/stores/allowance';
import { useDevice } from '@/stores/device';
import { signOut } from '@/stores/session';
import { showStorageFailure } from '@/stores/toast';

import { AccountDeleteSheet } from './account-delete-sheet';
import { useAccountSection, type SignOutRisk } from './use-account-section';

function SignOutSheet({ risk, onClose }: { risk: SignOutRisk; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.signOut')} onClose={onClose}>
      <Notice mood="caution" text={t(`account.risk.${risk}`)} />
      <Button label={t('account.stay')} onPress={onClose} />
      <Button
        look="destructive"
        label={t('account.signOutAnyway')}
        onPress={() => void signOut().catch(showStorageFailure)}
      />
    </Sheet>
  );
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = useAllowance(({ allowance }) => allowance?.tier);
  const signIn = useDevice(({ server }) => server?.signIn);
  const { needsApple, running, risk, startExport, startSignOut, stay } = useAccountSection();
  const [isDeleting, setDeleting] = useState(false);
  return (
    <>
      <Section title={t('account.title')}>
        {needsApple && signIn?.method === 'apple' && (
          <Stack style={{ padding: 12 }}>
            <Copy kind="note">{t('account.adopt')}</Copy>
            <SignInApple config={signIn} />
          </Stack>
        )}
        <ListRow
          icon="star-outline"
          title={t('paywall.title')}
          detail={tier && t(`paywall.tier.${tier}`)}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          detail={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="download-outline"
          title={t('account.export')}
          detail={t(running === 'export' ? 'account.working' : 'account.exportDetail')}
          end={null}
          disabled={running !== null}
          onPress={startExport}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut')}
          detail={t(running === 'signOut' ? 'account.working' : 'account.signOutDetail')}
          end={null}
          disabled={running !== null}
          onPress={startSignOut}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('account.delete')}
          onPress={() => setDeleting(true)}
        />
      </Section>
      {risk && <SignOutSheet risk={risk} onClose={stay} />}
      {isDeleting && <AccountDeleteSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
