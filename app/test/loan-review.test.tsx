import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { fakeRoute, SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import {
  createFixture,
  fillField,
  showScreen,
  startApp,
  tapButton,
  tapControl,
} from './support/app';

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

test('a double tap on Start review cannot approve', async () => {
  const { api } = await startApp(createFixture({ profile: { role: 'reviewer', business: null } }));
  const path = loanReviewRoutes.getReviewedLoan.path.replace(':id', SAMPLE_ID);
  const loan = { ...(await axios.get(path, { adapter: api.adapter })).data, status: 'submitted' };
  api.overrideRoute(fakeRoute(loanReviewRoutes.getReviewedLoan, () => loan));
  api.overrideRoute(
    fakeRoute(loanReviewRoutes.startLoanReview, () => Object.assign(loan, { status: 'review' })),
  );
  await showScreen('LoanReview', { id: SAMPLE_ID });

  fireEvent.press(await screen.findByRole('button', { name: 'Start review' }));

  expect(await screen.findByRole('button', { name: 'Approve with terms' })).toBeDisabled();
  expect(
    await screen.findByRole('button', { name: 'Approve with terms', disabled: false }),
  ).toBeOnTheScreen();
});
