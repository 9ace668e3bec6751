import { createHash } from 'node:crypto';
import { addMonths, type CalendarDate } from '@bekal/core/dates/calendar';
import { sumRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { getWindowStart } from '@bekal/server/features/statements/analysis/analyze';
import { sortByDate } from '@bekal/server/features/statements/transactions';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';

/** How sound the business looks in its statement. A new business scores band A, B, C, D or E. */
export type StatementProfile = 'strong' | 'good' | 'fair' | 'weak' | 'poor';

interface ProfileSettings {
  /** The lowest balance, in average sales receipts. There are 14 receipts a month. */
  reserveReceiptCount: number;
  /** The share of a month's sales that is spent. */
  spendingRatio: number;
  /** Fewer and larger purchases make the balance swing more. */
  purchaseDays: number[];
}

interface SampleRow {
  date: CalendarDate;
  description: string;
  amount: Rupiah;
}

const PROFILES: Record<StatementProfile, ProfileSettings> = {
  strong: { reserveReceiptCount: 22, spendingRatio: 0.76, purchaseDays: [5, 11, 19, 27] },
  good: { reserveReceiptCount: 7.5, spendingRatio: 0.86, purchaseDays: [5, 11, 19, 27] },
  fair: { reserveReceiptCount: 2.5, spendingRatio: 0.92, purchaseDays: [11, 27] },
  weak: { reserveReceiptCount: 1.2, spendingRatio: 0.98, purchaseDays: [27] },
  poor: { reserveReceiptCount: -3, spendingRatio: 1.02, purchaseDays: [27] },
};

const SALES_DAYS = Array.from({ length: 14 }, (_, index) => 2 * (index + 1));
const SALES_DESCRIPTIONS = [
  'Pencairan QRIS',
  'Setoran Tunai',
  'Transfer Masuk KOPERASI UMPAMA MAKMUR',
  'Transfer Masuk KEDAI KOPI REKAAN',
];

/** Returns a number from 0 to 1 that depends only on `seed`. */
function deriveFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

/** A month's rows do not depend on the statement's period, so overlapping samples agree on them. */
function createMonthRows(
  firstDay: CalendarDate,
  averageReceipt: number,
  settings: ProfileSettings,
): SampleRow[] {
  const createRow = (day: number, description: string, amount: number): SampleRow => ({
    date: firstDay.replace(/01$/, String(day).padStart(2, '0')),
    description,
    amount: Math.round(amount / 100) * 100,
  });
  const seasonFactor = 0.88 + 0.24 * deriveFraction(firstDay);
  const sales = SALES_DAYS.map((day, index) =>
    createRow(
      day,
      SALES_DESCRIPTIONS[index % SALES_DESCRIPTIONS.length] ?? '',
      averageReceipt * seasonFactor * (0.8 + 0.4 * deriveFraction(`${firstDay}:${day}`)),
    ),
  );
  const spending = sumRupiah(sales.map(({ amount }) => amount)) * settings.spendingRatio;
  return sortByDate([
    ...sales,
    createRow(9, 'Transfer Keluar CV RUKO CONTOH ASRI sewa', -0.05 * spending),
    createRow(17, 'Pembayaran Tagihan listrik', -0.02 * spending),
    createRow(25, 'Transfer Keluar gaji karyawan', -0.13 * spending),
    ...settings.purchaseDays.map((day) =>
      createRow(
        day,
        'Transfer Keluar PT DISTRIBUSI REKAAN stok',
        (-0.8 * spending) / settings.purchaseDays.length,
      ),
    ),
  ]);
}

/** Creates six months of a bank statement as CSV, ending on `lastDate`. */
export function createSampleStatement(
  holder: string,
  lastDate: CalendarDate,
  profile: StatementProfile = 'good',
): UploadedFile {
  const settings = PROFILES[profile];
  const averageReceipt = 4_000_000 + 3_000_000 * deriveFraction(holder);
  const rows: SampleRow[] = [];
  for (
    let firstDay = getWindowStart(lastDate);
    firstDay <= lastDate;
    firstDay = addMonths(firstDay, 1)
  ) {
    rows.push(
      ...createMonthRows(firstDay, averageReceipt, settings).filter(({ date }) => date <= lastDate),
    );
  }

  let netAmount = 0;
  const entries = rows.map((row) => ({ ...row, netAmount: (netAmount += row.amount) }));
  const openingBalance =
    Math.round(settings.reserveReceiptCount * averageReceipt) -
    Math.min(...entries.map((entry) => entry.netAmount));
  const lines = [
    `Nama,"${holder.replaceAll('"', '""')}"`,
    `No. Rekening,0000${deriveFraction(`${holder}:${profile}`).toFixed(6).slice(2)}`,
    'Tanggal,Keterangan,Debit,Kredit,Saldo',
    ...entries.map((entry) =>
      [
        entry.date,
        entry.description,
        Math.max(0, -entry.amount),
        Math.max(0, entry.amount),
        openingBalance + entry.netAmount,
      ].join(','),
    ),
  ];
  return { fileName: 'statement.csv', content: Buffer.from(lines.join('\n')) };
}
