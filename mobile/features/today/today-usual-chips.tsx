import { likelyUsuals } from '@tracker/core/usuals/likely-usuals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Copy } from '@/components/copy';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';
import { logUsual } from '@/stores/logging';
import { useRows } from '@/stores/records';

import { UsualChip } from './today.styles';
import { showDay } from './use-today-screen';

const CHIP_COUNT = 6;
const HOUR_MS = 60 * 60 * 1000;

/** The likeliest usuals for this hour. One tap logs one. */
export function TodayUsualChips(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useClock((clock) => clock.timeZone);
  const hourStart = useClock(({ now }) => new Date(now.getTime() - (now.getTime() % HOUR_MS)).toISOString());
  // This hour's entries are left out, so that chips do not move under the finger that logs one.
  const earlier = useRows('mealEntry').filter((entry) => entry.eatenAt < hourStart);
  const usuals = likelyUsuals(
    useRows('usualMeal'),
    earlier,
    Date.parse(hourStart) + HOUR_MS / 2,
    timeZone,
  ).slice(0, CHIP_COUNT);
  if (usuals.length === 0) return null;
  return (
    <Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: 12, paddingTop: 8 }}
      >
        {usuals.map((usual) => (
          <UsualChip
            key={usual.id}
            label={t('today.logUsual', { name: usual.name, kcal: format.kcal(usual.kcal) })}
            surface="actionWash"
            heldSurface="well"
            onPress={() => {
              showDay(null);
              logUsual(usual);
            }}
          >
            <Icon name="add-circle" size={20} />
            <Copy kind="label" numberOfLines={1}>
              {usual.name}
            </Copy>
            <Copy kind="caption" ink="action" style={{ flexShrink: 0 }}>
              {format.number(usual.kcal)}
            </Copy>
          </UsualChip>
        ))}
      </ScrollView>
    </Column>
  );
}
