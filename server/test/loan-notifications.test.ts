import { addDays } from '@bekal/core/dates/calendar';
import { formatDate } from '@bekal/core/dates/format';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { beforeAll, describe, expect, test } from 'vitest';
import { createLoanFixture, listInboxTitles, listMail, REASON } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();

async function createLoanWithInvestor(stage) {
  const investor = await createUser(environment, { role: 'investor', balance: 10_000_000 });
  return {
    investor,
    ...(await createLoanFixture(environment, stage, {
      balance: 310_000,
      stakes: [{ investor, amount: 10_000_000 }],
    })),
  };
}

function listReminders({ owner, loan }) {
  return listInboxTitles(environment, owner, loan.id, 'reminders');
}

describe('an unpaid installment', () => {
  const reminderCounts = [];
  let fixture, expectedTitles;
  beforeAll(async () => {
    fixture = await createLoanFixture(environment, 'disbursed');
    const { nextDueDate } = fixture.loan;
    expectedTitles = [
      `Rp 839,583 is due on ${formatDate(nextDueDate, 'en')}`,
      'Rp 839,583 is due today',
      'Rp 839,583 is overdue',
    ];
    for (const dayOffset of [-4, -3, -1, 0, 0, 1, 2]) {
      await advanceToDate(environment, addDays(nextDueDate, dayOffset));
      reminderCounts.push((await listReminders(fixture)).length);
    }
  });

  test('has one reminder 3 days before, one on the day and one when late', async () => {
    expect(reminderCounts).toEqual([0, 1, 1, 2, 2, 3, 3]);
    expect(await listReminders(fixture)).toEqual(expectedTitles);
  });

  test('has each reminder mailed', async () => {
    expect(
      (await listMail(environment, fixture.owner)).map(({ subject }) => subject).slice(-3),
    ).toEqual(expectedTitles);
  });
});

test('a paid installment has no reminder', async () => {
  const fixture = await createLoanFixture(environment, 'disbursed');
  await fixture.repayInstallment(1);
  await advanceToDate(environment, fixture.loan.nextDueDate);
  expect(await listReminders(fixture)).toEqual([]);
});

test('after downtime only the current reminder is sent', async () => {
  const fixture = await createLoanFixture(environment, 'disbursed');
  await advanceToDate(environment, addDays(fixture.loan.nextDueDate, 5));
  expect(await listReminders(fixture)).toEqual(['Rp 839,583 is overdue']);
});

describe('a loan that is late, cured, defaulted and recovered', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createLoanWithInvestor('disbursed');
    const { loan, repayInstallment, payOffLoan } = fixture;
    await repayInstallment(1);
    await advanceToDate(environment, addDays(loan.installments[1].dueDate, 1));
    await repayInstallment(2);
    await advanceToDate(environment, addDays(loan.installments[2].dueDate, 90));
    await payOffLoan(3);
  });

  test('notifies the borrower of every status change', async () => {
    expect(await listInboxTitles(environment, fixture.owner, fixture.loan.id, 'loans')).toEqual([
      'Your application is being reviewed',
      'Your loan offer is ready',
      'Your loan is open to investors',
      'Your loan is fully funded',
      'Your loan was disbursed',
      'First installment paid',
      'Your loan is late',
      'Your loan is back on schedule',
      'Your loan is late',
      'Your loan is in default',
      'Your loan is paid off',
    ]);
  });

  test('notifies the investor of every status change after funding', async () => {
    const titles = await listInboxTitles(environment, fixture.investor, fixture.loan.id);
    expect(titles.filter((title) => title.startsWith('Toko Kenari'))).toEqual([
      'Toko Kenari is fully funded',
      'Toko Kenari has received the loan',
      'Toko Kenari is late',
      'Toko Kenari is back on schedule',
      'Toko Kenari is late',
      'Toko Kenari has defaulted',
      'Toko Kenari has repaid in full',
    ]);
  });

  test('notifies the investor of every payout', async () => {
    const titles = await listInboxTitles(environment, fixture.investor, fixture.loan.id);
    expect(titles.filter((title) => title.startsWith('Rp'))).toEqual([
      'Rp 838,645 from Toko Kenari',
      'Rp 838,646 from Toko Kenari',
      'Rp 8,386,459 from Toko Kenari',
    ]);
  });
});

test('a cancellation is mailed to the investors', async () => {
  const { owner, investor, params } = await createLoanWithInvestor('funded');
  await owner.callRoute(loanRoutes.withdrawLoan, { params });
  expect((await listMail(environment, investor)).map(({ subject }) => subject)).toContain(
    'The loan to Toko Kenari was cancelled',
  );
});

test.each([
  ['rejectLoan', 'review'],
  ['stopLoan', 'listed'],
  ['markLoanLate', 'disbursed'],
])("%s mails the reviewer's reason to the borrower once", async (routeName, stage) => {
  const { owner, reviewer, params } = await createLoanFixture(environment, stage);
  await reviewer.callRoute(loanReviewRoutes[routeName], { params, body: REASON });
  const mail = await listMail(environment, owner);
  expect(mail.filter(({ text }) => text.includes(`Reason: ${REASON.reason}`))).toHaveLength(1);
});
