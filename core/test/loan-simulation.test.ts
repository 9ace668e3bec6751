import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resolveTerms, simulateLoan } from '../src/loans/simulation';
import { sumRupiah } from '../src/money/rupiah';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };

function simulate(overrides = {}) {
  const request = { product: 'cash', amount: 10_000_000, tenor: 12, ...overrides };
  return simulateLoan({ ...request, ...resolveTerms(request) });
}

function listAmounts({ schedule }) {
  return schedule.map(({ amount }) => amount);
}

const requestArbitrary = fc
  .record({
    amount: fc.integer({ min: 5_000_000, max: 2_000_000_000 }),
    tenor: fc.integer({ min: 1, max: 24 }),
    basisPoints: fc.integer({ min: 900, max: 20_000 }),
  })
  .map((request) => ({ ...request, annualRate: (request.basisPoints / 100).toFixed(2) }));

test('10,000,000 at 9% for 12 months matches the worked example', () => {
  expect(simulate()).toMatchObject({
    interest: '75000.00',
    total: '10075000.00',
    monthlyInstallment: '839583.33',
    netReceived: '9765000.00',
    yearlyCost: '5.81',
  });
});

test.each([
  { amount: 10_000_000, tenor: 12, regularAmount: 839_583, lastAmount: 839_587 },
  { amount: 10_000_000, tenor: 24, regularAmount: 419_792, lastAmount: 419_784 },
  { amount: 15_000_000, tenor: 8, regularAmount: 1_889_063, lastAmount: 1_889_059 },
])(
  'the last of $tenor installments on $amount absorbs the remainder',
  ({ regularAmount, lastAmount, ...request }) => {
    expect(listAmounts(simulate(request))).toEqual([
      ...Array(request.tenor - 1).fill(regularAmount),
      lastAmount,
    ]);
  },
);

test('the displayed installment keeps the half rupiah that the schedule rounds up', () => {
  expect(simulate({ amount: 15_000_000, tenor: 8 }).monthlyInstallment).toBe('1889062.50');
});

test.each([
  [1, '9.00'],
  [3, '4.49'],
  [12, '1.38'],
])('a tenor of %i yields %s a year', (tenor, investorYield) => {
  expect(simulate({ tenor }).investorYield).toBe(investorYield);
});

test('a salary advance has the lower admin fee', () => {
  expect(simulate({ product: 'salary', amount: 2_000_000, tenor: 1 })).toMatchObject({
    netReceived: '1978000.00',
    total: '2015000.00',
  });
});

test('a fee of zero is not replaced by the default', () => {
  expect(simulate({ adminFee: 0, insurance: 0 }).netReceived).toBe('9925000.00');
});

test('every schedule sums to the total rounded half up', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const interest = (BigInt(request.amount) * BigInt(request.basisPoints) + 60_000n) / 120_000n;
      expect(sumRupiah(listAmounts(simulate(request)))).toBe(request.amount + Number(interest));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the last installment is within `tenor` rupiah of the first', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const amounts = listAmounts(simulate(request));
      expect(Math.abs(amounts[0] - amounts[request.tenor - 1])).toBeLessThanOrEqual(request.tenor);
    }),
    PROPERTY_OPTIONS,
  );
});

test('discounting the schedule at the yearly cost returns the net amount', () => {
  const discount = (amounts, rate) =>
    amounts.reduce((sum, amount, index) => sum + amount / (1 + rate / 1200) ** (index + 1), 0);
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const simulation = simulate(request);
      const [yearlyCost, netReceived] = [simulation.yearlyCost, simulation.netReceived].map(Number);
      expect(discount(listAmounts(simulation), yearlyCost - 0.0051)).toBeGreaterThan(netReceived);
      expect(discount(listAmounts(simulation), yearlyCost + 0.0051)).toBeLessThan(netReceived);
    }),
    PROPERTY_OPTIONS,
  );
});
