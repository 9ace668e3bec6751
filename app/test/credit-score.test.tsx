import { screen } from '@testing-library/react-native';
import { setOnline, showScreen, startApp, tapButton } from './support/app';

async function openScoreScreen() {
  const fixture = await startApp();
  await showScreen('CreditScore');
  return fixture;
}

test('a factor says what would raise it', async () => {
  await openScoreScreen();
  await tapButton(/^Repayments, 3 of 3 paid on time, \+30/);
  expect(screen.getByText(/Pay each installment by its due date/)).toBeTruthy();
});

test('after a refresh, the button shows the next date and is disabled', async () => {
  await openScoreScreen();
  await tapButton('Refresh');
  await tapButton('Refresh now');
  expect(screen.getByRole('button', { name: /^Refresh from \d+ \w+ 20\d\d$/ })).toBeDisabled();
});

test('offline, the score stays on screen and Refresh is disabled', async () => {
  await setOnline(await openScoreScreen(), false);
  expect(screen.getByLabelText(/^Score 712, .* Band B/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

test('a removed statement leaves the list', async () => {
  await openScoreScreen();
  await tapButton(/^Add or manage statements/);
  await tapButton('Remove statement.csv');
  await tapButton('Remove statement');
  expect(screen.getByText('No statements yet')).toBeTruthy();
});
