import { randomUUID } from 'node:crypto';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { prepareApplication } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { getToday } from '../src/platform/clock';
import { createLoanFixture, REASON } from './support/borrowing';
import { getOutcomes, startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createApplicant(options?, existingOwner?) {
  const owner = existingOwner ?? (await createUser(environment, { role: 'business' }));
  const application = await prepareApplication(environment, owner, options);
  const submit = (overrides?) =>
    owner.sendRequest(loanRoutes.applyForLoan, { body: { ...application, ...overrides } });
  return { owner, application, submit };
}

test('the simulate route returns decimals as strings and the schedule in whole rupiah', async () => {
  const owner = await createUser(environment, { role: 'business' });
  const simulation = await owner.callRoute(loanRoutes.simulateLoan, {
    body: { product: 'cash', amount: 10_000_000, tenor: 12 },
  });
  expect(simulation).toMatchObject({ monthlyInstallment: '839583.33', netReceived: '9765000.00' });
  expect(simulation.schedule.at(-1)).toEqual({ no: 12, amount: 839_587 });
});

test('an application starts as submitted with the simulated terms', async () => {
  const { submit } = await createApplicant();
  expect((await submit({ annualRate: '12.5' })).body).toMatchObject({
    status: 'submitted',
    requestedTerms: {
      annualRate: '12.5',
      originationRate: '0.75',
      adminFee: 150_000,
      insurance: 10_000,
    },
    documents: [{ kind: 'statement' }],
  });
});

test('an advance above 80% of the invoice is refused with the maximum', async () => {
  const { submit } = await createApplicant({ product: 'invoice', invoiceValue: 50_000_000 });
  expect((await submit({ amount: 45_000_000 })).body).toMatchObject({
    code: 'invoice_advance_too_large',
    maxAmount: 40_000_000,
  });
});

test('an amount that investors could not fill is refused with the nearest valid one', async () => {
  const { submit } = await createApplicant();
  expect((await submit({ amount: 7_654_321 })).body).toMatchObject({
    code: 'loan_amount_not_multiple',
    nearestAmount: 7_700_000,
  });
});

test('an invoice that is due today is refused', async () => {
  const { submit } = await createApplicant({ product: 'invoice' });
  expect((await submit({ invoiceDue: getToday(environment.clock) })).body.code).toBe(
    'invoice_already_due',
  );
});

test.each([
  [0, 'invoice_document_required'],
  [1, 'statement_required'],
])(
  'an invoice application with only document %i is refused as %s and creates nothing',
  async (index, code) => {
    const { owner, application, submit } = await createApplicant({ product: 'invoice' });
    expect((await submit({ docs: [application.docs[index]] })).body.code).toBe(code);
    expect((await owner.callRoute(loanRoutes.listLoans)).items).toEqual([]);
  },
);

test("another user's document cannot be attached", async () => {
  const [first, second] = [await createApplicant(), await createApplicant()];
  expect((await first.submit({ docs: second.application.docs })).body.code).toBe(
    'document_not_found',
  );
});

test('a cash application keeps no invoice answer or invoice document', async () => {
  const { submit } = await createApplicant({ product: 'invoice' });
  expect((await submit({ product: 'cash' })).body).toMatchObject({
    invoiceNo: null,
    invoiceDue: null,
    documents: [{ kind: 'statement' }],
  });
});

test('one invoice number cannot be financed twice, however it is spelled', async () => {
  const { submit } = await createApplicant({ product: 'invoice' });
  const responses = await Promise.all(
    ['INV/27/001', 'inv-27-001', ' Inv 27 001 '].map((invoiceNo) => submit({ invoiceNo })),
  );
  expect(getOutcomes(responses)).toEqual([
    'invoice_already_financed',
    'invoice_already_financed',
    'ok',
  ]);
});

test('two businesses can finance the same invoice number', async () => {
  const invoice = { product: 'invoice', invoiceNo: 'INV-001' };
  await createLoanFixture(environment, 'submitted', invoice);
  expect((await (await createApplicant(invoice)).submit()).status).toBe(200);
});

test.each(['rejectLoan', 'stopLoan'])(
  'an invoice can be submitted again after %s',
  async (routeName) => {
    const invoice = { product: 'invoice', invoiceNo: 'INV-002' };
    const { owner, reviewer, params } = await createLoanFixture(environment, 'review', invoice);
    await reviewer.callRoute(loanReviewRoutes[routeName], { params, body: REASON });
    expect((await (await createApplicant(invoice, owner)).submit()).status).toBe(200);
  },
);

test('an application sent three times with one requestId is created once', async () => {
  const { owner, submit } = await createApplicant({ product: 'invoice', requestId: randomUUID() });
  expect(getOutcomes(await Promise.all([submit(), submit(), submit()]))).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect((await owner.callRoute(loanRoutes.listLoans)).items).toHaveLength(1);
});

test('a requestId that is resent with edited answers is refused', async () => {
  const { submit } = await createApplicant({ requestId: randomUUID() });
  await submit();
  expect((await submit({ amount: 20_000_000 })).body).toMatchObject({
    code: 'application_already_submitted',
    amount: 10_000_000,
  });
});

test("every route answers 404 for another business's loan", async () => {
  const { loan, repayInstallment } = await createLoanFixture(environment, 'disbursed');
  await repayInstallment(1);
  const otherOwner = await createUser(environment, { role: 'business', balance: 20_000_000 });
  const routes = Object.values(loanRoutes).filter((route) => route.params);
  for (const route of routes) {
    const response = await otherOwner.sendRequest(route, {
      params: { id: loan.id, installmentNo: 1 },
      body: route.body && { installmentNo: 2 },
    });
    expect(response.status, route.path).toBe(404);
  }
});

test('the list pages through one group, newest first', async () => {
  const { owner, submit } = await createApplicant();
  const ids = [];
  for (let index = 0; index < 4; index += 1) ids.unshift((await submit()).body.id);
  await owner.callRoute(loanRoutes.withdrawLoan, { params: { id: ids[1] } });
  const query = { group: 'pending', limit: 2 };
  const firstPage = await owner.callRoute(loanRoutes.listLoans, { query });
  const secondPage = await owner.callRoute(loanRoutes.listLoans, {
    query: { ...query, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    ids[0],
    ids[2],
    ids[3],
  ]);
});
