import { commitmentFields, sessionFields } from '../../records/training';
import { briefFor } from '../brief';

export const MONDAY = '2027-01-11';

export function commitment(weekday, intensity, fields = {}) {
  return {
    table: 'commitment',
    id: `c${weekday}`,
    ...commitmentFields.parse({ weekday, intensity, name: 'Football', ...fields }),
  };
}

export function session(date, fields = {}) {
  return {
    table: 'session',
    id: `s${date}`,
    ...sessionFields.parse({ date, name: 'Gym', status: 'done', ...fields }),
  };
}

export function brief(input = {}) {
  return briefFor({
    weekStart: MONDAY,
    timeZone: 'UTC',
    now: new Date('2027-01-06T08:00:00Z'),
    locale: 'en',
    generation: 1,
    commitments: [],
    sessions: [],
    busyBlocks: [],
    templates: [],
    notes: [],
    ...input,
  });
}
