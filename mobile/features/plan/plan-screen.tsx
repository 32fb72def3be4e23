import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@tracker/core/records/rows';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Cell, Row, Rule } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Segmented } from '@/components/segmented';
import { useFormat } from '@/hooks/use-format';

import { PlanCommitmentSheet } from './plan-commitment-sheet';
import { PlanDay } from './plan-day';
import { usePlanScreen } from './use-plan-screen';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { weeksAhead, weekStart, plan, days, warnings, isGenerating, failure, showWeek, generate } =
    usePlanScreen();
  const [editing, setEditing] = useState<{ commitment?: Draft<'commitment'> } | null>(null);
  const generation = { isBusy: isGenerating, onPress: generate };
  const weeks = [t('plan.thisWeek'), t('plan.nextWeek')].map((title, value) => ({ value, title }));
  return (
    <Screen
      isTab
      title={t('common.tab.Plan')}
      actions={plan && <Button small icon="refresh" label={t('plan.regenerate')} {...generation} />}
    >
      <Segmented label={t('plan.week')} options={weeks} value={weeksAhead} onChange={showWeek} />
      {!plan && (
        <EmptyState icon="barbell-outline" title={t('plan.emptyTitle')} text={t('plan.emptyText')}>
          <Button label={t('plan.generate')} {...generation} />
        </EmptyState>
      )}
      {failure && (
        <Notice mood="alert" text={t(failure)} action={{ label: t('common.retry'), onPress: generate }} />
      )}
      {plan?.hadNoFreeSlot && <Notice mood="caution" text={t('plan.noFreeSlot')} />}
      {warnings.map((text) => (
        <Notice key={text} mood="caution" text={text} />
      ))}
      <Row $gap={8} $wrap>
        <Cell $basis={160}>
          <Button
            small
            look="tinted"
            icon="add"
            label={t('plan.addCommitment')}
            onPress={() => setEditing({})}
          />
        </Cell>
        <Cell $basis={130}>
          <Button
            small
            look="tinted"
            icon="flash-outline"
            label={t('plan.activity.title')}
            onPress={() => navigation.navigate('Activity')}
          />
        </Cell>
      </Row>
      <Section title={`${format.date(weekStart, 'short')} – ${format.date(days.at(-1)!.date, 'short')}`}>
        {days.map((day, position) => (
          <Fragment key={day.date}>
            {position > 0 && <Rule style={{ marginHorizontal: 6 }} />}
            <PlanDay
              day={day}
              isPlanned={plan !== undefined}
              onEdit={(commitment) => setEditing({ commitment })}
            />
          </Fragment>
        ))}
      </Section>
      <Notice text={t('plan.safety')} />
      {editing && <PlanCommitmentSheet {...editing} weekStart={weekStart} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
