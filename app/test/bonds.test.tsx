import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { enterPin, fillField, showScreen, startApp, tapButton } from './support/app';

test('an amount that is not a multiple of the minimum order is refused at the field', async () => {
  await startApp();
  await showScreen('BondPurchase', { id: SAMPLE_ID });
  await fillField('Amount', '1500000');
  await tapButton('Continue');
  expect(await screen.findByText('Use a multiple of Rp 1,000,000.')).toBeOnTheScreen();
});

test('cancelling an order with the PIN returns its amount', async () => {
  const { api } = await startApp();
  await showScreen('BondOrder', { id: SAMPLE_ID });
  await tapButton('Cancel order');
  await tapButton('Yes, cancel it');
  await enterPin();
  expect(await screen.findByText('You cancelled this order')).toBeOnTheScreen();
  expect(api.state.balance).toBe(11_000_000);
});
