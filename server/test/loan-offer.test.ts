import { addMilliseconds, DAY_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { documentRoutes } from '@bekal/core/documents/routes';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { advanceLoan } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { createLoanFixture, normalizeSpaces } from './support/borrowing';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { readPdfText } from './support/pdf';

const environment = await startTestEnvironment();
const OFFERED_TERMS = { annualRate: '12', originationRate: '1', adminFee: 100_000, insurance: 0 };

async function createOffer(options?) {
  const fixture = await createLoanFixture(environment, 'review', options);
  await fixture.reviewer.callRoute(loanReviewRoutes.approveLoan, {
    params: fixture.params,
    body: OFFERED_TERMS,
  });
  return fixture;
}

function sendFunding(investor, params, amount) {
  return investor.sendRequest(fundingRoutes.fundLoan, {
    params,
    body: { amount, acknowledgesRisk: true },
  });
}

function createInvestor(balance) {
  return createUser(environment, { role: 'investor', balance });
}

test("an offer has the reviewer's terms beside the simulated ones", async () => {
  const { fetchLoan } = await createOffer();
  expect(await fetchLoan()).toMatchObject({
    ...OFFERED_TERMS,
    totalAmount: 10_100_000,
    requestedTerms: { annualRate: '9', adminFee: 150_000 },
  });
});

test("the disbursement follows the reviewer's terms", async () => {
  const { owner, loan } = await createOffer();
  const { installments } = await advanceLoan(environment, loan.id, 'disbursed', { owner });
  expect([await owner.getBalance(), installments[0].amount]).toEqual([9_800_000, 841_667]);
});

test('the agreement can be read as a draft before the offer is accepted', async () => {
  const { owner, params } = await createOffer();
  const draft = await owner.callRoute(loanRoutes.downloadDraftAgreement, { params });
  expect(normalizeSpaces(await readPdfText(draft))).toMatch(/DRAFT.*Total to repay Rp 10,100,000/);
});

test('a wrong PIN does not accept an offer', async () => {
  const { owner, params, fetchLoan } = await createOffer();
  const response = await owner.sendRequest(loanRoutes.acceptLoanOffer, {
    params,
    pinHash: '0'.repeat(64),
  });
  expect([response.body.code, (await fetchLoan()).status]).toEqual(['pin_incorrect', 'approved']);
});

test('the agreement states the business name as typed and the accepted terms', async () => {
  const businessName = '<b>Toko</b> & "Co"';
  const { owner, params } = await createOffer({
    owner: await createUser(environment, { role: 'business', businessName }),
  });
  const { agreementId } = await owner.callRoute(loanRoutes.acceptLoanOffer, { params });
  const text = normalizeSpaces(
    await readPdfText(
      await owner.callRoute(documentRoutes.downloadDocument, { params: { id: agreementId } }),
    ),
  );
  for (const expected of [
    businessName,
    'Total to repay Rp 10,100,000',
    'Net received Rp 9,800,000',
    'Rp 841,667',
  ])
    expect(text).toContain(expected);
});

test.each([
  ['submitted', 'withdrawn'],
  ['approved', 'offer_declined'],
])('withdrawing in status %s records the cause %s', async (stage, cancelCause) => {
  const { owner, params } = await createLoanFixture(environment, stage);
  expect(await owner.callRoute(loanRoutes.withdrawLoan, { params })).toMatchObject({
    status: 'cancelled',
    cancelCause,
  });
});

test('two withdrawals at once refund every funding once', async () => {
  const { owner, params } = await createLoanFixture(environment, 'listed');
  const investor = await createInvestor(3_000_000);
  expect(
    getOutcomes([
      await sendFunding(investor, params, 1_000_000),
      await sendFunding(investor, params, 2_000_000),
    ]),
  ).toEqual(['ok', 'ok']);
  await Promise.all([1, 2].map(() => owner.sendRequest(loanRoutes.withdrawLoan, { params })));
  expect(await investor.getBalance()).toBe(3_000_000);
});

test('of two investors who fund the last 100,000 at once, one passes', async () => {
  const { params, fetchLoan } = await createLoanFixture(environment, 'listed');
  const investors = [await createInvestor(10_000_000), await createInvestor(100_000)];
  await sendFunding(investors[0], params, 9_900_000);
  const responses = await Promise.all(
    investors.map((investor) => sendFunding(investor, params, 100_000)),
  );
  expect(getOutcomes(responses)).toEqual(['listing_closed', 'ok']);
  expect(await fetchLoan()).toMatchObject({ status: 'funded', fundedAmount: 10_000_000 });
});

test('a withdrawal that races the disbursement either refunds or pays out', async () => {
  const investor = await createInvestor(10_000_000);
  const { owner, reviewer, params, fetchLoan } = await createLoanFixture(environment, 'funded', {
    stakes: [{ investor, amount: 10_000_000 }],
  });
  await Promise.all([
    reviewer.sendRequest(loanReviewRoutes.disburseLoan, { params }),
    owner.sendRequest(loanRoutes.withdrawLoan, { params }),
  ]);
  expect([
    (await fetchLoan()).status,
    await owner.getBalance(),
    await investor.getBalance(),
  ]).toBeOneOf([
    ['cancelled', 0, 10_000_000],
    ['disbursed', 9_765_000, 0],
  ]);
});

test.each([
  ['approved', 7, 'offer_expired'],
  ['listed', 14, 'listing_expired'],
  ['funded', 7, 'disbursement_expired'],
])(
  'a loan left in status %s for %i days is cancelled as %s',
  async (stage, dayCount, cancelCause) => {
    const { loan, fetchLoan } = await createLoanFixture(environment, stage);
    const deadline = addMilliseconds(loan.statusChangedAt, dayCount * DAY_MS);
    await environment.advanceClock(addMilliseconds(deadline, -MINUTE_MS));
    expect((await fetchLoan()).status).toBe(stage);
    await environment.advanceClock(deadline);
    expect(await fetchLoan()).toMatchObject({ status: 'cancelled', cancelCause });
  },
);

test('an expired listing refunds its investors', async () => {
  const { loan, params } = await createLoanFixture(environment, 'listed');
  const investor = await createInvestor(500_000);
  expect((await sendFunding(investor, params, 500_000)).status).toBe(200);
  await environment.advanceClock(loan.expiresAt);
  expect(await investor.getBalance()).toBe(500_000);
});

test('an expired offer cannot be accepted even before the sweep has run', async () => {
  const { owner, loan, params } = await createLoanFixture(environment, 'approved');
  await environment.clock.advanceTo(loan.expiresAt);
  expect((await owner.sendRequest(loanRoutes.acceptLoanOffer, { params })).body.code).toBe(
    'loan_status_conflict',
  );
});
