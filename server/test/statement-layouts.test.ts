import { describe, expect, test } from 'vitest';
import { createSupportReport } from '../src/features/statements/support-report';
import { createPdf, createXlsx, parseCsv, parseFile, readFixture } from './support/statements';

const EXPECTED_REPORTS = JSON.parse(readFixture('expected.json').content);

test.each(Object.entries(EXPECTED_REPORTS))(
  '%s gives its expected report',
  async (fileName, expected) => {
    const password = expected.password ?? undefined;
    expect(createSupportReport(await parseFile(readFixture(fileName), password), password)).toEqual(
      expected,
    );
  },
);

/** Every invented layout below prints these three transactions, from an opening balance of 1,000,000. */
function expectSampleTransactions(result) {
  expect(result.problem).toBeUndefined();
  expect(result.summary.balanceBreak).toBeNull();
  expect(result.transactions.map(({ date, amount }) => [date, amount / 100])).toEqual([
    ['2026-12-30', 2_500_000],
    ['2026-12-31', -50_000],
    ['2027-01-02', -1_200_000.5],
  ]);
}

const CSV_LAYOUTS = {
  'BNI-like, with two-digit years and dotted times': [
    'Post Date,Value Date,Branch,Journal No.,Description,Debit,Credit',
    '30/12/26 09.15.02,30/12/26 09.15.02,0259,912001,SETOR TUNAI,.00,"2,500,000.00"',
    '31/12/26 23.59.00,31/12/26 23.59.00,0259,912002,BIAYA ADM,"50,000.00",.00',
    '02/01/27 10.00.41,02/01/27 10.00.41,0259,912003,TRANSFER,"1,200,000.50",.00',
  ],
  'BNI-like, newest first with a type column': [
    'Tanggal Transaksi;Uraian Transaksi;Tipe;Nominal;Saldo Akhir',
    '02-Jan-2027;TRANSFER;Db.;IDR 1.200.000,50;IDR 2.249.999,50',
    '31-Des-2026;BIAYA ADM;Db.;IDR 50.000,00;IDR 3.450.000,00',
    '30-Des-2026;SETOR TUNAI;Cr.;IDR 2.500.000,00;IDR 3.500.000,00',
  ],
  'BSI-like, with a D/K column': [
    'No|Waktu Transaksi|No. Referensi|Deskripsi|Jumlah|D/K|Saldo',
    '1|30-12-2026 09.15|FT26364|Setoran|2,500,000.00|K|3,500,000.00',
    '2|31-12-2026 23.59|FT26365|Biaya|50,000.00|D|3,450,000.00',
    '3|02-01-2027 10.00|FT27002|Transfer|1,200,000.50|D|2,249,999.50',
  ],
  'Jago-like, with month headings and signed amounts': [
    'Date & Time\tSource/Destination\tTransaction Details\tNotes\tAmount\tBalance',
    'December 2026',
    '30 Dec 2026 09:15\tKEDAI REKAAN\tIncoming Transfer\t\t+2.500.000\t3.500.000',
    '31 Dec 2026 23:59\tBank\tFee\t\t-50.000\t3.450.000',
    'January 2027',
    '02 Jan 2027 10:00\tCV CONTOH\tOutgoing Transfer\tstok\t-1.200.000,50\t2.249.999,50',
  ],
  'SeaBank-like, without years across New Year': [
    'REKENING KORAN',
    '15 DES 2026 sampai 14 JAN 2027',
    'TANGGAL;TRANSAKSI;KELUAR (IDR);MASUK (IDR);SALDO AKHIR (IDR)',
    '30 DES;Transfer;-;2.500.000;3.500.000',
    '31 DES;Biaya;50.000;-;3.450.000',
    '02 JAN;Transfer;1.200.000,50;-;2.249.999,50',
  ],
  'CIMB-like, month first with negative debits and a total row': [
    'No,Post Date,Eff Date,Description,Debit,Credit,Balance',
    ',,,Beginning Balance,,,1000000.00',
    '1,12/30/26 9:15 AM,12/30/26,DEPOSIT,,2500000.00,3500000.00',
    '2,12/31/26 11:59 PM,12/31/26,FEE,-50000.00,,3450000.00',
    '3,01/02/27 10:00 AM,01/02/27,TRANSFER,-1200000.50,,2249999.50',
    ',,,Total,-1250000.50,2500000.00,',
  ],
  'Permata-like, with bilingual headings and rupiah signs': [
    'Tgl Trx./Trx. Date;Uraian Trx./Trx. Description;Kredit/Credit;Debet/Debit;Saldo/Balance',
    'Rabu, 30 Desember 2026;Setoran;Rp 2.500.000,-;;Rp 3.500.000,-',
    'Kamis, 31 Desember 2026;Biaya;;Rp 50.000,-;Rp 3.450.000,-',
    'Sabtu, 2 Januari 2027;Transfer;;Rp1.200.000,50;Rp2.249.999,50',
  ],
  'BCA-like personal, with an unnamed marker column': [
    'Periode,=,01/12/2026 - 06/01/2027',
    'Tanggal,Keterangan,Cabang,Jumlah,,Saldo',
    "'30/12,SETORAN,'0998,2500000.00,CR,3500000.00",
    "'31/12,BIAYA ADM,'0000,50000.00,DB,3450000.00",
    "'02/01,TRSF E-BANKING,'0000,1200000.50,DB,2249999.50",
    'Saldo Awal,=,1000000.00',
    'Saldo Akhir,=,2249999.50',
  ],
  'English, with accounting parentheses': [
    'Transaction Date,Particulars,Amount',
    '"December 30, 2026",Deposit,"2,500,000.00"',
    '"December 31, 2026",Fee,"(50,000.00)"',
    '"January 2, 2027",Transfer,"(1,200,000.50)"',
  ],
  'saved again by a spreadsheet, with padding and serial dates': [
    '\ufeffsep=;\r',
    ';Mutasi toko;;;;\r',
    ';;;;;\r',
    ';TANGGAL;KETERANGAN;MUTASI;SALDO;\r',
    ';46386;Setoran;2,500000E+06;3500000;\r',
    ';46387;Biaya;-50000;3450000;\r',
    ';;;;;\r',
    ';46389;Transfer;-1200000,5;2249999,4999999995;\r',
  ],
  'unsigned amounts, whose direction the balance gives': [
    'Tanggal,Keterangan,Jumlah,Saldo',
    '29/12/2026,SALDO AWAL,1000000,1000000',
    '30/12/2026,Setoran,2500000,3500000',
    '31/12/2026,Biaya,50000,3450000',
    '02/01/2027,Transfer,1200000.50,2249999.50',
  ],
  'days as headings above their rows': [
    'Tanggal,Keterangan,Mutasi,Nominal',
    '30 Des 2026,,,',
    '09:15,Setoran,Kredit,2500000',
    '31 Des 2026,,,',
    '23:59,Biaya,Debit,50000',
    '2 Jan 2027,,,',
    '10:00,Transfer,Debit,1200000.50',
  ],
  'two exports pasted together, with the columns in another order': [
    'Date,Description,Debit,Credit',
    '2026-12-30,Deposit,,2500000',
    '2026-12-31,Fee,50000,',
    'Date,Description,Credit,Debit',
    '2027-01-02,Transfer,,1200000.50',
  ],
  'UTC instants, which are dated in Jakarta': [
    'timestamp,amount',
    '2026-12-29T17:00:00Z,2500000',
    '2026-12-31T16:59:59Z,-50000',
    '2027-01-02T10:00:00+07:00,-1200000.50',
  ],
  'a status column with a failed transfer': [
    'Tanggal,Nominal,Status',
    '2026-12-30,2500000,Berhasil',
    '2026-12-31,-50000,Berhasil',
    '2027-01-02,-1200000.50,Gagal',
    '2027-01-02,-1200000.50,Pending',
  ],
};

