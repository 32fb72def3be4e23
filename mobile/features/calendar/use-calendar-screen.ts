import { trainingCandidates, type Candidate } from '@tracker/core/calendar/events';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { deviceCalendar, type CalendarChoice } from '@/services/calendar';
import { useClock } from '@/stores/clock';
import { save, useRows } from '@/stores/records';

import { refreshCalendar, useCalendarChoices, type CalendarReading } from './calendar-store';

interface CalendarScreenState {
  isOn: boolean;
  isDenied: boolean;
  hasFailed: boolean;
  /** Null until they have been read. */
  calendars: CalendarChoice[] | null;
  calendarIds: string[];
  candidates: Candidate[];
  refresh(): void;
  turn(isOn: boolean): void;
  choose(calendarId: string, isChosen: boolean): void;
  confirm(candidate: Candidate): void;
  ignore(candidate: Candidate): void;
}

export function useCalendarScreen(): CalendarScreenState {
  const { t } = useTranslation();
  const timeZone = useClock((clock) => clock.timeZone);
  const { isOn, isLoaded, calendarIds, ignoredIds } = useCalendarChoices();
  const commitments = useRows('commitment');
  const [reading, setReading] = useState<CalendarReading | 'failed' | null>(null);
  const refresh = useCallback(() => void refreshCalendar().then(setReading, () => setReading('failed')), []);

  useEffect(() => {
    refresh();
    // Coming back from the system's settings may have changed the permission.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => foreground.remove();
  }, [refresh, isLoaded, isOn, calendarIds]);

  const found = reading === 'failed' ? null : reading;
  const settled = new Set([...ignoredIds, ...commitments.map(({ id }) => id)]);
  const turnOn = async (): Promise<void> => {
    await deviceCalendar?.requestAccess();
    setReading(null);
    useCalendarChoices.setState({ isOn: true });
  };
  return {
    isOn,
    calendarIds,
    refresh,
    isDenied: found?.isDenied ?? false,
    hasFailed: reading === 'failed',
    calendars: found?.calendars ?? null,
    candidates: trainingCandidates(found?.events ?? [], timeZone).filter(
      ({ commitment }) => !settled.has(commitment.id),
    ),
    turn: (turnsOn) => {
      if (turnsOn) turnOn().catch(() => setReading('failed'));
      else useCalendarChoices.setState({ isOn: false });
    },
    choose: (id, isChosen) =>
      useCalendarChoices.setState({
        calendarIds: isChosen ? [...calendarIds, id] : calendarIds.filter((other) => other !== id),
      }),
    confirm: ({ commitment }) =>
      save({ put: [{ ...commitment, name: t(commitment.isGame ? 'plan.game' : 'plan.today') }] }),
    ignore: ({ commitment }) => useCalendarChoices.setState({ ignoredIds: [...ignoredIds, commitment.id] }),
  };
}
