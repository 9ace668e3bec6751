import {
  addDays,
  createJakartaInstant,
  getJakartaMonth,
  getMonthInterval,
} from '@bekal/core/dates/calendar';
import { homeRoutes } from '@bekal/core/home/routes';
import { sumRupiah } from '@bekal/core/money/rupiah';
import { reportRoutes } from '@bekal/core/reports/routes';
import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createPaymentLink } from '@bekal/dev/scenarios/payment-links';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { OPERATOR_ACCOUNTS } from '../src/ledger/accounts';
import { postJournal } from '../src/ledger/post-journal';
import { getToday } from '../src/platform/clock';
import { runInTransaction } from '../src/platform/database/transaction';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
beforeEach(() => environment.worker.drainJobs());

function createOwner(balance = 1_000_000) {
  return createUser(environment, { role: 'business', balance });
}

function getCurrentMonth() {
  return getJakartaMonth(environment.clock.getNow());
}

function getReport(user, month = getCurrentMonth()) {
  return user.callRoute(reportRoutes.getReport, { params: { month } });
}

async function exportCsv(user) {
  return (
    await user.callRoute(reportRoutes.exportReport, { params: { month: getCurrentMonth() } })
  ).toString();
}

async function sendFailingTransfer(owner) {
  environment.bank.payoutFaults.nextCall = 'refuse';
  await sendTransfer(owner, { amount: 200_000 });
}

describe('monthly report', () => {
  test('a card top-up is not cash out, and a card purchase is', async () => {
    const owner = await createOwner();
    const card = await createCard(owner, { balance: 400_000 });
    await chargeCard(environment, card.id, { amount: 150_000 });
    expect(await getReport(owner)).toMatchObject({
      cashIn: 1_000_000,
      cashOut: 150_000,
      closingBalance: 850_000,
    });
  });

  test('a failed transfer and its refund cancel out', async () => {
    const owner = await createOwner();
    await sendFailingTransfer(owner);
    await environment.worker.drainJobs();
    expect(await getReport(owner)).toMatchObject({
      cashIn: 1_000_000,
      cashOut: 0,
      cashOutCategories: [],
    });
  });

  test('a refund in the next month leaves both months in agreement with the ledger', async () => {
    const owner = await createOwner();
    const firstMonth = getCurrentMonth();
    await sendFailingTransfer(owner);
    await environment.advanceClock(getMonthInterval(firstMonth).end);
    expect(await getReport(owner, firstMonth)).toMatchObject({
      cashOut: 200_000,
      closingBalance: 800_000,
    });
    expect(await getReport(owner)).toMatchObject({
      openingBalance: 800_000,
      cashInCategories: [{ category: 'refunds', amount: 200_000 }],
      closingBalance: 1_000_000,
    });
  });

  test('loan proceeds have their own category, and loan costs are itemized', async () => {
    const owner = await createOwner(0);
    const loan = await createLoanAtStage(environment, 'disbursed', { owner });
    await repayNextInstallment(owner, loan.id);
    expect(await getReport(owner)).toMatchObject({
      cashInCategories: [{ category: 'loan_proceeds', amount: 9_765_000 }],
      loanCosts: { interest: 6_250, origination: 75_000, adminFee: 150_000, insurance: 10_000 },
    });
  });

  test("an investor's returns leave principal out and show tax apart", async () => {
    const owner = await createOwner();
    const investor = await createUser(environment, { role: 'investor', balance: 10_000_000 });
    const loan = await createLoanAtStage(environment, 'disbursed', {
      owner,
      stakes: [{ investor, amount: 10_000_000 }],
    });
    await repayNextInstallment(owner, loan.id);
    expect((await getReport(investor)).returns).toEqual({
      loanInterest: 6_250,
      bondCoupons: 0,
      goldGain: 0,
      tax: 938,
    });
  });

  test('a category opens into its transactions', async () => {
    const owner = await createOwner();
    await sendTransfer(owner, { amount: 200_000 });
    const { items } = await owner.callRoute(reportRoutes.listReportEntries, {
      params: { month: getCurrentMonth() },
      query: { category: 'transfers' },
    });
    expect(items).toMatchObject([{ category: 'transfer', amount: -200_000 }]);
  });
});

describe('CSV export', () => {
  test.each(['-sewa', '=1+1'])('the note %s is text and the amount is a number', async (note) => {
    const owner = await createOwner();
    await sendTransfer(owner, { amount: 200_000, note });
    expect(await exportCsv(owner)).toContain(`,"'${note}",-200000\r\n`);
  });

  test('entries with one timestamp are exported once each across batches', async () => {
    const owner = await createOwner(0);
    const amounts = Array.from({ length: 2500 }, (_item, index) => index + 1);
    const entries = amounts.flatMap((amount) => [
      { accountId: owner.id, amount },
      { accountId: OPERATOR_ACCOUNTS.bank, amount: -amount },
    ]);
    await runInTransaction(environment.context, (transaction) =>
      postJournal(transaction, { category: 'deposit', referenceId: owner.id, entries }),
    );
    await sql`
      INSERT INTO incoming_payments (id, customer_no, bank_reference, amount, received_at)
      SELECT id, customer_no, 'batch', ${sumRupiah(amounts)}, opened_at FROM accounts WHERE id = ${owner.id}
    `.execute(environment.context.db);
    const rows = parse(await exportCsv(owner), { bom: true, columns: true });
    expect(rows.map((row) => Number(row['Amount (Rp)']))).toEqual(amounts);
  });
});

describe('outlook', () => {
  test('names the first day that a weekly series would overdraw', async () => {
    const owner = await createOwner();
    const firstDate = addDays(getToday(environment.clock), 1);
    await sendTransfer(owner, {
      amount: 400_000,
      scheduledAt: createJakartaInstant(firstDate, '09:00'),
      recurrence: 'weekly',
      endDate: addDays(firstDate, 60),
    });
    expect((await owner.callRoute(reportRoutes.getOutlook)).shortfall).toEqual({
      date: addDays(firstDate, 14),
      missingAmount: 200_000,
    });
  });

  test('shows open links apart from the balance', async () => {
    const owner = await createOwner();
    await createPaymentLink(environment, owner);
    expect(await owner.callRoute(reportRoutes.getOutlook)).toMatchObject({
      balance: 1_000_000,
      openLinks: { count: 1, amount: 500_000 },
    });
  });
});

describe('Home', () => {
  test('totals the balance, cards and loans', async () => {
    const owner = await createOwner();
    await createCard(owner, { balance: 400_000 });
    await createLoanAtStage(environment, 'disbursed', { owner });
    expect(await owner.callRoute(homeRoutes.getHome)).toMatchObject({
      balance: 10_365_000,
      cardBalance: 400_000,
      activeLoanCount: 1,
      remainingLoanAmount: 10_075_000,
    });
  });

  test('puts a waiting offer before a distant installment', async () => {
    const owner = await createOwner();
    await createLoanAtStage(environment, 'disbursed', { owner });
    const offer = await createLoanAtStage(environment, 'approved', { owner });
    expect((await owner.callRoute(homeRoutes.getHome)).attentionItem).toMatchObject({
      type: 'offer',
      loanId: offer.id,
    });
  });
});
