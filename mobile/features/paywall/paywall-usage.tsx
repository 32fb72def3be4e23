import type { Allowance } from '@tracker/core/api/account';
import { localDay } from '@tracker/core/diary/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Heading } from '@/components/copy';
import { Bar } from '@/components/gauges';
import { Panel, Row, Stack } from '@/components/layout';
import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';

function Meter({ label, used, limit }: { label: string; used: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isSpent = used >= limit;
  return (
    <Stack $gap={8}>
      <Row $wrap $gap={4} style={{ justifyContent: 'space-between' }}>
        <Copy kind="strong">{label}</Copy>
        <Copy kind="label" ink={isSpent ? 'cautionCopy' : 'copyQuiet'}>
          {t('paywall.used', { used: format.number(used), limit: format.number(limit) })}
        </Copy>
      </Row>
      <Bar value={used} target={limit} mark={isSpent ? 'carbMark' : 'energyMark'} />
    </Stack>
  );
}

export function PaywallUsage({ allowance }: { allowance: Allowance }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useClock((clock) => clock.timeZone);
  const { tier, renewsAt } = allowance;
  const date = renewsAt && format.date(localDay(renewsAt, timeZone), 'withYear');
  return (
    <Panel $pad={20} $gap={16}>
      <Heading kind="eyebrow" ink="action">
        {t(`paywall.tier.${tier}`)}
      </Heading>
      <Meter label={t('paywall.messages')} used={allowance.messagesUsed} limit={allowance.messageLimit} />
      <Meter label={t('paywall.photos')} used={allowance.photosUsed} limit={allowance.photoLimit} />
      <Copy kind="note" ink="copyQuiet">
        {date
          ? t(tier === 'trial' ? 'paywall.trialEnds' : 'paywall.periodEnds', { date })
          : t('paywall.grantedOnce')}
      </Copy>
    </Panel>
  );
}
