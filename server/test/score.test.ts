import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { scoreRoutes } from '@bekal/core/score/routes';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { uploadStatement } from '@bekal/dev/scenarios/statements';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { getToday } from '../src/platform/clock';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

const createOwner = (options?) => createUser(environment, { role: 'business', ...options });
const refreshScore = (owner) => owner.callRoute(scoreRoutes.refreshScore);
const getDateIn = (dayCount) => addDays(getToday(environment.clock), dayCount);
const advanceDays = (dayCount) =>
  environment.advanceClock(createJakartaInstant(getDateIn(dayCount), '10:00'));

async function getFactors(owner) {
  const { current } = await refreshScore(owner);
  return Object.fromEntries(current.breakdown.map((factor) => [factor.finding, factor]));
}

async function createOwnerWhoRefreshed() {
  const owner = await createOwner();
  await refreshScore(owner);
  await refreshScore(owner);
  return owner;
}

describe('checking', () => {
  test('a business has no score until it checks', async () => {
    const owner = await createOwner();
    expect(await owner.callRoute(scoreRoutes.getScore)).toEqual({
      current: null,
      nextRefreshDate: null,
      hasNewStatements: false,
    });
  });

  test('a business with little history is told so', async () => {
    expect((await refreshScore(await createOwner())).current).toMatchObject({
      score: 503,
      band: 'D',
      hasLittleHistory: true,
    });
  });

  test("factors are sentences in the request's language", async () => {
    const owner = await createOwner();
    const { current } = await owner.callRoute(scoreRoutes.refreshScore, {
      headers: { 'accept-language': 'id' },
    });
    expect(current.factors).toContain(
      'Riwayat singkat (−72). Pemasukan terlihat di 0 dari 6 bulan.',
    );
  });

  test('statements added after a check are flagged until the next one', async () => {
    const owner = await createOwner();
    await refreshScore(owner);
    await uploadStatement(owner, createSampleStatement('Toko Kenari', getDateIn(0)));
    expect(await owner.callRoute(scoreRoutes.getScore)).toMatchObject({
      hasNewStatements: true,
      current: { band: 'D' },
    });
    expect(await refreshScore(owner)).toMatchObject({
      hasNewStatements: false,
      current: { band: 'B' },
    });
  });
});

describe('the 30-day limit', () => {
  test('does not start with the first check', async () => {
    expect((await refreshScore(await createOwner())).nextRefreshDate).toBeNull();
  });

  test('refuses on day 29 with the next date, and allows on day 30', async () => {
    const owner = await createOwnerWhoRefreshed();
    const nextRefreshDate = getDateIn(30);
    await advanceDays(29);
    expect((await owner.sendRequest(scoreRoutes.refreshScore)).body).toMatchObject({
      code: 'score_refresh_too_soon',
      nextRefreshDate,
    });
    await advanceDays(1);
    expect((await refreshScore(owner)).nextRefreshDate).toBe(getDateIn(30));
  });

  test('lets one of two simultaneous refreshes pass', async () => {
    const owner = await createOwner();
    await refreshScore(owner);
    const responses = await Promise.all(
      [1, 2].map(() => owner.sendRequest(scoreRoutes.refreshScore)),
    );
    expect(getOutcomes(responses)).toEqual(['ok', 'score_refresh_too_soon']);
  });

  test('does not stop an application from being scored afresh', async () => {
    const owner = await createOwnerWhoRefreshed();
    await createLoanAtStage(environment, 'submitted', { owner }, { statementProfile: 'strong' });
    const { items } = await owner.callRoute(scoreRoutes.listScores, { query: {} });
    expect(items.map(({ source, band }) => [source, band])).toEqual([
      ['application', 'A'],
      ['refresh', 'D'],
      ['first_check', 'D'],
    ]);
  });
});

describe("the account's own cash flow", () => {
  test('counts income that stays', async () => {
    const owner = await createOwner({ balance: 5_000_000 });
    await advanceDays(4);
    expect((await getFactors(owner)).account_income.points).toBe(5);
  });

  test('does not count a deposit made just before the check', async () => {
    const owner = await createOwner({ balance: 500_000_000 });
    expect((await getFactors(owner)).account_income.points).toBe(0);
  });

  test('does not count money that leaves again in parts', async () => {
    const owner = await createOwner({ balance: 20_000_000 });
    await sendTransfer(owner, { amount: 12_000_000 });
    await advanceDays(2);
    await sendTransfer(owner, { amount: 8_000_000 });
    await advanceDays(4);
    expect((await getFactors(owner)).account_income.points).toBe(0);
  });

  test('does not count loan proceeds', async () => {
    const owner = await createOwner();
    await createLoanAtStage(environment, 'disbursed', { owner });
    await advanceDays(4);
    expect((await getFactors(owner)).account_income.points).toBe(0);
  });
});

describe('repayment history', () => {
  async function createBorrower() {
    const owner = await createOwner();
    const loan = await createLoanAtStage(environment, 'disbursed', { owner });
    return { owner, repay: () => repayNextInstallment(owner, loan.id) };
  }

  test('an early payment earns points only from its due date', async () => {
    const { owner, repay } = await createBorrower();
    await repay();
    expect((await getFactors(owner)).repayments_none.points).toBe(0);
    await advanceDays(32);
    expect((await getFactors(owner)).repayments).toMatchObject({
      points: 10,
      figures: { onTimeCount: 1, dueCount: 1 },
    });
  });

  test('a late loan costs points', async () => {
    const { owner } = await createBorrower();
    await advanceDays(33);
    expect(await getFactors(owner)).toMatchObject({
      loan_late: { points: -100 },
      repayments: { points: -35 },
    });
  });

  test('paying the arrears leaves only the late installment on the score', async () => {
    const { owner, repay } = await createBorrower();
    await advanceDays(33);
    await repay();
    const factors = await getFactors(owner);
    expect([factors.loan_late, factors.repayments.points]).toEqual([undefined, -35]);
  });

  test('a default costs the most', async () => {
    const { owner } = await createBorrower();
    await advanceDays(125);
    expect((await getFactors(owner)).loan_defaulted.points).toBe(-300);
  });
});
