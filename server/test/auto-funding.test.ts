import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { advanceLoan, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { beforeEach, describe, expect, test } from 'vitest';
import { allocationSweep } from '../src/features/auto-funding/allocation';
import { runSweeps } from '../src/platform/jobs/sweep';
import { PLAN_SETTINGS, requestPlan, resetMarketplace, startPlan } from './support/auto-funding';
import { advanceDays } from './support/clock';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { createInvestor, listLoan, requestFunding } from './support/investing';

const environment = await startTestEnvironment();
const { drainJobs } = environment.worker;
beforeEach(() => resetMarketplace(environment));

const withdrawLoan = ({ owner, params }) => owner.callRoute(loanRoutes.withdrawLoan, { params });

async function runPlan(settings?, investorOptions?) {
  const plan = await startPlan(environment, settings, investorOptions);
  await drainJobs();
  return plan;
}

describe('starting a plan', () => {
  test('sets its amount aside', async () => {
    const plan = await runPlan();
    expect(await plan.investor.getBalance()).toBe(40_000_000);
    expect(await plan.getUnplacedAmount()).toBe(10_000_000);
  });

  test.each([
    [{ amount: 150_000 }, 'funding_not_multiple'],
    [{ amount: 50_100_000 }, 'insufficient_balance'],
    [{ minYield: '3.99' }, 'target_yield_out_of_range'],
    [{ maxYield: '14.01' }, 'target_yield_out_of_range'],
    [{ minYield: '10', maxYield: '9' }, 'target_yields_reversed'],
    [{ minYield: 'five' }, 'percent_invalid'],
    [{ acknowledgesRisk: false }, 'risk_not_acknowledged'],
  ])('%o is refused with %s', async (settings, code) => {
    const investor = await createInvestor(environment);
    expect((await requestPlan(investor, settings)).body.code).toBe(code);
    expect((await investor.callRoute(autoFundingRoutes.getLatestPlan)).plan).toBeNull();
  });

  test('two starts at once make one plan', async () => {
    const investor = await createInvestor(environment);
    const responses = await Promise.all([requestPlan(investor), requestPlan(investor)]);
    expect(getOutcomes(responses)).toEqual(['ok', 'plan_already_running']);
  });

  test('a new plan can follow a stopped one', async () => {
    const plan = await runPlan();
    await plan.requestStop();
    await requestPlan(plan.investor, { amount: 300_000 });
    expect(await plan.getUnplacedAmount()).toBe(300_000);
  });
});

describe('allocation', () => {
  test('a new plan funds an open loan and records why', async () => {
    const loan = await listLoan(environment, { grade: 'B' });
    const plan = await runPlan();
    expect(await plan.listAllocations()).toMatchObject([
      {
        loanId: loan.id,
        amount: 1_000_000,
        investorYield: '8.98',
        expectedLoss: '1.00',
        candidateCount: 1,
        limitedBy: 'loan_cap',
      },
    ]);
  });

  test('a running plan funds a loan when it is listed', async () => {
    const plan = await runPlan();
    await listLoan(environment);
    await drainJobs();
    expect(await plan.getUnplacedAmount()).toBe(9_000_000);
  });

  test('a stopped plan funds nothing', async () => {
    const plan = await runPlan();
    await plan.requestStop();
    await listLoan(environment);
    await drainJobs();
    expect(await plan.listAllocations()).toEqual([]);
  });

  test('the sweep funds a loan whose job never ran', async () => {
    const plan = await runPlan();
    await listLoan(environment);
    await runSweeps(environment.context, [allocationSweep]);
    expect(await plan.getUnplacedAmount()).toBe(9_000_000);
  });

  test('concurrent runs fund a loan once', async () => {
    const plan = await startPlan(environment);
    await listLoan(environment);
    await Promise.all([1, 2, 3].map(() => allocationSweep.processItem(environment.context)));
    expect(await plan.listAllocations()).toHaveLength(1);
  });

  test('each risk preference takes only its grades', async () => {
    for (const grade of 'ABCDE') await listLoan(environment, { grade });
    const gradesByRisk = {};
    for (const risk of ['low', 'medium', 'high']) {
      const allocations = await (await runPlan({ risk })).listAllocations();
      gradesByRisk[risk] = allocations.map(({ grade }) => grade).join('');
    }
    expect(gradesByRisk).toEqual({ low: 'AB', medium: 'ABC', high: 'ABCDE' });
  });

  test('the band is matched against the true yield, bounds included', async () => {
    await listLoan(environment, { annualRate: '10', tenor: 12 });
    for (const annualRate of ['9', '11', '11.1'])
      await listLoan(environment, { annualRate, tenor: 1 });
    const allocations = await (await runPlan({ minYield: '9', maxYield: '11' })).listAllocations();
    expect(allocations.map(({ investorYield }) => investorYield)).toEqual(['11.00', '9.00']);
  });

  test('a lower yield wins when it is higher after expected loss', async () => {
    await listLoan(environment, { grade: 'E', annualRate: '13', tenor: 1 });
    const safeLoan = await listLoan(environment, { grade: 'A', annualRate: '9', tenor: 1 });
    const plan = await runPlan({ amount: 100_000 });
    expect(await plan.listAllocations()).toMatchObject([
      { loanId: safeLoan.id, candidateCount: 2 },
    ]);
  });

  test('a loan gets no more than it needs', async () => {
    const loan = await listLoan(environment);
    await requestFunding(await createInvestor(environment), loan, 9_700_000);
    const plan = await runPlan();
    expect(await plan.listAllocations()).toMatchObject([
      { amount: 300_000, limitedBy: 'needed_amount' },
    ]);
  });

  test("a plan skips a business with the investor's ID number", async () => {
    const idNumber = '9101010101900077';
    await listLoan(environment, { ownerOptions: { idNumber } });
    expect(await (await runPlan({}, { idNumber })).listAllocations()).toEqual([]);
  });

  test('plans take turns within one run', async () => {
    const plans = [await runPlan({ amount: 50_000_000 }), await runPlan({ amount: 50_000_000 })];
    await listLoan(environment, { amount: 5_000_000 });
    await listLoan(environment, { amount: 5_000_000 });
    await drainJobs();
    for (const plan of plans) expect(await plan.listAllocations()).toHaveLength(1);
  });

  test('plans take turns from one listing to the next', async () => {
    const plans = [await runPlan({ amount: 50_000_000 }), await runPlan({ amount: 50_000_000 })];
    for (const plan of plans) {
      const loan = await listLoan(environment, { amount: 5_000_000 });
      await drainJobs();
      expect(await plan.listAllocations()).toMatchObject([{ loanId: loan.id }]);
    }
  });
});

describe('money coming back', () => {
  test('a repayment goes to the balance, not the plan', async () => {
    const loan = await listLoan(environment, { annualRate: '12', tenor: 1 });
    const plan = await runPlan();
    await advanceLoan(environment, loan.id, 'disbursed', { owner: loan.owner });
    await repayNextInstallment(loan.owner, loan.id);
    expect(await plan.investor.getBalance()).toBe(41_008_500);
    expect(await plan.getUnplacedAmount()).toBe(9_000_000);
  });

  test("a cancelled loan's refund returns to a running plan", async () => {
    const loan = await listLoan(environment);
    const plan = await runPlan();
    await withdrawLoan(loan);
    expect(await plan.getUnplacedAmount()).toBe(10_000_000);
  });

  test('stopping returns what is unplaced', async () => {
    await listLoan(environment);
    const plan = await runPlan();
    expect((await plan.requestStop()).body).toMatchObject({
      status: 'stopped',
      returnedAmount: 9_000_000,
    });
    expect(await plan.investor.getBalance()).toBe(49_000_000);
  });

  test('a fully placed plan can be stopped', async () => {
    await listLoan(environment);
    const plan = await runPlan({ amount: 100_000 });
    expect((await plan.requestStop()).body).toMatchObject({ status: 'stopped', returnedAmount: 0 });
  });

  test("a cancelled loan's refund goes to the balance once the plan has stopped", async () => {
    const loan = await listLoan(environment);
    const plan = await runPlan();
    await plan.requestStop();
    await withdrawLoan(loan);
    expect(await plan.investor.getBalance()).toBe(50_000_000);
  });

  test('a stop that races refunds leaves nothing in the plan', async () => {
    const loans = [
      await listLoan(environment),
      await listLoan(environment),
      await listLoan(environment),
    ];
    const plan = await runPlan();
    await Promise.all([plan.requestStop(), ...loans.map(withdrawLoan)]);
    expect(await plan.investor.getBalance()).toBe(50_000_000);
  });

  test('a plan can be stopped while a PIN reset blocks payments', async () => {
    const plan = await runPlan();
    await environment.context.db
      .updateTable('users')
      .set({ paymentsBlockedUntil: '2099-01-01T00:00:00.000Z' })
      .where('id', '=', plan.investor.id)
      .execute();
    expect((await plan.requestStop()).status).toBe(200);
  });

  test("stopping does not wait for locks on a disbursed loan's fundings", async () => {
    const { owner, params } = await listLoan(environment);
    const plan = await runPlan();
    expect(await plan.listAllocations()).toHaveLength(1);
    await advanceLoan(environment, params.id, 'disbursed', { owner });

    await environment.context.db.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('fundings')
        .select('id')
        .where('loanId', '=', params.id)
        .forNoKeyUpdate()
        .execute();
      expect((await plan.requestStop()).status).toBe(200);
    });
  });

  test('a plan stops once', async () => {
    const plan = await runPlan();
    const responses = await Promise.all([plan.requestStop(), plan.requestStop()]);
    expect(getOutcomes(responses)).toEqual(['ok', 'plan_already_stopped']);
  });

  test("another investor's plan is not found", async () => {
    const { id } = await runPlan();
    const otherInvestor = await createInvestor(environment);
    const response = await otherInvestor.sendRequest(autoFundingRoutes.stopPlan, {
      params: { id },
    });
    expect(response.status).toBe(404);
  });
});

