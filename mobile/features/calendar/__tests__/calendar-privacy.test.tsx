import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';

import { signInWith } from '@/__tests__/support/offline-account';
import { Root } from '@/app/root';
import { rowsOf } from '@/stores/records';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  Availability: { FREE: 'free' },
  EventStatus: { CANCELED: 'canceled' },
  Frequency: { WEEKLY: 'weekly' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const SLOWLY = { timeout: 60_000 };
const inHours = (hours) => new Date(Math.ceil(Date.now() / 3_600_000 + hours) * 3_600_000).toISOString();
const event = (title, hours, fields = {}) => ({
  id: 'TELLTALE-id',
  calendarId: 'TELLTALE-work',
  title,
  location: 'TELLTALE street',
  notes: 'TELLTALE notes',
  organizer: { name: 'TELLTALE guest', email: 'telltale@example.test' },
  startDate: inHours(hours),
  endDate: inHours(hours + 1),
  allDay: false,
  availability: 'notSupported',
  status: 'confirmed',
  recurrenceRule: null,
  ...fields,
});
const EVENTS = [
  event('TELLTALE interview', 2),
  event('Football match TELLTALE', 26, { recurrenceRule: { frequency: 'weekly' } }),
  event('TELLTALE yoga', 50),
  event('TELLTALE free', 60, { availability: 'free' }),
  event('TELLTALE cancelled', 70, { status: 'canceled' }),
  event('TELLTALE gym', 80, { calendarId: 'TELLTALE-home' }),
];

const press = async (label) => fireEvent.press(await screen.findByLabelText(label, {}, SLOWLY));

/** Opens Calendar Setup against a server that takes everything, and returns the requests as they are made. */
async function openCalendarSetup(userId, isGranted) {
  let permission = { granted: false, canAskAgain: true };
  jest.clearAllMocks();
  Calendar.getCalendarPermissions.mockImplementation(async () => permission);
  Calendar.requestCalendarPermissions.mockImplementation(
    async () => (permission = { granted: isGranted, canAskAgain: false }),
  );
  Calendar.getCalendars.mockResolvedValue([
    { id: 'TELLTALE-work', title: 'TELLTALE work' },
    { id: 'TELLTALE-home', title: 'TELLTALE home' },
  ]);
  // Like Android with an empty list, it answers with every calendar's events.
  Calendar.listEvents.mockResolvedValue(EVENTS);

  await signInWith([{ table: 'preference', id: 'onboarded', onboarded: true }], userId);
  const requests = [];
  globalThis.fetch = jest.fn(async (url, options) => {
    requests.push({ url, ...options });
    if (!/\/(sync|plan)/.test(url)) return { ok: false, status: 503, json: async () => ({}) };
    const answer = { rows: [], rejected: [], cursor: 1, more: false, serverTime: new Date().toISOString() };
    return { ok: true, status: 200, json: async () => answer };
  });
  render(<Root />);
  await press('Settings');
  await press('Calendar, Off');
  return requests;
}

it('check 8: only busy times and confirmed commitments leave the device', async () => {
  const requests = await openCalendarSetup('granted', true);
  const sent = () => requests.flatMap(({ body }) => (body && JSON.parse(body).rows) || []);
  await press('Plan around my calendar');
  await screen.findByLabelText('TELLTALE work', {}, SLOWLY);
  expect(Calendar.listEvents).not.toHaveBeenCalled();

  await press('TELLTALE work');
  await press('Ignore: TELLTALE yoga');
  await press('Confirm: Football match TELLTALE');
  await waitFor(() => expect(sent()).toHaveLength(4), SLOWLY);
  expect(screen.queryByText(/TELLTALE (yoga|gym)/)).toBeNull();

  const stamp = { id: expect.any(String), updatedAt: expect.any(String), deleted: false };
  expect(sent().filter(({ table }) => table === 'busyBlock')).toEqual(
    EVENTS.slice(0, 3).map(({ startDate, endDate }) => ({
      ...stamp,
      table: 'busyBlock',
      start: startDate,
      end: endDate,
    })),
  );
  expect(sent().filter(({ table }) => table === 'commitment')).toMatchObject([
    { name: 'Game', isGame: true, date: null, source: 'calendar' },
  ]);

  await press('Plan around my calendar');
  await waitFor(() => expect(sent().filter(({ deleted }) => deleted)).toHaveLength(3), SLOWLY);
  expect(rowsOf('busyBlock')).toEqual([]);
  expect(JSON.stringify(requests)).not.toMatch(/telltale|football|interview|yoga/i);
});

it('hides the feature and links to the system’s settings when access is denied', async () => {
  await openCalendarSetup('denied', false);
  await press('Plan around my calendar');
  expect(await screen.findByLabelText('Open settings', {}, SLOWLY)).toBeTruthy();
  expect(screen.queryByLabelText('Plan around my calendar')).toBeNull();
  expect(Calendar.getCalendars).not.toHaveBeenCalled();
});
