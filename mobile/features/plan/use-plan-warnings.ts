import { findClashes, type Clash } from '@tracker/core/training/rules';
import type { ScheduledDay, TrainingRecords } from '@tracker/core/training/schedule';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useClock } from '@/stores/clock';

/** What is wrong with the week as it stands now, and whether regenerating would mend it. */
export function usePlanWarnings(
  weekStart: string,
  days: readonly ScheduledDay[],
  records: TrainingRecords,
): string[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useClock((clock) => clock.today);
  const week = { weekStart, timeZone: useClock((clock) => clock.timeZone) };
  const isReplaceable = ({ status, date }: { status: string; date: string }): boolean =>
    status === 'planned' && date >= today;
  const describe = ({ rule, dates }: Clash): string =>
    t(`plan.clash.${rule}`, {
      first: format.date(dates[0]!, 'weekday'),
      last: format.date(dates.at(-1)!, 'weekday'),
    });
  const stillAhead = (clashes: Clash[]): Clash[] => clashes.filter(({ dates }) => dates.at(-1)! >= today);

  const lasting = findClashes(week, {
    ...records,
    sessions: records.sessions.filter((session) => !isReplaceable(session)),
  });
  const own = new Set(lasting.map(describe));
  const clashes = stillAhead(findClashes(week, records))
    .map(describe)
    .map((text) => `${text} ${t(own.has(text) ? 'plan.clashOwn' : 'plan.clashFixable')}`);
  const doubled = days
    .filter(({ commitments, sessions }) => commitments.length > 0 && sessions.some(isReplaceable))
    .map(
      ({ date }) => `${t('plan.doubled', { first: format.date(date, 'weekday') })} ${t('plan.clashFixable')}`,
    );
  return [...new Set([...clashes, ...doubled])];
}
