import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import {
  createFixture,
  enterPin,
  fillField,
  setOnline,
  showScreen,
  startApp,
  tapButton,
} from './support/app';

function startEmployeeApp() {
  return startApp(createFixture({ profile: { role: 'employee', business: null } }));
}

test('an amount above the limit shows what is available', async () => {
  await startEmployeeApp();
  await showScreen('AdvanceRequest');
  await fillField('Amount', '1500000');
  expect(await screen.findByText(/^Rp\s1,000,000 is available/)).toBeOnTheScreen();
});

test('a request is sent after the PIN', async () => {
  await startEmployeeApp();
  await showScreen('AdvanceRequest');
  await fillField('Amount', '500000');
  await tapButton('Send request');
  await enterPin();
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('an employee withdraws a waiting request', async () => {
  await startEmployeeApp();
  await showScreen('Advance', { id: SAMPLE_ID });
  await tapButton('Withdraw request');
  await tapButton('Yes, withdraw');
  expect(await screen.findByText('The request was withdrawn')).toBeOnTheScreen();
});

test('an employer rejects a request with a reason', async () => {
  await startApp();
  await showScreen('Advance', { id: SAMPLE_ID });
  await tapButton('Reject');
  await fillField('Reason', 'Payday is Friday');
  await tapButton('Reject request');
  expect(await screen.findByText('You wrote: “Payday is Friday”')).toBeOnTheScreen();
});

test('an employer cannot approve offline', async () => {
  const fixture = await startApp();
  await showScreen('Advance', { id: SAMPLE_ID });
  await setOnline(fixture, false);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('the payroll list names the month that it shows', async () => {
  jest.setSystemTime(new Date('2027-01-07T03:00:00Z'));
  await startApp();
  await showScreen('Payroll');
  await tapButton('Next month');
  expect(
    screen.getByText(/^Deduct these when you pay the February 2027 salaries/),
  ).toBeOnTheScreen();
});
