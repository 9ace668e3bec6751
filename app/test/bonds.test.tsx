import { bondRoutes } from '@bekal/core/bonds/routes';
import { createSampleOffering } from '@bekal/dev/fake-api/bonds';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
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

test('an offering states what the user has ordered', async () => {
  await startApp();
  await showScreen('BondOffering', { id: SAMPLE_ID });
  expect(await screen.findByText('You have ordered Rp 10,000,000 of this bond.')).toBeOnTheScreen();
});

test('an offering takes no order from a user at the limit', async () => {
  const { api } = await startApp();
  api.overrideRoute(
    fakeRoute(bondRoutes.getBondOffering, () => ({
      ...createSampleOffering(api.state),
      availableAmount: 0,
      taxRate: '10',
    })),
  );
  await showScreen('BondOffering', { id: SAMPLE_ID });
  expect(await screen.findByRole('button', { name: 'Order this bond' })).toBeDisabled();
});
