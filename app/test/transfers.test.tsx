import { DAY_MS } from '@bekal/core/dates/calendar';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { createFakeApi, FAKE_PIN } from '@bekal/dev/fake-api/fake-api';
import { SAMPLE_PAYEES } from '@bekal/dev/stand-ins/bank/account-directory';
import { screen } from '@testing-library/react-native';
import { createHttp } from '@/services/api/http';
import {
  advanceTime,
  createFixture,
  enterPin,
  fillField,
  restartApp,
  setOnline,
  showScreen,
  startApp,
  tapButton,
} from './support/app';

const { createTransfer, lookUpPayee } = transferRoutes;
const LANDLORD_ROW = /^CV RUKO ASRI, BCA/;
const SEND_BUTTON = /^Send Rp/;

async function fillAmount(amount) {
  await showScreen('SendMoney');
  await tapButton(LANDLORD_ROW);
  await fillField('Amount', String(amount));
}

async function sendMoney() {
  await fillAmount(200_000);
  await tapButton(SEND_BUTTON);
  await enterPin();
}

test('a saved payee is three taps from Home to the PIN', async () => {
  await startApp();
  await tapButton('Send');
  await tapButton(LANDLORD_ROW);
  await fillField('Amount', '200000');
  await tapButton(SEND_BUTTON);
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('the receipt follows a transfer to done', async () => {
  const { api } = await startApp();
  await sendMoney();
  expect(await screen.findByText('Transfer sent')).toBeOnTheScreen();
  expect(api.state.balance).toBe(800_000);
});

test('the receipt is shared as a PDF', async () => {
  const { device } = await startApp();
  await sendMoney();
  await tapButton('Share');
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Transfer receipt 270107100001.pdf' }),
  );
});

test('the form refuses an amount above 500,000,000', async () => {
  await startApp(createFixture({ balance: 600_000_000 }));
  await fillAmount(500_000_001);
  await tapButton(SEND_BUTTON);
  expect(screen.getByText(/^The limit for one transfer is Rp\s500,000,000/)).toBeOnTheScreen();
  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

test('the fake API refuses an amount above 500,000,000', async () => {
  const http = createHttp('https://api.bekal.test');
  http.defaults.adapter = createFakeApi({ balance: 600_000_000 }).adapter;
  const body = { ...SAMPLE_PAYEES.landlord, amount: 500_000_001, pinHash: FAKE_PIN };
  await expect(http.post(createTransfer.path, body)).rejects.toMatchObject({
    response: { data: { code: 'transfer_above_limit' } },
  });
});

test('Send is disabled when the balance is short', async () => {
  await startApp();
  await fillAmount(1_200_000);
  expect(screen.getByText(/^Your balance is Rp\s200,000 short/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SEND_BUTTON })).toBeDisabled();
});

test('repeating a payment shows a warning before the PIN', async () => {
  await startApp();
  await sendMoney();
  await tapButton(/^Send again/);
  expect(await screen.findByText('Paying twice?')).toBeOnTheScreen();
});

test('an unknown account number shows its error at the field', async () => {
  await startApp();
  await showScreen('NewPayee');
  await tapButton('Bank, Choose a bank');
  await tapButton(/^BRI,/);
  await fillField('Account number', '9999999999');
  await tapButton('Check the name');
  expect(screen.getByText('This bank has no active account with that number.')).toBeOnTheScreen();
});

test('a payee whose lookup has expired is looked up again', async () => {
  const fixture = createFixture();
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await startApp(fixture);
  await fillAmount(200_000);
  expect(fixture.api.listRequests(lookUpPayee)).toHaveLength(1);
  expect(screen.getByRole('button', { name: SEND_BUTTON })).toBeEnabled();
});

describe('offline', () => {
  test('the first step shows the banner and offers no way to send', async () => {
    const fixture = await startApp();
    await showScreen('SendMoney');
    await setOnline(fixture, false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send to a new account' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: LANDLORD_ROW })).toBeNull();
  });

  test('the draft survives a restart, with Send disabled', async () => {
    const fixture = await startApp();
    await fillAmount(200_000);
    await setOnline(fixture, false);
    await restartApp(fixture);
    await showScreen('SendMoney');
    await tapButton(/^CV RUKO ASRI, Rp\s200,000/);
    await tapButton('Continue');
    expect(screen.getByRole('button', { name: /^Send Rp\s200,000/ })).toBeDisabled();
  });
});

describe('after a timeout', () => {
  async function sendWithTimeout(isProcessed) {
    const fixture = await startApp();
    fixture.api.injectFault(createTransfer, { type: 'timeout', isProcessed });
    await sendMoney();
    return fixture;
  }

  test('"Processing" shows until a refresh opens the receipt', async () => {
    const { api } = await sendWithTimeout(true);
    expect(screen.getByText('Processing')).toBeOnTheScreen();
    await tapButton('Refresh');
    expect(await screen.findByText('Transfer sent')).toBeOnTheScreen();
    expect(api.listRequests(createTransfer)).toHaveLength(1);
  });

  test('a restart opens the receipt and leaves no draft', async () => {
    await restartApp(await sendWithTimeout(true));
    expect(await screen.findByText('Transfer sent')).toBeOnTheScreen();
    await showScreen('SendMoney');
    expect(screen.queryByText('Your draft')).toBeNull();
  });

  test('a form that was left open is emptied once the transfer is known to be sent', async () => {
    await sendWithTimeout(true);
    await tapButton('Close');
    await advanceTime();
    await tapButton('Refresh');
    await tapButton('Done');
    expect(screen.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('200,000')).toBeNull();
  });

  test('a request that never arrived keeps its draft', async () => {
    await restartApp(await sendWithTimeout(false));
    await tapButton('OK');
    await showScreen('SendMoney');
    expect(screen.getByText('Your draft')).toBeOnTheScreen();
  });
});
