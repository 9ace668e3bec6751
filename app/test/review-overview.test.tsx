import { bondRoutes } from '@bekal/core/bonds/routes';
import { goldRoutes } from '@bekal/core/gold/routes';
import { treasuryRoutes } from '@bekal/core/treasury/routes';
import { createSampleOffering } from '@bekal/dev/fake-api/bonds';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { createFixture, startApp, tapButton } from './support/app';

function createReviewerFixture(profile = {}) {
  return createFixture({ profile: { role: 'reviewer', business: null, ...profile } });
}

function openOverviewWith(route, createResponse) {
  const fixture = createReviewerFixture();
  fixture.api.overrideRoute(fakeRoute(route, () => createResponse(fixture.api.state)));
  return startApp(fixture);
}

test('a platform in order needs no attention', async () => {
  await startApp(createReviewerFixture());
  await screen.findByText('Queues');
  expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
});

test('a reviewer without a PIN is led to create one', async () => {
  await startApp(createReviewerFixture({ hasPin: false }));
  await tapButton(/^Create your PIN/);
  expect(await screen.findByText('Create a new 6-digit PIN')).toBeOnTheScreen();
});

test('a missing gold price leads to the price form', async () => {
  await openOverviewWith(goldRoutes.getGoldLiability, () => ({
    price: null,
    grams: '0.0000',
    cost: 0,
    value: 0,
    gain: 0,
    holderCount: 0,
  }));
  await tapButton(/^Publish gold prices/);
  expect(await screen.findByText('New prices per gram')).toBeOnTheScreen();
});

test('a closed offering leads to its allotment', async () => {
  await openOverviewWith(bondRoutes.listReviewedBondOfferings, (state) => ({
    items: [{ ...createSampleOffering(state), phase: 'closed', orderedAmount: 0, orderCount: 0 }],
    nextCursor: null,
  }));
  await tapButton(/^Allot CONTOH-R01/);
  expect(await screen.findByRole('heading', { name: 'CONTOH-R01' })).toBeOnTheScreen();
});

test('a difference between the bank and the ledger is stated', async () => {
  await openOverviewWith(treasuryRoutes.listBankChecks, (state) => ({
    items: [
      {
        id: SAMPLE_ID,
        checkedAt: state.getNow(),
        ledgerBalance: 0,
        bankBalance: 5_000,
        inTransit: 0,
        difference: 5_000,
        accountBalances: [],
      },
    ],
    nextCursor: null,
  }));
  expect(await screen.findByText(/^The bank differs by Rp.5,000/)).toBeOnTheScreen();
});