describe('CSV', () => {
  test.each(Object.entries(CSV_LAYOUTS))('%s', async (_name, lines) => {
    expectSampleTransactions(await parseCsv(lines));
  });

  test('saved as UTF-16 text', async () => {
    const text =
      '\ufeffDate\tAmount\r\n2026-12-30\t2500000\r\n2026-12-31\t-50000\r\n2027-01-02\t-1200000.5\r\n';
    expectSampleTransactions(await parseFile({ content: Buffer.from(text, 'utf16le') }));
  });

  test('a date printed once a day applies to the rows below it', async () => {
    const { transactions } = await parseCsv([
      'Date,Description,Amount',
      '2026-12-30,Sale,900',
      ',To 0812345,-100',
      '2026-12-31,Sale,700',
    ]);
    expect(transactions.map(({ date }) => date)).toEqual([
      '2026-12-30',
      '2026-12-30',
      '2026-12-31',
    ]);
  });

  test('wrapped text joins the description above it', async () => {
    const { transactions } = await parseCsv([
      'Date,Description,Amount',
      '2026-12-30,Transfer to,-900',
      ',CV Contoh,',
    ]);
    expect(transactions).toMatchObject([{ description: 'Transfer to CV Contoh' }]);
  });

  test.each([
    'Periode: 1 - 31 Mar 2026',
    'Periode: Feb - Apr 2026',
    'Mutasi Maret 2026',
    'From,2026-03-01,To,2026-03-31',
  ])('the year comes from "%s"', async (title) => {
    const { summary } = await parseCsv([title, 'Date,Amount', '04/03,-900', '13/03,900']);
    expect(summary).toMatchObject({ firstDate: '2026-03-04', lastDate: '2026-03-13' });
  });

  test('the stated period decides between day first and month first', async () => {
    const { summary } = await parseCsv([
      'Period: March 2026',
      'Date,Amount',
      '03/04/2026,-900',
      '03/05/2026,900',
    ]);
    expect(summary).toMatchObject({ firstDate: '2026-03-04', lastDate: '2026-03-05' });
  });
});

