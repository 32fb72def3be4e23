import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shiftDay } from '@tracker/core/diary/days';
import { useEffect } from 'react';
import { ThemeProvider } from 'styled-components/native';

import { appGroup } from '@/__tests__/support/fake-app-group';
import { healthKit } from '@/__tests__/support/fake-healthkit';
import { AuthorizationStatus, notifications } from '@/__tests__/support/fake-notifee';
import { signInWith } from '@/__tests__/support/offline-account';
import { SettingsPhone } from '@/features/settings/settings-phone';
import { useResolvedTheme } from '@/hooks/use-resolved-theme';
import { currentAccount, useAccount } from '@/stores/account';
import { useClock } from '@/stores/clock';
import { rowsOf, save, savePreferences } from '@/stores/records';
import { signOut } from '@/stores/session';

import { startPhoneDuties } from '../phone-duties';

const { today } = useClock.getState();
const WRITE = 'Save to your health app';
const LUNCH = {
  table: 'mealEntry',
  id: 'lunch',
  name: 'Lunch',
  day: today,
  eatenAt: new Date().toISOString(),
  kcal: 500,
  proteinG: 30,
  carbG: 50,
  fatG: 20,
};
const session = (date, status) => ({
  table: 'session',
  id: date,
  name: 'Legs',
  date,
  startTime: null,
  minutes: 45,
  status,
});

function Phone() {
  const account = useAccount((state) => state.account);
  useEffect(() => (account ? startPhoneDuties(account) : undefined), [account]);
  return <ThemeProvider theme={useResolvedTheme()}>{account && <SettingsPhone />}</ThemeProvider>;
}

const settle = (work: () => unknown = () => undefined) =>
  act(async () => {
    await work();
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
const flip = (name: string) => settle(() => fireEvent.press(screen.getByLabelText(name, { exact: false })));
const heldMeal = () => ['EnergyConsumed', 'FatTotal', 'Food'].map(healthKit.quantities);

beforeEach(async () => {
  healthKit.reset();
  notifications.answer = AuthorizationStatus.AUTHORIZED;
  await signInWith([LUNCH] as never, expect.getState().currentTestName);
  render(<Phone />);
  await settle();
});

it('writes nothing until switched on, then follows an edit and a deletion that arrives by sync', async () => {
  expect(healthKit.wasAsked).toBe(false);
  await flip(WRITE);
  await waitFor(() => expect(heldMeal()).toEqual([[500], [20], [undefined]]));
  await settle(() => save({ put: [{ ...LUNCH, kcal: 400, fatG: null }] }));
  await waitFor(() => expect(heldMeal()).toEqual([[400], [], [undefined]]));
  await settle(() =>
    currentAccount().replica.accept([
      { table: 'mealEntry', id: 'lunch', deleted: true, updatedAt: '2999-01-01T00:00:00.000Z' },
    ]),
  );
  await waitFor(() => expect(healthKit.samples).toEqual([]));
});

it('stops writing once another device has taken over', async () => {
  await flip(WRITE);
  await settle(() => savePreferences({ healthDeviceId: 'tablet' }));
  await settle(() => save({ put: [{ ...LUNCH, kcal: 400 }] }));
  expect(healthKit.quantities('EnergyConsumed')).toEqual([500]);
  expect(screen.getByText(/Another device does this now/)).toBeTruthy();
});

it('writes the types that are allowed, and reads all but its own workouts', async () => {
  healthKit.refused = ['HKQuantityTypeIdentifierDietaryFatTotal'];
  healthKit.samples.push({
    type: 'HKQuantityTypeIdentifierStepCount',
    quantity: 8200,
    startDate: new Date(),
  });
  await settle(() =>
    save({
      put: [
        session(today, 'done'),
        { table: 'weightEntry', id: today, date: today, kg: 71.5, source: 'manual' },
      ],
    }),
  );
  await flip(WRITE);
  await flip('Read your activity');
  await waitFor(() =>
    expect(rowsOf('healthDaily')).toMatchObject([{ steps: 8200, activeKcal: null, workouts: [] }]),
  );
  expect(heldMeal()).toEqual([[500], [], [undefined]]);
  expect(healthKit.quantities('BodyMass')).toEqual([71.5]);
  expect(healthKit.quantities('HKWorkoutTypeIdentifier')).toHaveLength(1);
});

it('keeps the widget and the reminders current, and clears both on sign-out', async () => {
  const later = shiftDay(today, 2);
  await flip('Training reminders');
  await settle(() => save({ put: [session(later, 'planned'), { ...LUNCH, id: 'snack', kcal: 120 }] }));
  expect(JSON.parse(appGroup.get('totals'))).toEqual({ day: today, eaten: 620, target: 2000, locale: 'en' });
  await waitFor(() =>
    expect([...notifications.pending]).toMatchObject([[later, { title: 'Training today', body: 'Legs' }]]),
  );
  await settle(signOut);
  expect([appGroup.size, notifications.pending.size]).toEqual([0, 0]);
});

it('hides the reminders behind a settings link when notifications are refused', async () => {
  notifications.answer = AuthorizationStatus.DENIED;
  await flip('Training reminders');
  expect(screen.queryByLabelText(/Training reminders/)).toBeNull();
  expect(screen.getByLabelText('Open settings')).toBeTruthy();
});
