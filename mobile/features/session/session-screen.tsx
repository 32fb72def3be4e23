import { useRoute, type RouteProp } from '@react-navigation/native';
import type { Draft } from '@tracker/core/records/rows';
import { completed, reopened, withExerciseChange } from '@tracker/core/training/session-edits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PageParams } from '@/app/routes';
import { Button } from '@/components/button';
import { Copy } from '@/components/copy';
import { EmptyState } from '@/components/empty-state';
import { Bar } from '@/components/gauges';
import { Panel, Stack } from '@/components/layout';
import { Screen, useClose } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { PlanBadges, useItemTime, useSessionTag } from '@/features/plan/plan-item';
import { useFormat } from '@/hooks/use-format';
import { feelSuccess } from '@/services/haptics';
import { removeWithUndo, save, useRow } from '@/stores/records';

import { SessionExercise, type Side } from './session-exercise';
import { SessionTemplateSheet } from './session-template-sheet';

const SIDES: readonly Side[] = ['actual', 'planned'];

interface SessionProps {
  session: Draft<'session'>;
}

function store(session: Draft<'session'>): void {
  save({ put: [session] });
}

function SessionSummary({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useItemTime()(session);
  const tag = useSessionTag()(session);
  const all = session.exercises.length;
  const done = session.exercises.filter((exercise) => exercise.done).length;
  return (
    <Panel $lead $pad={20}>
      <Copy kind="strong">{`${format.day(session.date)} · ${time}`}</Copy>
      <PlanBadges intensity={session.intensity} tag={tag} />
      {all > 0 && (
        <Stack $gap={4}>
          <Bar value={done} target={all} mark="energyMark" />
          <Copy kind="caption" ink="copyQuiet">
            {t('session.progress', { done, all })}
          </Copy>
        </Stack>
      )}
    </Panel>
  );
}

function SessionActions({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const close = useClose();
  const [isNaming, setNaming] = useState(false);
  const { status, offPlan } = session;
  const isOpen = status === 'planned' || status === 'in_progress';
  const complete = (): void => {
    feelSuccess();
    store(completed(session));
  };
  const remove = (): void => {
    close();
    removeWithUndo(session, t('plan.deleted', { name: session.name }));
  };
  return (
    <Stack $gap={8}>
      {isOpen && <Button icon="checkmark" label={t('session.complete')} onPress={complete} />}
      {!isOpen && !offPlan && (
        <Button
          look="quiet"
          icon="arrow-undo-outline"
          label={t(status === 'done' ? 'session.reopen' : 'session.unskip')}
          onPress={() => store(reopened(session))}
        />
      )}
      <Button
        look="tinted"
        icon="bookmark-outline"
        label={t('session.saveTemplate')}
        onPress={() => setNaming(true)}
      />
      {isOpen && !offPlan && (
        <Button
          look="quiet"
          label={t('session.skip')}
          onPress={() => store({ ...session, status: 'skipped' })}
        />
      )}
      {offPlan && <Button look="destructive" label={t('common.delete')} onPress={remove} />}
      {isNaming && <SessionTemplateSheet session={session} onClose={() => setNaming(false)} />}
    </Stack>
  );
}

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useRow('session', useRoute<RouteProp<PageParams, 'Session'>>().params?.id);
  const [side, setSide] = useState<Side>('actual');
  if (!session) {
    return (
      <Screen title={t('session.title')}>
        <EmptyState icon="barbell-outline" title={t('session.gone')} text={t('session.goneText')} />
      </Screen>
    );
  }
  return (
    <Screen title={session.name}>
      <SessionSummary session={session} />
      {session.exercises.length > 0 && (
        <Segmented
          label={t('session.editing')}
          options={SIDES.map((value) => ({ value, title: t(`session.side.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      )}
      {session.exercises.map((exercise) => (
        <SessionExercise
          key={exercise.id}
          exercise={exercise}
          side={side}
          onChange={(change) => store(withExerciseChange(session, exercise.id, change))}
        />
      ))}
      {session.exercises.some(({ plannedLoadKg }) => plannedLoadKg) && (
        <Copy kind="note" ink="copyQuiet" align="center">
          {t('session.firstLoads')}
        </Copy>
      )}
      <SessionActions session={session} />
    </Screen>
  );
}
