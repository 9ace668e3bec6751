import { bondRoutes } from '@bekal/core/bonds/routes';
import { employmentRoutes } from '@bekal/core/employment/routes';
import { goldRoutes } from '@bekal/core/gold/routes';
import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { useUserData } from '@/store/user-data';
import { enterPin, fillField, restartApp, showScreen, startApp, tapButton } from './support/app';

function listDrafts() {
  return Object.values(useUserData.getState().drafts).filter(Boolean);
}

test.each([
  ['GoldPurchase', goldRoutes.tradeGold, ['Continue', /^Buy for/]],
  ['BondPurchase', bondRoutes.placeBondOrder, ['Continue', /^Order Rp/]],
  ['AdvanceRequest', employmentRoutes.requestAdvance, ['Send request']],
])('%s deletes its draft when a restart finds the request done', async (name, route, buttons) => {
  const fixture = await startApp();
  fixture.api.injectFault(route, { type: 'timeout', isProcessed: true });
  await showScreen(name, { id: SAMPLE_ID });
  await fillField('Amount', '1000000');
  for (const button of buttons) await tapButton(button);
  await enterPin();
  expect(listDrafts()).toHaveLength(1);

  await restartApp(fixture);
  await screen.findByText(/^Done: /);
  expect(listDrafts()).toEqual([]);
});
