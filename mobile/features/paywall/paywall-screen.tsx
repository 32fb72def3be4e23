import { hasSubscription, MONTHLY_LIMITS, TRIAL_DAYS } from '@tracker/core/api/subscription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Copy, Heading } from '@/components/copy';
import { IconTile, type IconName } from '@/components/icon';
import { Panel, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { useFormat } from '@/hooks/use-format';
import { useAllowance } from '@/stores/allowance';
import { useDevice } from '@/stores/device';

import { PaywallUsage } from './paywall-usage';
import { usePaywallScreen } from './use-paywall-screen';

function Benefit({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <IconTile name={icon} />
      <Copy kind="strong" grow>
        {text}
      </Copy>
    </Row>
  );
}

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const allowance = useAllowance((state) => state.allowance);
  const store = useDevice(({ server }) => server?.billing.store);
  const { canBuy, status, running, outcome, retry, run } = usePaywallScreen();
  const isActive = allowance !== null && hasSubscription(allowance);
  const offersTrial = status?.offersTrial === true && !isActive;
  // The App Store's trial turns into a subscription by itself; a local one does not.
  const isOnSale = !isActive || (store === 'local' && allowance.tier === 'trial');
  const mainAction = offersTrial ? 'startTrial' : 'purchase';
  const terms = status?.price
    ? t(`paywall.price.${status.price.period}`, { price: status.price.amount })
    : store === 'local' && t('paywall.store.local');

  return (
    <Screen title={t('paywall.title')}>
      {allowance && <PaywallUsage allowance={allowance} />}
      {!store && <Notice mood="alert" text={t('common.unreachable')} />}
      {retry && (
        <Notice
          mood="alert"
          text={t('paywall.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {outcome && (
        <Notice
          mood={outcome === 'otherAccount' ? 'alert' : 'info'}
          icon={outcome === 'active' ? 'checkmark-circle-outline' : undefined}
          text={t(`paywall.outcome.${outcome}`)}
        />
      )}
      {store && store !== 'none' && isOnSale && (
        <Panel $lead $pad={20}>
          <Heading>{t('paywall.offer')}</Heading>
          <Benefit
            icon="chatbubble-ellipses-outline"
            text={t('paywall.moreMessages', { amount: format.number(MONTHLY_LIMITS.messageLimit) })}
          />
          <Benefit
            icon="camera-outline"
            text={t('paywall.morePhotos', { amount: format.number(MONTHLY_LIMITS.photoLimit) })}
          />
          {offersTrial && <Benefit icon="gift-outline" text={t('paywall.trialInfo', { days: TRIAL_DAYS })} />}
          {canBuy && (
            <Button
              label={t(offersTrial ? 'paywall.startTrial' : 'paywall.subscribe')}
              isBusy={running === mainAction || (!status && !retry)}
              disabled={!status || running !== null}
              onPress={() => run(mainAction)}
            />
          )}
          <Copy kind="note" ink="copyQuiet" align="center">
            {canBuy ? terms : t('paywall.store.appStore')}
          </Copy>
        </Panel>
      )}
      {store === 'none' && <Notice text={t('paywall.store.none')} />}
      {canBuy && (
        <Button
          small
          look="plain"
          label={t('paywall.restore')}
          isBusy={running === 'restore'}
          disabled={running !== null}
          onPress={() => run('restore')}
        />
      )}
      <Copy kind="note" ink="copyQuiet" align="center">
        {t('paywall.alwaysFree')}
      </Copy>
    </Screen>
  );
}
