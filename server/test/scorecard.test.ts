import { addDays, addMonths } from '@bekal/core/dates/calendar';
import { BASE_SCORE } from '@bekal/core/score/rules';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateScore } from '../src/features/score/scorecard';
import { analyzeStatements } from '../src/features/statements/analysis/analyze';
import { sortByDate } from '../src/features/statements/transactions';
import { parseCsv, parseFile } from './support/statements';

fc.configureGlobal({ seed: 20270107, numRuns: 50 });

const TODAY = '2027-01-07';
const NO_REPAYMENTS = { installments: [], hasLateLoan: false, worstDefault: null };
const BANDS_BY_PROFILE = { strong: 'A', good: 'B', fair: 'C', weak: 'D', poor: 'E' };

function readSample(profile, lastDate = TODAY) {
  return parseFile(createSampleStatement('Toko Kenari', lastDate, profile));
}

function scoreStatement(statement, { today = TODAY, ...repayments } = {}) {
  return calculateScore({
    today,
    statementDays: statement ? analyzeStatements([{ id: '1', ...statement }]).days : [],
    accountDays: [],
    repayments: { ...NO_REPAYMENTS, ...repayments },
  });
}

/** Adds `[date, rupiah, description]` rows to a parsed statement, and recalculates its balances. */
function addRows({ summary, transactions }, rows) {
  const additions = rows.map(([date, rupiah, description = 'Transfer']) => ({
    date,
    description,
    amount: rupiah * 100,
  }));
  let balance = transactions[0].balance - transactions[0].amount;
  return {
    summary,
    transactions: sortByDate([...transactions, ...additions]).map((row) => ({
      ...row,
      balance: (balance += row.amount),
    })),
  };
}

test.each(Object.entries(BANDS_BY_PROFILE))(
  'the %s sample is in band %s on any day',
  async (profile, band) => {
    for (let dayOffset = 0; dayOffset < 730; dayOffset += 37) {
      const today = addDays(TODAY, dayOffset);
      expect(scoreStatement(await readSample(profile, today), { today }).band).toBe(band);
    }
  },
);

test("the score is the base plus every factor's points", async () => {
  const { score, breakdown } = scoreStatement(await readSample('fair'));
  expect(breakdown.reduce((sum, { points }) => sum + points, BASE_SCORE)).toBe(score);
});

test('the score never falls below 300', async () => {
  const worstDefault = { date: TODAY, isPaid: false };
  expect(scoreStatement(await readSample('poor'), { worstDefault }).score).toBe(300);
});

test('an unpaid default puts the strongest business in band E', async () => {
  const worstDefault = { date: TODAY, isPaid: false };
  expect(scoreStatement(await readSample('strong'), { worstDefault }).band).toBe('E');
});

test('many loans in one month earn no more than one', () => {
  const scoreInstallments = (count) =>
    scoreStatement(null, {
      installments: Array(count).fill({ dueDate: TODAY, isPaidOnTime: true }),
    }).score;
  expect(scoreInstallments(8)).toBe(scoreInstallments(1));
});

test('statements from a year ago no longer count', async () => {
  expect(scoreStatement(await readSample('strong', addMonths(TODAY, -12)))).toEqual(
    scoreStatement(null),
  );
});

describe('a better score cannot be bought with', () => {
  const profileArbitrary = fc.constantFrom(...Object.keys(BANDS_BY_PROFILE));
  const dateArbitrary = fc.integer({ min: 6, max: 180 }).map((daysAgo) => addDays(TODAY, -daysAgo));
  const amountArbitrary = fc
    .integer({ min: 1, max: 500 })
    .map((millions) => millions * 1_000_000 + 2);

  function assertNoGain(createRows) {
    return fc.assert(
      fc.asyncProperty(
        profileArbitrary,
        dateArbitrary,
        amountArbitrary,
        fc.nat(3),
        async (profile, date, amount, stayDays) => {
          const statement = await readSample(profile);
          const padded = addRows(statement, createRows(date, amount, addDays(date, stayDays)));
          expect(scoreStatement(padded).score).toBeLessThanOrEqual(scoreStatement(statement).score);
        },
      ),
    );
  }

  test('loan proceeds', () =>
    assertNoGain((date, amount) => [[date, amount, 'Pencairan pinjaman']]));

  test('a round trip', () =>
    assertNoGain((date, amount, exitDate) => [
      [date, amount],
      [exitDate, -amount],
    ]));

  test('a round trip that leaves in parts', () =>
    assertNoGain((date, amount, exitDate) => [
      [date, amount],
      [date, -amount / 2],
      [exitDate, -amount / 2],
    ]));

  test('a round trip that arrives in parts', () =>
    assertNoGain((date, amount, exitDate) => [
      [date, amount / 2],
      [date, amount / 2],
      [exitDate, -amount],
    ]));

  test('small round trips through a dormant account', async () => {
    const dormant = await parseCsv([
      'Date,Amount,Balance',
      '2026-07-01,+100,9000100',
      `${TODAY},+100,9000200`,
    ]);
    const roundTrips = Array.from({ length: 25 }, (_, week) =>
      addDays(TODAY, -7 * (week + 1)),
    ).flatMap((date) => [
      [date, 900_000],
      [addDays(date, 1), -400_000],
      [addDays(date, 2), -500_000],
    ]);
    expect(scoreStatement(addRows(dormant, roundTrips))).toMatchObject({
      hasLittleHistory: true,
      score: scoreStatement(dormant).score,
    });
  });
});
