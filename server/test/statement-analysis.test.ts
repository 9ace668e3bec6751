import { describe, expect, test } from 'vitest';
import { analyzeStatements } from '../src/features/statements/analysis/analyze';
import { isSameHolder } from '../src/features/statements/analysis/holder';
import { parseCsv } from './support/statements';

const HEADER = 'Date,Description,Amount,Balance';

async function analyzeFiles(...files) {
  const statements = await Promise.all(
    files.map(async (lines, index) => ({ id: String(index), ...(await parseCsv(lines)) })),
  );
  return analyzeStatements(statements);
}

describe('merging', () => {
  test('overlapping periods count once, whatever their wording', async () => {
    const { cashFlow } = await analyzeFiles(
      [HEADER, '2026-02-20,Sale,+100', '2026-03-04,Sale,+200'],
      [HEADER, '2026-03-04,PENJUALAN,+200', '2026-04-02,PENJUALAN,+400'],
    );
    expect(cashFlow.months.map(({ cashIn }) => cashIn)).toEqual([100, 200, 400]);
  });

  test('equal rows of two accounts both count', async () => {
    const rows = [HEADER, '2026-03-04,Sale,+200'];
    const { cashFlow } = await analyzeFiles(
      ['Account: 0011111', ...rows],
      ['Account: 0022222', ...rows],
    );
    expect(cashFlow.rowCount).toBe(2);
  });

  test('an account number that lost its leading zeros is the same account', async () => {
    const rows = [HEADER, '2026-03-04,Sale,+200'];
    const { cashFlow } = await analyzeFiles(
      ['Account: 0011111', ...rows],
      ['Account: 11111', ...rows],
    );
    expect(cashFlow.rowCount).toBe(1);
  });

  test('unnumbered files that disagree on shared days are two accounts', async () => {
    const { cashFlow } = await analyzeFiles(
      [HEADER, '2026-03-04,Sale,+100', '2026-03-05,Sale,+200', '2026-03-31,Fee,-30'],
      [HEADER, '2026-03-04,Sale,+700', '2026-03-06,Sale,+800', '2026-03-31,Fee,-30'],
    );
    expect(cashFlow.months).toEqual([{ month: '2026-03', cashIn: 1800, cashOut: 60 }]);
  });

  test('a sound file replaces the days of one whose balance breaks', async () => {
    const { cashFlow } = await analyzeFiles(
      [HEADER, '2026-03-04,Sale,+100,100', '2026-03-05,Sale,+200,300'],
      [HEADER, '2026-03-04,Sale,+100,100', '2026-03-05,Sale,+9200,300'],
    );
    expect(cashFlow.months[0].cashIn).toBe(300);
  });

  test('a pending row counts once after a later file has booked it', async () => {
    const { cashFlow } = await analyzeFiles(
      [HEADER, '2026-03-04,Sale,+100', 'PEND,Sale,+200'],
      [HEADER, '2026-03-04,Sale,+100', '2026-03-05,Sale,+200'],
    );
    expect(cashFlow.months[0].cashIn).toBe(300);
  });

  test('a month between two files is unknown, not empty', async () => {
    const { cashFlow } = await analyzeFiles(
      [HEADER, '2026-01-01,Sale,+100'],
      [HEADER, '2026-03-31,Sale,+100'],
    );
    expect(cashFlow.months.map(({ month }) => month)).toEqual(['2026-01', '2026-03']);
  });
});

describe('monthly revenue', () => {
  test.each([
    ['leaves out a round trip', ['2026-03-05,Setoran,+9000000', '2026-03-07,Tarik,-9000000'], 0],
    ['leaves out loan proceeds', ['2026-03-05,PENCAIRAN KUR,+9000000'], 0],
    ['includes QRIS settlements', ['2026-03-05,Pencairan QRIS,+9000000'], 9_000_000],
    [
      'includes a sale that is spent a week later',
      ['2026-03-05,Sale,+9000000', '2026-03-12,Stock,-9000000'],
      9_000_000,
    ],
  ])('%s', async (_name, rows, expectedRevenue) => {
    expect((await analyzeFiles([HEADER, ...rows])).cashFlow.averageMonthlyIn).toBe(expectedRevenue);
  });
});

test.each([
  ['KENARI JAYA CV', 'CV. Kenari Jaya', true],
  ['SARI WULAND', 'Sari Wulandari', true],
  ['M RIZKI', 'Muhammad Rizki', true],
  ['BPK WAYAN', 'Wayan', true],
  ['TOKO MELATI', 'Toko Kenari', false],
  ['SARI DEWI', 'Sari Wulandari', false],
  ['SARI', 'Sari Wulandari', false],
])('holder %s against %s matches: %s', (printedName, knownName, expected) => {
  expect(isSameHolder(printedName, knownName)).toBe(expected);
});
