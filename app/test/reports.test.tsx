import { reportRoutes } from '@bekal/core/reports/routes';
import { fakeRoute } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { createFixture, showScreen, startApp, tapButton } from './support/app';

test.each([
  ['business', ['In', 'Out', 'Loan costs', 'Returns']],
  ['investor', ['In', 'Out', 'Returns']],
  ['employee', ['In', 'Out']],
])('the %s role gets only the views that can have figures', async (role, expected) => {
  await startApp(createFixture({ profile: { role } }));
  await showScreen('Reports');
  const chips = await screen.findAllByRole('radio');
  expect(chips.map((chip) => chip.props.accessibilityLabel)).toEqual(expected);
});

test('scheduling from an empty outlook starts a transfer for later', async () => {
  const { api } = await startApp();
  api.overrideRoute(
    fakeRoute(reportRoutes.getOutlook, () => ({
      balance: 0,
      endDate: '2027-02-07',
      payments: [],
      shortfall: null,
      openLinks: { count: 0, amount: 0 },
    })),
  );
  await showScreen('Outlook');
  await tapButton('Schedule a transfer');
  await tapButton(/^CV RUKO ASRI, BCA/);
  expect(await screen.findByRole('radio', { name: 'Later' })).toBeChecked();
});
