import type { Exercise } from '@tracker/core/records/training';
import { MEASURES } from '@tracker/core/training/session-edits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Cell, Panel, Row, Stack } from '@/components/layout';
import { Tap } from '@/components/tap';
import { useFormat } from '@/hooks/use-format';
import { feelTick } from '@/services/haptics';

import { SessionNumber } from './session-number';

export type Side = 'actual' | 'planned';

const Tick = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

interface SessionExerciseProps {
  exercise: Exercise;
  side: Side;
  onChange: (change: Partial<Exercise>) => void;
}

function usePlannedText({ plannedSets, plannedReps, plannedMinutes, plannedLoadKg }: Exercise): string {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = plannedMinutes && t('plan.minutes', { value: format.number(plannedMinutes, 1) });
  const load = plannedLoadKg && t('trends.kg', { value: format.number(plannedLoadKg, 2) });
  return [[plannedSets, plannedReps, minutes].filter(Boolean).join(' × '), load].filter(Boolean).join(' · ');
}

export function SessionExercise({ exercise, side, onChange }: SessionExerciseProps): ReactNode {
  const { t } = useTranslation();
  const plannedText = usePlannedText(exercise);
  // Fixed when the screen opens, so that clearing a field does not take it away. Reps can always be loaded.
  const [measures] = useState(() =>
    MEASURES.filter((measure) => {
      const isUsed = (exercise[`planned${measure}`] ?? exercise[`actual${measure}`]) !== null;
      return isUsed || plannedText === '' || (measure === 'LoadKg' && exercise.plannedReps !== null);
    }),
  );
  const toggle = (): void => {
    feelTick();
    onChange({ done: !exercise.done });
  };
  return (
    <Panel $pad={12} $gap={8}>
      <Tick role="checkbox" label={exercise.name} isOn={exercise.done} heldSurface="well" onPress={toggle}>
        <Icon
          name={exercise.done ? 'checkmark-circle' : 'ellipse-outline'}
          ink={exercise.done ? 'action' : 'copyQuiet'}
          size={32}
        />
        <Stack $gap={0} $grow>
          <Copy kind="strong">{exercise.name}</Copy>
          {plannedText !== '' && (
            <Copy kind="note" ink="copyQuiet">{`${t('session.side.planned')} · ${plannedText}`}</Copy>
          )}
        </Stack>
      </Tick>
      <Row $gap={8} $wrap $top>
        {measures.map((measure) => (
          <Cell key={`${side}${measure}`} $basis={72}>
            <SessionNumber
              exerciseName={exercise.name}
              measure={measure}
              value={exercise[`${side}${measure}`]}
              fallback={exercise[`planned${measure}`]}
              onChange={(value) => onChange({ [`${side}${measure}`]: value })}
            />
          </Cell>
        ))}
      </Row>
    </Panel>
  );
}
