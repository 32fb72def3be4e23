import { expect, it } from 'vitest';

import { sessionFields } from '../../records/training';
import { sessionReminders } from '../session-reminders';

const session = (date: string, startTime: string | null, status = 'planned') => ({
  ...sessionFields.parse({ name: 'Legs', date, startTime, status }),
  table: 'session' as const,
  id: `${date}${startTime}`,
});

it('reminds once a day, in local time, of planned sessions that are still to come', () => {
  const sessions = [
    session('2027-03-13', '09:30'),
    session('2027-03-14', '18:00'),
    session('2027-03-14', '20:00'),
    session('2027-03-15', null),
    session('2027-03-16', '18:00', 'done'),
  ];
  const reminders = sessionReminders(sessions, new Date('2027-03-13T15:00:00Z'), 'America/New_York');
  expect(reminders.map(({ at }) => new Date(at).toISOString())).toEqual([
    '2027-03-14T21:00:00.000Z',
    '2027-03-15T12:00:00.000Z',
  ]);
});
