import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/section';
import { useRows } from '@/stores/records';

import { PlanSessionItem } from './plan-item';

export function PlanTodayCard({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const sessions = useRows('session').filter(({ date }) => date === day);
  if (sessions.length === 0) return null;
  return (
    <Section title={t('plan.today')}>
      {sessions.map((session) => (
        <PlanSessionItem key={session.id} session={session} />
      ))}
    </Section>
  );
}
