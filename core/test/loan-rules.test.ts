import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { countDaysLate } from '../src/loans/arrears';
import { applicationInputSchema, simulationInputSchema } from '../src/loans/inputs';
import {
  findNearestValidAmount,
  getMinInvoiceValue,
  isFastTrack,
  suggestInvoiceTenor,
} from '../src/loans/rules';
import { validateInput } from '../src/refusals/schema-issues';

const CASH = {
  product: 'cash',
  amount: 10_000_000,
  tenor: 12,
  purpose: 'Stock',
  docs: [randomUUID()],
};
const INVOICE = {
  ...CASH,
  product: 'invoice',
  invoiceNo: 'INV-1',
  clientName: 'PT Sumber Makmur',
  invoiceValue: 50_000_000,
  invoiceDue: '2027-03-01',
};

function listRefusals(input, schema = applicationInputSchema) {
  return validateInput(schema, input).refusals ?? [];
}

test.each([
  { amount: 5_000_000 },
  { amount: 2_000_000_000 },
  { tenor: 1 },
  { tenor: 24 },
  { tenor: 1, annualRate: '18' },
  { adminFee: 9_914_999 },
])('a cash application with %j is valid', (overrides) => {
  expect(listRefusals({ ...CASH, ...overrides })).toEqual([]);
});

test.each([
  [{ amount: 4_999_999 }, 'loan_amount_too_small'],
  [{ amount: 2_000_000_001 }, 'loan_amount_too_large'],
  [{ amount: 10_050_000 }, 'loan_amount_not_multiple'],
  [{ tenor: 0 }, 'tenor_out_of_range'],
  [{ tenor: 25 }, 'tenor_out_of_range'],
  [{ annualRate: '8.99' }, 'annual_rate_too_low'],
  [{ annualRate: '9,5' }, 'percent_invalid'],
  [{ originationRate: '0.74' }, 'origination_rate_too_low'],
  [{ tenor: 1, annualRate: '18.01' }, 'yield_too_high'],
  [{ adminFee: 9_915_000 }, 'fees_exceed_amount'],
  [{ purpose: '  ' }, 'field_required'],
  [{ docs: [] }, 'statement_required'],
  [{ product: 'salary' }, 'field_invalid'],
])('a cash application with %j is refused as %s', (overrides, code) => {
  expect(listRefusals({ ...CASH, ...overrides })).toMatchObject([{ code }]);
});

test('the simulator takes an amount that is not a multiple of 100,000', () => {
  expect(listRefusals({ ...CASH, amount: 7_654_321 }, simulationInputSchema)).toEqual([]);
});

test('an advance of exactly 80% of the invoice is valid', () => {
  expect(listRefusals({ ...INVOICE, amount: 40_000_000 })).toEqual([]);
});

test('an advance above 80% of the invoice is refused with the maximum', () => {
  expect(listRefusals({ ...INVOICE, amount: 45_000_000 })).toMatchObject([
    { code: 'invoice_advance_too_large', figures: { maxAmount: 40_000_000 } },
  ]);
});

test('an invoice application names each missing invoice field', () => {
  expect(listRefusals({ ...CASH, product: 'invoice' }).map(({ field }) => field)).toEqual([
    'invoiceNo',
    'clientName',
    'invoiceValue',
    'invoiceDue',
  ]);
});

test.each([
  [{ product: 'cash', amount: 10_049_999 }, 10_000_000],
  [{ product: 'cash', amount: 10_050_000 }, 10_100_000],
  [{ product: 'cash', amount: 1 }, 5_000_000],
  [{ product: 'cash', amount: 2_000_000_001 }, 2_000_000_000],
  [{ product: 'invoice', amount: 9_876_000, invoiceValue: 12_345_678 }, 9_800_000],
  [{ product: 'invoice', amount: 100_000, invoiceValue: 120_000 }, null],
])('the nearest valid amount to %j is %s', (request, expected) => {
  expect(findNearestValidAmount(request)).toBe(expected);
});

test('the smallest invoice for an advance is rounded up', () => {
  expect(getMinInvoiceValue(1_000_001)).toBe(1_250_002);
});

test.each([
  ['2027-02-01', 1],
  ['2027-02-28', 1],
  ['2027-03-01', 2],
  ['2027-03-31', 2],
  ['2030-01-01', 24],
])('on 31 January, an invoice due on %s suggests a tenor of %i', (invoiceDue, tenor) => {
  expect(suggestInvoiceTenor(invoiceDue, '2027-01-31')).toBe(tenor);
});

test.each([
  ['cash', 'A', true],
  ['cash', 'B', true],
  ['cash', 'C', false],
  ['invoice', 'A', false],
  ['salary', 'E', true],
])('fast track for product %s in band %s is %s', (product, band, expected) => {
  expect(isFastTrack(product, band)).toBe(expected);
});

test.each([
  ['2027-03-09', 0],
  ['2027-03-10', 0],
  ['2027-03-11', 1],
  ['2027-06-08', 90],
])('on %s, an installment due on 10 March is %i days late', (today, daysLate) => {
  expect(countDaysLate('2027-03-10', today)).toBe(daysLate);
});
