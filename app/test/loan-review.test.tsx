import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { screen } from '@testing-library/react-native';
import { createFixture, fillField, startApp, tapButton, tapControl } from './support/app';

const REASON = 'The shop has closed';

async function openRunningLoan() {
  const fixture = await startApp(createFixture({ profile: { role: 'reviewer', business: null } }));
  await tapControl('tab', 'Loans');
  await tapControl('radio', 'Running');
  await tapButton(/^Toko Kenari, /);
  return fixture;
}

async function decideWithReason(label) {
  await tapButton(`${label}…`);
  await fillField('Reason', REASON);
  await tapButton(label);
}

test('a document opens in the share sheet on a phone', async () => {
  const { device } = await openRunningLoan();
  await tapButton('statement.pdf, Bank statement, Open');
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'statement.pdf' }),
  );
});

test('a late mark can be lifted', async () => {
  await openRunningLoan();
  await decideWithReason('Mark late');
  await tapButton('Lift late mark');
  expect(await screen.findByText('Repaying')).toBeOnTheScreen();
});

test('a late loan can be marked defaulted', async () => {
  const { api } = await openRunningLoan();
  await decideWithReason('Mark late');
  await decideWithReason('Mark defaulted');
  expect(api.listRequests(loanReviewRoutes.markLoanDefaulted)).toMatchObject([
    { body: { reason: REASON } },
  ]);
});

test("the reason sheet shows a colleague's earlier action", async () => {
  const { api } = await openRunningLoan();
  const figures = { reviewerEmail: 'ayu@bekal.test', handledAt: api.state.getNow() };
  api.injectFault(loanReviewRoutes.markLoanLate, {
    type: 'refusal',
    refusal: { code: 'loan_already_handled', figures },
  });
  await decideWithReason('Mark late');
  expect(await screen.findByText(/^ayu@bekal.test already acted/)).toBeOnTheScreen();
});
