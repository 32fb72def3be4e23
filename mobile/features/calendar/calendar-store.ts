import { busyIntervals, replaceBusyBlocks, type CalendarEvent } from '@tracker/core/calendar/events';
import { instantAt, shiftDay } from '@tracker/core/diary/days';
import { oneAtATime } from '@tracker/core/sync/one-at-a-time';

import { deviceCalendar, type CalendarChoice } from '@/services/calendar';
import { currentAccount, isCurrent } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { useDevice } from '@/stores/device';
import { deviceOnlyStore } from '@/stores/device-only-store';
import { rowsOf, save } from '@/stores/records';

// Enough to reach the end of next week from any day of this one.
const DAYS_READ = 14;

export const useCalendarChoices = deviceOnlyStore('calendar', {
  isOn: false,
  calendarIds: [] as string[],
  ignoredIds: [] as string[],
});

export interface CalendarReading {
  isDenied: boolean;
  calendars: CalendarChoice[];
  events: CalendarEvent[];
}

const NOTHING: CalendarReading = { isDenied: false, calendars: [], events: [] };

// A slow read must not put blocks back after a later one has turned the calendar off.
const reads = oneAtATime();

async function read(): Promise<CalendarReading> {
  const { isOn, calendarIds } = useCalendarChoices.getState();
  if (!deviceCalendar) return NOTHING;
  const access = await deviceCalendar.access();
  if (!isOn || access !== 'granted')
    return { ...NOTHING, isDenied: access === 'denied' || (isOn && access !== 'granted') };
  const { today, timeZone } = useClock.getState();
  const midnight = (day: string): Date => new Date(instantAt(day, '00:00', timeZone));
  const calendars = await deviceCalendar.calendars();
  const chosen = calendars.map(({ id }) => id).filter((id) => calendarIds.includes(id));
  const events = await deviceCalendar.events(
    chosen,
    midnight(today),
    midnight(shiftDay(today, DAYS_READ)),
    timeZone,
  );
  return { isDenied: false, calendars, events };
}

/** Reads the chosen calendars and makes the account's busy blocks match. Off or denied, it removes them. */
export function refreshCalendar(): Promise<CalendarReading> {
  const account = currentAccount();
  return reads(async () => {
    if (!useCalendarChoices.getState().isLoaded) return NOTHING;
    const [reading] = await Promise.all([read(), account.replica.loadHistory()]);
    if (!isCurrent(account)) return NOTHING;
    const { deviceId } = useDevice.getState();
    const changes = replaceBusyBlocks(busyIntervals(reading.events), rowsOf('busyBlock'), deviceId);
    if (changes.put.length + changes.remove.length > 0) save(changes);
    return reading;
  });
}
