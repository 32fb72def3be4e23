import { fireEvent, render, screen } from '@testing-library/react-native';

// Loaded here, so that compiling every screen does not count against the test's time.
import '@/app/later-screens';
import { Root } from '@/app/root';
import { rowsOf } from '@/stores/records';

import { signInWith } from './support/offline-account';

const SLOWLY = { timeout: 60_000 };
const SHAKE = {
  table: 'usualMeal',
  id: 'shake',
  name: 'shake',
  aliases: [],
  items: [],
  kcal: 130,
  proteinG: 25,
  carbG: 3,
  fatG: 2,
} as const;

it('runs Today, the composer, Chat and a sheet through the phone’s own files', async () => {
  await signInWith([{ table: 'preference', id: 'onboarded', onboarded: true }, SHAKE]);
  render(<Root />);
  expect(await screen.findByTestId('remaining', {}, SLOWLY)).toHaveTextContent(/2,000/);

  fireEvent.changeText(screen.getByLabelText('Message'), 'my usual shake');
  fireEvent.press(screen.getByLabelText('Send'));
  fireEvent.press(await screen.findByLabelText(/^Confirm/, {}, SLOWLY));
  expect(rowsOf('mealEntry')).toMatchObject([{ kcal: 130 }]);

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  expect(await screen.findByTestId('remaining', {}, SLOWLY)).toHaveTextContent(/1,870/);
  fireEvent.press(screen.getByLabelText(/^shake, .*130 kcal$/i));
  expect(await screen.findByLabelText('Calories (kcal)', {}, SLOWLY)).toHaveDisplayValue('130');
});
