import { addDays } from '@bekal/core/dates/calendar';
import { formatDate } from '@bekal/core/dates/format';
import { formatNumber } from '@bekal/core/money/format';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatSen } from '../src/features/statements/transactions';
import { parseCsv, parseFile, readFixture } from './support/statements';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const FIRST_DATE = '2026-12-13';
const NUMBER_STYLES = [
  (sen) => formatSen(sen),
  (sen) => formatNumber(formatSen(sen), 'en'),
  (sen) => formatNumber(formatSen(sen), 'id'),
  (sen) => `Rp ${formatNumber(formatSen(sen), 'id')}`,
];
const DATE_STYLES = [
  (date) => `${date} 13:14:35`,
  (date) => formatDate(date, 'en'),
  (date) => formatDate(date, 'id'),
  (date) => date.split('-').reverse().join('/'),
  (date) => date.slice(5).split('-').reverse().join('/'),
];
const AMOUNT_STYLES = [
  { headings: ['Amount'], renderCells: (isCredit, text) => [(isCredit ? '+' : '-') + text] },
  { headings: ['Mutasi'], renderCells: (isCredit, text) => [`${text} ${isCredit ? 'CR' : 'DB'}`] },
  { headings: ['D/K', 'Nominal'], renderCells: (isCredit, text) => [isCredit ? 'K' : 'D', text] },
  {
    headings: ['Debet', 'Kredit'],
    renderCells: (isCredit, text) => (isCredit ? ['', text] : [text, '']),
  },
  {
    headings: ['Credit', 'Debit'],
    renderCells: (isCredit, text) => (isCredit ? [text, '0'] : ['0', text]),
  },
];

const layoutArbitrary = fc.record({
  renderNumber: fc.constantFrom(...NUMBER_STYLES),
  renderDate: fc.constantFrom(...DATE_STYLES),
  amountStyle: fc.constantFrom(...AMOUNT_STYLES),
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  isNewestFirst: fc.boolean(),
});

const transactionsArbitrary = fc
  .array(
    fc.record({
      gapDays: fc.nat(6),
      amount: fc.integer({ min: -2e11, max: 2e11 }).filter((amount) => amount !== 0),
      description: fc.oneof(
        fc.string(),
        fc.constantFrom('Total', 'Nama: Sari', 'beras, "gula";\n13/03'),
      ),
    }),
    { minLength: 4, maxLength: 30 },
  )
  .map((items) => {
    let date = FIRST_DATE;
    let balance = 500_000_000;
    return items.map(({ gapDays, ...item }, index) => {
      date = addDays(date, index === 0 ? 0 : gapDays);
      balance += item.amount;
      return { ...item, date, balance };
    });
  });

function renderStatement(
  transactions,
  { renderNumber, renderDate, amountStyle, delimiter, isNewestFirst },
) {
  const rows = transactions.map(({ date, description, amount, balance }) => [
    renderDate(date),
    description,
    ...amountStyle.renderCells(amount > 0, renderNumber(Math.abs(amount))),
    renderNumber(balance),
  ]);
  const records = [
    [`Periode : ${FIRST_DATE} - ${transactions.at(-1).date}`],
    ['Tanggal', 'Keterangan', ...amountStyle.headings, 'Saldo'],
    ...(isNewestFirst ? rows.toReversed() : rows),
  ];
  return [stringify(records, { delimiter })];
}

const selectFigures = ({ date, amount, balance }) => ({ date, amount, balance });

test('any transactions in any layout are read back exactly', () =>
  fc.assert(
    fc.asyncProperty(transactionsArbitrary, layoutArbitrary, async (transactions, layout) => {
      const result = await parseCsv(renderStatement(transactions, layout));
      expect(result).toMatchObject({
        summary: { balanceBreak: null },
        transactions: transactions.map(selectFigures),
      });
    }),
  ));

test('an edited amount is always reported, with its original', () =>
  fc.assert(
    fc.asyncProperty(
      transactionsArbitrary,
      layoutArbitrary,
      fc.nat(),
      async (transactions, layout, offset) => {
        const index = 1 + (offset % (transactions.length - 1));
        const original = transactions[index];
        const edited = transactions.with(index, { ...original, amount: original.amount * 3 });
        const { summary } = await parseCsv(renderStatement(edited, layout));
        expect(summary.balanceBreak).toMatchObject({
          date: original.date,
          impliedAmount: formatSen(original.amount),
        });
      },
    ),
  ));

test('a corrupted character never changes the totals silently', async () => {
  const { content } = readFixture('bca-business.csv');
  const { totalIn, totalOut } = (await parseFile({ content })).summary;
  await fc.assert(
    fc.asyncProperty(
      fc.nat(content.length - 1),
      fc.constantFrom(...'"\n,.;-09x '),
      async (index, character) => {
        const corrupted = Buffer.from(content).fill(character, index, index + 1);
        const { problem, summary } = await parseFile({ content: corrupted });
        const isReported = Boolean(problem ?? summary.balanceBreak);
        expect(isReported || (summary.totalIn === totalIn && summary.totalOut === totalOut)).toBe(
          true,
        );
      },
    ),
  );
});
