import { loanRoutes } from '@bekal/core/loans/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resetMarketplace, startPlan } from './support/auto-funding';
import { startTestEnvironment } from './support/environment';
import { listLoan } from './support/investing';

const environment = await startTestEnvironment();

const GRADES_BY_RISK = { low: 'AB', medium: 'ABC', high: 'ABCDE' };

const generateAmount = (min, max) =>
  fc.integer({ min, max }).map((unitCount) => unitCount * 100_000);
const planArbitrary = fc.record({
  amount: generateAmount(1, 400),
  risk: fc.constantFrom('low', 'medium', 'high'),
  minYield: fc.integer({ min: 4, max: 8 }).map(String),
  maxYield: fc.integer({ min: 9, max: 14 }).map(String),
});
const loanArbitrary = fc.record({
  amount: generateAmount(50, 80),
  grade: fc.constantFrom(...'ABCDE'),
  annualRate: fc.integer({ min: 9, max: 17 }).map(String),
  tenor: fc.integer({ min: 1, max: 4 }),
  isWithdrawn: fc.boolean(),
});

function assertCaps(settings, allocations, unplacedAmount) {
  for (const { amount, grade, investorYield } of allocations) {
    expect(amount % 100_000).toBe(0);
    expect(amount).toBeLessThanOrEqual(Math.max(100_000, settings.amount / 10));
    expect(GRADES_BY_RISK[settings.risk]).toContain(grade);
    expect(Number(investorYield)).toBeGreaterThanOrEqual(Number(settings.minYield));
    expect(Number(investorYield)).toBeLessThanOrEqual(Number(settings.maxYield));
  }
  expect(new Set(allocations.map(({ loanId }) => loanId)).size).toBe(allocations.length);
  const placedAmount = allocations
    .filter(({ loanStatus }) => loanStatus !== 'cancelled')
    .reduce((sum, { amount }) => sum + amount, 0);
  expect(placedAmount + unplacedAmount).toBe(settings.amount);
}

test('no plan breaks its caps under concurrent runs, listings and cancellations', async () => {
  let allocationCount = 0;
  const property = fc.asyncProperty(
    fc.array(planArbitrary, { minLength: 3, maxLength: 5 }),
    fc.array(loanArbitrary, { minLength: 4, maxLength: 6 }),
    async (planSettings, loans) => {
      await resetMarketplace(environment);
      const plans = [];
      for (const settings of planSettings) plans.push(await startPlan(environment, settings));
      for (const { isWithdrawn, ...options } of loans) {
        const { owner, params } = await listLoan(environment, options);
        await Promise.all([environment.worker.runDueWork(), environment.worker.runDueWork()]);
        if (isWithdrawn) await owner.callRoute(loanRoutes.withdrawLoan, { params });
      }
      await environment.worker.drainJobs();

      for (const [index, plan] of plans.entries()) {
        const allocations = await plan.listAllocations();
        assertCaps(planSettings[index], allocations, await plan.getUnplacedAmount());
        allocationCount += allocations.length;
      }
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 5, endOnFailure: true });
  expect(allocationCount).toBeGreaterThan(15);
}, 120_000);