describe('the preview', () => {
  const previewPlan = async (settings = {}) =>
    (await createInvestor(environment)).callRoute(autoFundingRoutes.previewPlan, {
      query: { ...PLAN_SETTINGS, ...settings },
    });

  test('equals what the plan then places', async () => {
    for (const grade of 'CA') await listLoan(environment, { grade });
    const preview = await previewPlan();
    expect(preview).toMatchObject({ matchCount: 2, placeableAmount: 2_000_000 });
    expect(await (await runPlan()).listAllocations()).toMatchObject(preview.decisions);
  });

  test('reports that no open loan has a matching grade', async () => {
    await listLoan(environment, { grade: 'D' });
    expect(await previewPlan({ risk: 'low' })).toMatchObject({
      openCount: 1,
      yieldRange: null,
      matchCount: 0,
    });
  });

  test('reports the available yields when the band excludes them', async () => {
    await listLoan(environment);
    expect(await previewPlan({ minYield: '12' })).toMatchObject({
      yieldRange: { lowest: '8.98', highest: '8.98' },
      matchCount: 0,
    });
  });
});

test("a default raises its grade's expected loss", async () => {
  const loan = await listLoan(environment, { grade: 'D' });
  await advanceLoan(environment, loan.id, 'disbursed', { owner: loan.owner });
  await advanceDays(environment, 125);
  const losses = await loan.owner.callRoute(autoFundingRoutes.getExpectedLosses);
  expect(losses).toMatchObject({ C: '2.00', D: '5.98' });
});
