import { loanRoutes } from '@bekal/core/loans/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen, within } from '@testing-library/react-native';
import {
  createFixture,
  enterPin,
  fillField,
  restartApp,
  setOnline,
  showScreen,
  startApp,
  tapButton,
  tapControl,
} from './support/app';

async function confirmAutoPay() {
  await showScreen('Loan', { id: SAMPLE_ID });
  await tapControl('switch', 'Auto-pay');
  await tapButton('Turn on');
}

async function openDocumentsStep() {
  await showScreen('LoanApplication');
  await fillField('Amount', '25000000');
  await fillField('Purpose', 'A second oven');
  await tapButton('Continue');
}

async function fillApplication() {
  await openDocumentsStep();
  await tapButton('Add bank statements');
}

function listApplications(api) {
  return api.listRequests(loanRoutes.applyForLoan).map(({ body }) => body);
}

// The fake API's statement ends on 31 December 2026, and only a recent one is offered again.
beforeAll(() => jest.setSystemTime(new Date('2027-01-07T03:00:00Z')));

test('the confirmation closes, the PIN prompt opens, and a wrong PIN shows inside it', async () => {
  await startApp();
  await confirmAutoPay();
  await enterPin('902817');
  expect(screen.queryByText('Turn on auto-pay?')).toBeNull();
  expect(
    within(screen.getAllByLabelText('Enter your PIN')[0]).getByText('Wrong PIN. Tries left: 2.'),
  ).toBeOnTheScreen();
});

test('the correct PIN switches auto-pay on', async () => {
  await startApp();
  await confirmAutoPay();
  await enterPin();
  expect(await screen.findByRole('switch', { name: 'Auto-pay' })).toBeChecked();
});

test('the application draft and its upload survive a restart', async () => {
  const fixture = await startApp();
  await fillApplication();
  await restartApp(fixture);
  await showScreen('LoansHub');
  await tapButton(/^Cash loan, /);
  await tapButton('Continue');
  await tapButton('Continue');
  await tapButton('Submit application');
  expect(listApplications(fixture.api)).toMatchObject([
    { amount: 25_000_000, purpose: 'A second oven', docs: [expect.any(String)] },
  ]);
});

test('a statement that was uploaded earlier is attached without a new upload', async () => {
  const { api } = await startApp();
  await openDocumentsStep();
  await tapButton(/^Use your saved statement/);
  await tapButton('Continue');
  await tapButton('Submit application');
  expect(listApplications(api)).toMatchObject([{ docs: [SAMPLE_ID] }]);
});

test('taking an earlier statement out of an application keeps the file', async () => {
  const { api } = await startApp();
  await openDocumentsStep();
  await tapButton(/^Use your saved statement/);
  await tapButton('Remove statement.csv');
  expect(screen.getByText('Use your saved statement')).toBeOnTheScreen();
  expect(api.listRequests(statementRoutes.removeStatement)).toEqual([]);
});

test('a retry after a timeout resends the same requestId', async () => {
  const { api } = await startApp();
  await fillApplication();
  await tapButton('Continue');
  api.injectFault(loanRoutes.applyForLoan, { type: 'timeout', isProcessed: true });
  await tapButton('Submit application');
  await tapButton('Submit application');
  const [first, second] = listApplications(api);
  expect([first.requestId, second.requestId]).toEqual([expect.any(String), first.requestId]);
});

test('a submitted application leaves no draft', async () => {
  await startApp();
  await fillApplication();
  await tapButton('Continue');
  await tapButton('Submit application');
  await showScreen('LoanApplication');
  expect(screen.getByPlaceholderText('Such as stock for the holiday season')).toHaveDisplayValue(
    '',
  );
});

test('the nearest valid amount is offered', async () => {
  await startApp();
  await showScreen('LoanApplication');
  await fillField('Amount', '7654321');
  await tapButton('Continue');
  await tapButton('Use Rp 7,700,000');
  expect(screen.getByDisplayValue('7,700,000')).toBeOnTheScreen();
});

test('unfinished invoice answers do not block a cash application', async () => {
  const { api } = await startApp();
  await showScreen('LoanApplication');
  await tapControl('radio', /^Invoice financing/);
  await fillField('Client', ' ');
  await tapControl('radio', /^Cash loan/);
  await fillApplication();
  await tapButton('Continue');
  await tapButton('Submit application');
  expect(listApplications(api)).toMatchObject([{ product: 'cash' }]);
});

test('the simulator calculates offline', async () => {
  await setOnline(await startApp(), false);
  await showScreen('Simulator');
  await tapControl('radio', '24');
  expect(screen.getByText('Rp 419,791.67')).toBeOnTheScreen();
});

test('the simulator keeps its figures over a restart', async () => {
  const fixture = await startApp();
  await showScreen('Simulator');
  await tapControl('radio', 'Invoice');
  await restartApp(fixture);
  await showScreen('Simulator');
  expect(screen.getByDisplayValue('40,000,000')).toBeOnTheScreen();
});

test('the simulator says when an adjusted fee leaves nothing to receive', async () => {
  await startApp();
  await showScreen('Simulator');
  await tapButton('Adjust terms');
  await fillField('Admin fee', '10000000');
  expect(screen.getByText('The fees would leave nothing to receive.')).toBeOnTheScreen();
});

test('resetting the simulator restores the default terms', async () => {
  await startApp();
  await showScreen('Simulator');
  await tapButton('Adjust terms');
  await fillField('Admin fee', '0');
  await tapButton('Reset');
  expect(screen.getByText('Rp 9,765,000.00')).toBeOnTheScreen();
});

test('adjusted terms carry over to the application, where they can be reset', async () => {
  await startApp();
  await showScreen('Simulator');
  await tapButton('Adjust terms');
  await fillField('Annual rate', '13');
  await tapButton('Apply for this loan');
  expect(screen.getByDisplayValue('13')).toBeOnTheScreen();
  await tapButton('Reset');
  expect(screen.queryByText('Terms you simulated')).toBeNull();
});

test('a short balance names the missing amount and leads to Add money', async () => {
  await startApp(createFixture({ balance: 800_000 }));
  await showScreen('Repayment', { id: SAMPLE_ID });
  expect(await screen.findByText('Your balance is Rp 39,583 short.')).toBeOnTheScreen();
  await tapButton('Add money');
  expect(await screen.findByRole('heading', { name: 'Add money' })).toBeOnTheScreen();
});
