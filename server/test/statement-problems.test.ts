import { MAX_STATEMENT_PAGES, MAX_STATEMENT_ROWS } from '@bekal/core/statements/limits';
import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { describe, expect, test } from 'vitest';
import { createPdf, parseCsv, parseFile, readFixture } from './support/statements';

const HEADER = 'Date,Description,Amount';

describe('a file that cannot be read for certain names the cause', () => {
  test.each([
    ['no table', ['Name,Phone', 'Sari,0812'], 'table_missing', undefined],
    ['no rows', [HEADER], 'empty', undefined],
    [
      'two amount columns',
      ['Date,Amount,Nominal', '2026-03-04,-1,-2'],
      'heading_repeated',
      { value: 'Amount' },
    ],
    [
      'a day that does not exist',
      [HEADER, '13/02/2026,A,-900', '30/02/2026,B,900'],
      'date_unreadable',
      { line: 3, value: '30/02/2026' },
    ],
    [
      'a date hidden by a narrow column',
      [HEADER, '########,A,-900'],
      'date_unreadable',
      { line: 2, value: '########' },
    ],
    [
      'an amount without a date',
      [HEADER, '2026-03-04,A,-900', ',,900'],
      'date_missing',
      { line: 3 },
    ],
    [
      'either date order',
      [HEADER, '03/04/2026,A,-900', '03/05/2026,B,900'],
      'date_ambiguous',
      { line: 2, value: '03/04/2026' },
    ],
    [
      'no year and no period',
      [HEADER, '13/03,A,-900'],
      'year_missing',
      { line: 2, value: '13/03' },
    ],
    [
      'a mistyped amount',
      [HEADER, '2026-03-04,A,-9O0'],
      'amount_unreadable',
      { line: 2, value: '-9O0' },
    ],
    [
      'an amount rounded by a spreadsheet',
      [HEADER, '2026-03-04,A,-1.23E+11'],
      'amount_unreadable',
      { line: 2, value: '-1.23E+11' },
    ],
    [
      'a date without an amount',
      [HEADER, '2026-03-04,A,-900', '2026-03-05,B'],
      'amount_missing',
      { line: 3 },
    ],
    [
      'three decimals among two',
      [HEADER, '2026-03-04,A,-900.25', '2026-03-05,B,1.234'],
      'amount_ambiguous',
      { line: 3, value: '1.234' },
    ],
    [
      'an emptied cell beside a zero',
      ['Date,Debit,Credit', '2026-03-04,0.00,', '2026-03-05,900.00,0.00'],
      'amount_missing',
      { line: 2 },
    ],
    ['no direction', [HEADER, '2026-03-04,A,900'], 'direction_unknown', { line: 2 }],
    [
      'an unknown marker',
      ['Date,Type,Amount', '2026-03-04,Debit,900', '2026-03-05,Fee,100'],
      'direction_unknown',
      { line: 3 },
    ],
    ['unquoted thousands', [HEADER, '2026-03-04,A,-1,500,000'], 'row_malformed', { line: 2 }],
    [
      'an unclosed quotation mark',
      [HEADER, '2026-03-04,"A,-900', '2026-03-05,B,900'],
      'row_malformed',
      { line: 2 },
    ],
    [
      'a row with another separator',
      [HEADER, '2026-03-04,A,-900', '2026-03-05;B;90000'],
      'row_malformed',
      { line: 3 },
    ],
    [
      'another currency',
      ['Currency: USD', HEADER, '2026-03-04,A,-900'],
      'currency_unsupported',
      { value: 'USD' },
    ],
    [
      'another currency in a heading',
      ['Date,Amount (USD)', '2026-03-04,-900'],
      'table_missing',
      undefined,
    ],
    [
      'days and months that a spreadsheet has swapped in some rows',
      [
        'Date,Amount,Balance',
        '2026-02-11,+100,200',
        '2026-12-11,+100,300',
        '13/11/2026,-50,250',
        '2026-01-12,+70,320',
      ],
      'out_of_order',
      { line: 4 },
    ],
  ])('%s', async (_name, lines, code, figures) => {
    expect(await parseCsv(lines)).toEqual({ problem: { code: `statement_${code}`, figures } });
  });

  test.each([
    ['a photo', () => readSamplePhoto('id-card.png'), 'scanned'],
    ['a PDF without text', () => createPdf([[]]), 'scanned'],
    ['a locked PDF', () => readFixture('mandiri-locked.pdf'), 'password_required'],
    [
      'a truncated PDF',
      () => ({ content: readFixture('bca-estatement.pdf').content.subarray(0, 3000) }),
      'damaged',
    ],
    ['too many pages', () => createPdf(Array(MAX_STATEMENT_PAGES + 1).fill([])), 'too_many_pages'],
  ])('%s', async (_name, createFile, code) => {
    expect((await parseFile(await createFile())).problem.code).toBe(`statement_${code}`);
  });

  test('too many rows', async () => {
    const { problem } = await parseCsv(
      ['Date,Amount'].concat(Array(MAX_STATEMENT_ROWS + 1).fill('2026-03-04,-1')),
    );
    expect(problem.code).toBe('statement_too_many_rows');
  });
});

describe('the running balance', () => {
  const findBreak = async (lines) =>
    (await parseCsv(['Date,Amount,Balance', ...lines])).summary.balanceBreak;

  test('breaks after a row that was deleted', async () => {
    expect(await findBreak(['2026-03-04,+900,1000', '2026-03-06,-100,400'])).toEqual({
      date: '2026-03-06',
      line: 3,
      printedAmount: '-100.00',
      impliedAmount: '-600.00',
    });
  });

  test('breaks at the edited row of a file that runs newest first', async () => {
    const lines = ['2026-03-06,-100,1400', '2026-03-05,+9500,1500', '2026-03-04,+900,1000'];
    expect(await findBreak(lines)).toMatchObject({ line: 3, impliedAmount: '500.00' });
  });

  test('breaks at the first row if the stated opening balance does not lead to it', async () => {
    expect(await findBreak(['2026-03-04,+900,1000', 'Saldo Awal : 700'])).toMatchObject({
      line: 2,
      impliedAmount: '300.00',
    });
  });

  test('breaks at the last row if the stated closing balance is not reached', async () => {
    expect(
      await findBreak(['2026-03-04,+900,1000', '2026-03-05,-100,900', 'Saldo Akhir : 50']),
    ).toMatchObject({ line: 3 });
  });

  test('may be overdrawn', async () => {
    expect(await findBreak(['2026-03-04,100 CR,100', '2026-03-05,300 DB,200 DB'])).toBeNull();
  });

  test('may leave out a pending row', async () => {
    expect(
      await findBreak(['2026-03-04,+900,1000', 'PEND,-100,', 'Saldo Akhir : 1000']),
    ).toBeNull();
  });
});
