import { wholeDays, type CalendarEvent } from '@tracker/core/calendar/events';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

export interface CalendarChoice {
  id: string;
  title: string;
}

export interface DeviceCalendar {
  access(): Promise<'granted' | 'denied' | 'unasked'>;
  requestAccess(): Promise<boolean>;
  calendars(): Promise<CalendarChoice[]>;
  events(calendarIds: string[], from: Date, to: Date, timeZone: string): Promise<CalendarEvent[]>;
}

function repeatsWeekly({ recurrenceRule }: Calendar.ExpoCalendarEvent): boolean {
  return recurrenceRule?.frequency === Calendar.Frequency.WEEKLY && (recurrenceRule.interval ?? 1) <= 1;
}

function copyOut(event: Calendar.ExpoCalendarEvent, timeZone: string): CalendarEvent {
  const stored = {
    start: new Date(event.startDate).toISOString(),
    end: new Date(event.endDate).toISOString(),
  };
  return {
    ...(event.allDay ? wholeDays(stored, Platform.OS === 'android' ? 'UTC' : timeZone, timeZone) : stored),
    title: event.title ?? '',
    isAllDay: event.allDay,
    isBusy: event.availability !== Calendar.Availability.FREE,
    repeatsWeekly: repeatsWeekly(event),
  };
}

export const deviceCalendar: DeviceCalendar | null = {
  access: async () => {
    const { granted, canAskAgain } = await Calendar.getCalendarPermissions();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  requestAccess: async () => (await Calendar.requestCalendarPermissions()).granted,
  // Without the type, iOS demands access to Reminders too.
  calendars: async () =>
    (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).map(({ id, title }) => ({ id, title })),
  events: async (calendarIds, from, to, timeZone) => {
    // Android takes an empty list to mean every calendar.
    if (calendarIds.length === 0) return [];
    return (await Calendar.listEvents(calendarIds, from, to))
      .filter(
        ({ calendarId, status }) =>
          calendarIds.includes(calendarId) && status !== Calendar.EventStatus.CANCELED,
      )
      .map((event) => copyOut(event, timeZone));
  },
};
