import { randomUUID } from 'node:crypto';
import { loanRoutes } from '@bekal/core/loans/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { expect, test } from 'vitest';
import { createLoanFixture, normalizeSpaces } from './support/borrowing';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { readPdfText } from './support/pdf';

const environment = await startTestEnvironment();
const NET_AMOUNT = 9_765_000;
const FIRST_INSTALLMENT = { installmentNo: 1 };

function createDisbursedLoan(options?) {
  return createLoanFixture(environment, 'disbursed', options);
}

test('a repayment takes the oldest installment from the balance', async () => {
  const { owner, repayInstallment } = await createDisbursedLoan();
  expect(await repayInstallment(1)).toMatchObject({
    amount: 839_583,
    principal: 833_333,
    interest: 6_250,
    remainingAmount: 9_235_417,
  });
  expect(await owner.getBalance()).toBe(NET_AMOUNT - 839_583);
});

test('an installment cannot be paid before an older one', async () => {
  const { repayInstallment } = await createDisbursedLoan();
  await expect(repayInstallment(2)).rejects.toMatchObject({
    refusal: { code: 'field_invalid', field: 'installmentNo' },
  });
});

test('three requests for one installment pay it once', async () => {
  const { owner, params } = await createDisbursedLoan();
  const responses = await Promise.all(
    [1, 2, 3].map(() =>
      owner.sendRequest(loanRoutes.repayInstallment, { params, body: FIRST_INSTALLMENT }),
    ),
  );
  expect(getOutcomes(responses)).toEqual([
    'installment_already_paid',
    'installment_already_paid',
    'ok',
  ]);
  expect(await owner.getBalance()).toBe(NET_AMOUNT - 839_583);
});

test('a repeated idempotency key returns the first receipt', async () => {
  const { owner, params } = await createDisbursedLoan();
  const request = { params, body: FIRST_INSTALLMENT, idempotencyKey: randomUUID() };
  const payment = await owner.callRoute(loanRoutes.repayInstallment, request);
  expect(await owner.callRoute(loanRoutes.repayInstallment, request)).toEqual(payment);
});

test('paying off early takes the remaining installments and no fee', async () => {
  const { owner, repayInstallment, payOffLoan, fetchLoan } = await createDisbursedLoan({
    balance: 310_000,
  });
  await repayInstallment(1);
  expect(await payOffLoan(2)).toMatchObject({
    amount: 9_235_417,
    firstInstallmentNo: 2,
    lastInstallmentNo: 12,
  });
  expect([(await fetchLoan()).status, await owner.getBalance()]).toEqual(['paid', 0]);
});

test('a payoff from a stale screen is refused', async () => {
  const { repayInstallment, payOffLoan } = await createDisbursedLoan({ balance: 310_000 });
  await repayInstallment(1);
  await expect(payOffLoan(1)).rejects.toMatchObject({
    refusal: { code: 'installment_already_paid' },
  });
});

test('a short balance is refused with the missing amount and changes nothing', async () => {
  const { loan, payOffLoan, fetchLoan } = await createDisbursedLoan();
  await expect(payOffLoan()).rejects.toMatchObject({
    refusal: { code: 'insufficient_balance', missingAmount: 310_000 },
  });
  expect(await fetchLoan()).toEqual(loan);
});

test('after twelve installments each investor has the stake and its interest less 15% tax', async () => {
  const stakes = [];
  for (const amount of [3_300_000, 3_300_000, 3_400_000])
    stakes.push({
      investor: await createUser(environment, { role: 'investor', balance: amount }),
      amount,
    });
  const { repayInstallment } = await createDisbursedLoan({ stakes, balance: 310_000 });
  for (let installmentNo = 1; installmentNo <= 12; installmentNo += 1)
    await repayInstallment(installmentNo);
  expect(await Promise.all(stakes.map(({ investor }) => investor.getBalance()))).toEqual([
    3_324_750 - 3_713,
    3_324_750 - 3_713,
    3_425_500 - 3_825,
  ]);
});

test("two owners who funded each other's loans can repay at once", async () => {
  const owners = await Promise.all(
    [1, 2].map(() => createUser(environment, { role: 'business', balance: 10_000_000 })),
  );
  const fixtures = [];
  for (const [index, owner] of owners.entries())
    fixtures.push(
      await createDisbursedLoan({
        owner,
        stakes: [{ investor: owners[1 - index], amount: 10_000_000 }],
      }),
    );
  for (let installmentNo = 1; installmentNo <= 12; installmentNo += 1)
    await Promise.all(fixtures.map(({ repayInstallment }) => repayInstallment(installmentNo)));
  expect(await Promise.all(owners.map((owner) => owner.getBalance()))).toEqual([
    NET_AMOUNT - 11_250,
    NET_AMOUNT - 11_250,
  ]);
});

test('the receipt of any installment in a payoff covers the whole payment', async () => {
  const { owner, params, payOffLoan } = await createDisbursedLoan({ balance: 310_000 });
  await payOffLoan();
  const text = normalizeSpaces(
    await readPdfText(
      await owner.callRoute(loanRoutes.downloadLoanReceipt, {
        params: { ...params, installmentNo: 5 },
      }),
    ),
  );
  expect(text).toMatch(/1–12 of 12.*Total paid Rp 10,075,000 Left to repay Rp 0/);
});

test('an unpaid installment has no receipt', async () => {
  const { owner, params } = await createDisbursedLoan();
  expect(
    (
      await owner.sendRequest(loanRoutes.downloadLoanReceipt, {
        params: { ...params, ...FIRST_INSTALLMENT },
      })
    ).status,
  ).toBe(404);
});
