import { getNetPayout } from '@bekal/core/funding/payout-shares';
import { projectFunding, sumShares } from '@bekal/core/funding/projection';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { portfolioRoutes } from '@bekal/core/portfolio/routes';
import { allotBondOffering, placeBondOrder, publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { setGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { advanceLoan, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { getToday } from '../src/platform/clock';
import { startPlan } from './support/auto-funding';
import { advanceDays } from './support/clock';
import { startTestEnvironment } from './support/environment';
import { createInvestor, listLoan, requestFunding } from './support/investing';

const environment = await startTestEnvironment();
const reviewer = await getDefaultReviewer(environment);
const REVIEWER_REASON = 'The shop was found closed';

const getPortfolio = (investor) => investor.callRoute(portfolioRoutes.getPortfolio);
const getPosition = ({ investor, params }) =>
  investor.callRoute(fundingRoutes.getPosition, { params });
const repayInstallment = ({ owner, id }) => repayNextInstallment(owner, id);
const payOffLoan = async (loan) => {
  for (let no = 1; no <= loan.tenor; no += 1) await repayInstallment(loan);
};
const markLoan = (route, { params }) =>
  reviewer.callRoute(route, { params, body: { reason: REVIEWER_REASON } });

async function listRecentValues(investor, weekCount) {
  return (await getPortfolio(investor)).history.slice(-weekCount).map(({ value }) => value);
}

/** A new investor funds 3,000,000 of a 3-month loan. Each installment pays 1,000,000 + 15,000 − 2,250. */
async function fundListedLoan() {
  const loan = await listLoan(environment, { amount: 9_000_000 });
  const investor = await createInvestor(environment);
  await requestFunding(investor, loan, 3_000_000);
  return { ...loan, investor };
}

async function fundDisbursedLoan() {
  const loan = await fundListedLoan();
  await advanceLoan(environment, loan.id, 'disbursed', { owner: loan.owner });
  return loan;
}

async function markDefaulted(loan) {
  await markLoan(loanReviewRoutes.markLoanLate, loan);
  await markLoan(loanReviewRoutes.markLoanDefaulted, loan);
}

describe('a position', () => {
  test("adds up the investor's fundings in one loan", async () => {
    const loan = await fundListedLoan();
    await requestFunding(loan.investor, loan, 500_000);
    const { items } = await loan.investor.callRoute(fundingRoutes.listPositions, { query: {} });
    expect(items).toMatchObject([
      { id: loan.id, stake: 3_500_000, outstandingPrincipal: 3_500_000 },
    ]);
  });

  test('is not found for a user who did not fund the loan', async () => {
    const { owner, params } = await fundListedLoan();
    expect((await owner.sendRequest(fundingRoutes.getPosition, { params })).status).toBe(404);
  });

  test('lists what was paid and what is still due', async () => {
    const loan = await fundDisbursedLoan();
    await repayInstallment(loan);
    const share = { principal: 1_000_000, interest: 15_000, tax: 2_250 };
    expect(await getPosition(loan)).toMatchObject({
      outstandingPrincipal: 2_000_000,
      returnsPaid: 1_012_750,
      payouts: [share],
      expectedPayouts: [
        { no: 2, ...share },
        { no: 3, ...share },
      ],
    });
  });

  test('pays in total what the fact sheet projected', async () => {
    const loan = await listLoan(environment, { amount: 7_300_000, tenor: 7, annualRate: '23.17' });
    const investor = await createInvestor(environment);
    const factSheet = await investor.callRoute(fundingRoutes.getListing, { params: loan.params });
    const projected = getNetPayout(
      sumShares(projectFunding(factSheet, 1_700_000, getToday(environment.clock))),
    );
    await requestFunding(investor, loan, 1_700_000);
    await advanceLoan(environment, loan.id, 'disbursed', { owner: loan.owner });
    await payOffLoan(loan);
    expect(await investor.getBalance()).toBe(48_300_000 + projected);
  });

  test("reports a default without the reviewer's reason", async () => {
    const loan = await fundDisbursedLoan();
    await markDefaulted(loan);
    const position = await getPosition(loan);
    expect(position.news.map(({ action }) => action)).toEqual([
      'mark_defaulted',
      'mark_late',
      'disburse',
      'fill',
      'list',
    ]);
    expect(JSON.stringify(position)).not.toContain(REVIEWER_REASON);
  });

  test("in a salary advance does not hold the employee's name", async () => {
    const loan = await fundListedLoan();
    await environment.context.db
      .updateTable('loans')
      .set({ product: 'salary', beneficiaryName: 'Dewi Lestari' })
      .where('id', '=', loan.id)
      .execute();
    const factSheet = await loan.investor.callRoute(fundingRoutes.getListing, {
      params: loan.params,
    });
    expect(JSON.stringify([factSheet, await getPosition(loan)])).not.toContain('Dewi');
  });

  test('in a late loan is listed only as overdue', async () => {
    const loan = await fundDisbursedLoan();
    await markLoan(loanReviewRoutes.markLoanLate, loan);
    const pages = await Promise.all(
      ['active', 'overdue', 'closed'].map((group) =>
        loan.investor.callRoute(fundingRoutes.listPositions, { query: { group } }),
      ),
    );
    expect(pages.map(({ items }) => items.length)).toEqual([0, 1, 0]);
  });
});

describe('the portfolio', () => {
  test('of a new investor is zero throughout', async () => {
    const { totalValue, history } = await getPortfolio(await createInvestor(environment));
    expect(new Set([totalValue, ...history.map(({ value }) => value)])).toEqual(new Set([0]));
  });

  test('keeps principal, interest and tax apart', async () => {
    const loan = await fundDisbursedLoan();
    await repayInstallment(loan);
    expect(await getPortfolio(loan.investor)).toMatchObject({
      totalValue: 2_000_000,
      returns: {
        loans: { principal: 1_000_000, interest: 15_000, tax: 2_250 },
        netEarnings: 12_750,
      },
    });
  });

  test('shows what is due in each coming month, after tax', async () => {
    const { investor } = await fundDisbursedLoan();
    const { upcoming } = await getPortfolio(investor);
    expect(upcoming.map(({ loans }) => loans)).toEqual([0, 1_012_750, 1_012_750, 1_012_750, 0, 0]);
  });

  test('counts late principal in the value but expects no payouts from it', async () => {
    const loan = await fundDisbursedLoan();
    await markLoan(loanReviewRoutes.markLoanLate, loan);
    const portfolio = await getPortfolio(loan.investor);
    expect(portfolio).toMatchObject({
      totalValue: 3_000_000,
      loanPrincipal: { current: 0, late: 3_000_000 },
    });
    expect(portfolio.upcoming.filter(({ loans }) => loans > 0)).toEqual([]);
  });

  test('leaves defaulted principal out of the value from the day of the default', async () => {
    const loan = await fundDisbursedLoan();
    await advanceDays(environment, 8);
    await markDefaulted(loan);
    await repayInstallment(loan);
    expect(await getPortfolio(loan.investor)).toMatchObject({
      totalValue: 0,
      loanPrincipal: { defaulted: 2_000_000 },
    });
    expect(await listRecentValues(loan.investor, 3)).toEqual([0, 3_000_000, 0]);
  });

  test('has a history that falls with each repayment', async () => {
    const loan = await fundDisbursedLoan();
    for (let no = 1; no <= 3; no += 1) {
      await advanceDays(environment, 7);
      await repayInstallment(loan);
    }
    expect(await listRecentValues(loan.investor, 5)).toEqual([
      0, 3_000_000, 2_000_000, 1_000_000, 0,
    ]);
  });

  test('holds a cancelled loan only until its refund', async () => {
    const { investor, owner, params } = await fundListedLoan();
    await advanceDays(environment, 8);
    await owner.callRoute(loanRoutes.withdrawLoan, { params });
    expect(await listRecentValues(investor, 3)).toEqual([0, 3_000_000, 0]);
  });

  test("counts a plan's money once, whether placed or not", async () => {
    await listLoan(environment, { annualRate: '14', tenor: 1 });
    const plan = await startPlan(environment, { minYield: '14' });
    await advanceDays(environment, 8);
    expect((await getPortfolio(plan.investor)).holdings).toMatchObject({
      loans: 1_000_000,
      plan: 9_000_000,
    });
    await plan.requestStop();
    expect(await listRecentValues(plan.investor, 3)).toEqual([0, 10_000_000, 1_000_000]);
  });

  test('values gold at the sell price', async () => {
    const investor = await createInvestor(environment);
    await setGoldPrices(environment);
    await tradeGold(investor, { side: 'buy', idr: 1_200_000 });
    expect((await getPortfolio(investor)).totalValue).toBe(1_164_000);
    expect(await listRecentValues(investor, 2)).toEqual([0, 1_164_000]);
  });

  test('includes a bond with its paid and coming coupons', async () => {
    const investor = await createInvestor(environment);
    const offering = await publishBondOffering(environment);
    await placeBondOrder(investor, offering, 10_000_000);
    await allotBondOffering(environment, offering);
    await advanceDays(environment, 32);
    const portfolio = await getPortfolio(investor);
    expect(portfolio).toMatchObject({ totalValue: 10_000_000, returns: { netEarnings: 47_628 } });
    expect(portfolio.upcoming.at(-1).bonds).toBe(47_628);
  });
});
