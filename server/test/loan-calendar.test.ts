import { addMilliseconds, createJakartaInstant, MINUTE_MS } from '@bekal/core/dates/calendar';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createLoanFixture } from './support/borrowing';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';

describe.each([
  ['UTC', 0],
  ['Asia/Jakarta', -420],
])('with the server in %s', async (timeZone, offsetMinutes) => {
  // At 01:00 in Jakarta it is still 9 February in UTC.
  const environment = await startTestEnvironment({
    startsAt: createJakartaInstant('2027-02-10', '01:00'),
  });
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  test('an installment due on 10 March is late from 11 March 00:00 and defaulted on 8 June', async () => {
    expect(new Date().getTimezoneOffset()).toBe(offsetMinutes);
    const { loan, fetchLoan } = await createLoanFixture(environment, 'disbursed');
    expect(loan.installments[0].dueDate).toBe('2027-03-10');
    const statuses = [];
    for (const date of ['2027-03-11', '2027-06-08']) {
      for (const minutesFromMidnight of [-1, 0]) {
        await environment.advanceClock(
          addMilliseconds(createJakartaInstant(date), minutesFromMidnight * MINUTE_MS),
        );
        const { status, installments } = await fetchLoan();
        statuses.push([status, installments[0].status]);
      }
    }
    expect(statuses).toEqual([
      ['disbursed', 'due'],
      ['late', 'late'],
      ['late', 'late'],
      ['defaulted', 'late'],
    ]);
  });

  describe('a loan disbursed on 31 December 2027', () => {
    let fixture;
    beforeAll(async () => {
      await advanceToDate(environment, '2027-12-31');
      fixture = await createLoanFixture(environment, 'disbursed', { tenor: 4 });
    });

    test('falls due on the last day of each month', () => {
      expect(fixture.loan.installments.map(({ dueDate }) => dueDate)).toEqual([
        '2028-01-31',
        '2028-02-29',
        '2028-03-31',
        '2028-04-30',
      ]);
    });

    test('counts days late from its oldest unpaid installment', async () => {
      await advanceToDate(environment, '2028-04-29');
      await fixture.repayInstallment(1);
      await advanceToDate(environment, '2028-05-01');
      expect(await fixture.fetchLoan()).toMatchObject({
        status: 'late',
        daysLate: 62,
        defaultedAt: null,
      });
    });
  });
});
