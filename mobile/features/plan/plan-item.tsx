import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@tracker/core/records/rows';
import type { Intensity } from '@tracker/core/records/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Copy } from '@/components/copy';
import { Icon, type IconName } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Tap } from '@/components/tap';
import type { Ink, Surface } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const INTENSITY_COLORS: Record<Intensity, { surface: Surface; ink: Ink }> = {
  easy: { surface: 'actionWash', ink: 'action' },
  moderate: { surface: 'carbWash', ink: 'carbCopy' },
  hard: { surface: 'fatWash', ink: 'fatCopy' },
};

const STATUS_ICONS = { in_progress: 'play', done: 'checkmark', skipped: 'remove' } as const;

const ItemRow = styled(Tap)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 10px 12px;
`;

type Item = Pick<Draft<'session'>, 'name' | 'intensity' | 'startTime' | 'minutes'>;

export interface ItemTag {
  text: string;
  icon: IconName;
}

export function useItemTime(): (item: Item) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ startTime, minutes }) =>
    [startTime && format.clock(startTime), t('plan.minutes', { value: format.number(minutes) })]
      .filter(Boolean)
      .join(' · ');
}

export function useSessionTag(): (session: Draft<'session'>) => ItemTag | null {
  const { t } = useTranslation();
  return ({ status, offPlan }) => {
    if (offPlan) return { text: t('plan.offPlan'), icon: 'checkmark' };
    return status === 'planned' ? null : { text: t(`plan.status.${status}`), icon: STATUS_ICONS[status] };
  };
}

export function PlanBadges({ intensity, tag }: { intensity: Intensity; tag: ItemTag | null }): ReactNode {
  const { t } = useTranslation();
  const { surface, ink } = INTENSITY_COLORS[intensity];
  return (
    <Row $gap={4} $wrap>
      <Pill text={t(`plan.intensity.${intensity}`)} surface={surface} ink={ink} />
      {tag && <Pill {...tag} surface="well" ink="copyQuiet" />}
    </Row>
  );
}

export function PlanItem({
  item,
  tag,
  onPress,
}: {
  item: Item;
  tag: ItemTag | null;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const time = useItemTime()(item);
  const label = [item.name, t(`plan.intensity.${item.intensity}`), tag?.text, time]
    .filter(Boolean)
    .join(', ');
  return (
    <ItemRow label={label} heldSurface="well" onPress={onPress}>
      <Stack $gap={4} $grow>
        <Copy kind="strong">{item.name}</Copy>
        <Row $gap={8} $wrap>
          <PlanBadges intensity={item.intensity} tag={tag} />
          <Copy kind="note" ink="copyQuiet">
            {time}
          </Copy>
        </Row>
      </Stack>
      <Icon name="chevron-forward" ink="copyQuiet" size={18} />
    </ItemRow>
  );
}

export function PlanSessionItem({ session }: { session: Draft<'session'> }): ReactNode {
  const navigation = useNavigation();
  const tag = useSessionTag()(session);
  return (
    <PlanItem item={session} tag={tag} onPress={() => navigation.navigate('Session', { id: session.id })} />
  );
}
