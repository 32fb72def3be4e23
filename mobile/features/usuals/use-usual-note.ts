import { localDay } from '@tracker/core/diary/days';
import type { UsualUse } from '@tracker/core/usuals/use-count';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';

/** "Logged 12 times · Yesterday". */
export function useUsualNote({ useCount, lastUsedAt }: UsualUse): string {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useClock((clock) => clock.timeZone);
  if (!lastUsedAt) return t('usuals.unused');
  return t('usuals.uses', { count: useCount, day: format.day(localDay(lastUsedAt, timeZone)) });
}