describe('XLSX', () => {
  test('date and number cells, with a cover sheet and a sheet for each month', async () => {
    const headings = ['Tanggal', 'Keterangan', 'Debit', 'Kredit', 'Saldo'];
    const workbook = createXlsx([
      [['Nama', 'TOKO CONTOH']],
      [
        headings,
        [new Date('2026-12-30'), 'Setoran', 0, 2_500_000, 3_500_000],
        [new Date('2026-12-31T23:59:00Z'), 'Biaya', 50_000, 0, 3_450_000],
      ],
      [headings, [new Date('2027-01-02'), 'Transfer', 1_200_000.5, 0, 2_249_999.5]],
    ]);
    expectSampleTransactions(await parseFile(workbook));
  });
});

describe('PDF', () => {
  test('wrapped headings, and a second page without any', async () => {
    const pdf = await createPdf([
      [
        [100, { 30: 'Tanggal', 310: 'Mutasi', 400: 'Mutasi' }],
        [105, { 110: 'Uraian', 490: 'Saldo' }],
        [110, { 30: 'Transaksi', 310: 'Debet', 400: 'Kredit' }],
        [
          122,
          {
            30: '30/12/26 09:15:02',
            110: 'Setoran',
            370: '0.00',
            430: '2,500,000.00',
            520: '3,500,000.00',
          },
        ],
        [132, { 110: '20261230' }],
        [
          142,
          {
            30: '31/12/26 23:59:00',
            110: 'Biaya',
            350: '50,000.00',
            460: '0.00',
            520: '3,450,000.00',
          },
        ],
        [800, { 30: '05/01/2027 10:22', 520: 'Page 1 of 2' }],
      ],
      [
        [
          40,
          {
            30: '02/01/27 10:00:41',
            110: 'Transfer',
            340: '1,200,000.50',
            460: '0.00',
            520: '2,249,999.50',
          },
        ],
        [
          90,
          {
            60: 'Saldo Awal',
            200: 'Total Transaksi Debet',
            340: 'Total Transaksi Kredit',
            490: 'Saldo Akhir',
          },
        ],
        [
          100,
          {
            60: 'Opening Balance',
            200: 'Total Debit Transaction',
            340: 'Total Credit Transaction',
            490: 'Closing Balance',
          },
        ],
        [
          112,
          { 60: '1,000,000.00', 200: '1,250,000.50', 340: '2,500,000.00', 490: '2,249,999.50' },
        ],
        [800, { 560: '2' }],
      ],
    ]);
    expectSampleTransactions(await parseFile(pdf));
  });

  test('newest first, with a D/K column and dates wrapped before the year', async () => {
    const pdf = await createPdf([
      [
        [100, { 30: 'Date', 110: 'Description', 340: 'Amount', 420: 'D/K', 490: 'Balance' }],
        [
          120,
          { 30: '02 Jan', 110: 'Transfer', 330: '1.200.000,50', 424: 'D', 490: '2.249.999,50' },
        ],
        [130, { 30: '2027' }],
        [142, { 30: '31 Dec', 110: 'Fee', 340: '50.000,00', 424: 'D', 490: '3.450.000,00' }],
        [152, { 30: '2026' }],
        [164, { 30: '30 Dec', 110: 'Deposit', 330: '2.500.000,00', 424: 'K', 490: '3.500.000,00' }],
        [174, { 30: '2026' }],
      ],
    ]);
    expectSampleTransactions(await parseFile(pdf));
  });
});
