import { addDays, type CalendarDate } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';

/** How sound the business looks in its statement. */
export type StatementProfile = 'strong' | 'good' | 'fair' | 'weak' | 'poor';

const WEEK_COUNT = 26;
const WEEKLY_SALES = 14_000_000;
const OPENING_BALANCES: Record<StatementProfile, Rupiah> = {
  strong: 90_000_000,
  good: 30_000_000,
  fair: 12_000_000,
  weak: 3_000_000,
  poor: 0,
};

/** Creates six months of a bank statement as CSV, ending on `lastDate`. */
export function createSampleStatement(
  holder: string,
  lastDate: CalendarDate,
  profile: StatementProfile = 'good',
): UploadedFile {
  const lines = [`Nama,"${holder.replaceAll('"', '""')}"`, 'Tanggal,Keterangan,Debit,Kredit,Saldo'];
  let balance = OPENING_BALANCES[profile];
  for (let weeksAgo = WEEK_COUNT; weeksAgo > 0; weeksAgo -= 1) {
    const sales = WEEKLY_SALES + (weeksAgo % 5) * 750_000;
    const purchases = sales - 400_000;
    lines.push(
      `${addDays(lastDate, -7 * weeksAgo)},SETORAN PENJUALAN,,${sales},${balance + sales}`,
    );
    balance += sales - purchases;
    lines.push(`${addDays(lastDate, 4 - 7 * weeksAgo)},TRANSFER PEMASOK,${purchases},,${balance}`);
  }
  return { fileName: 'statement.csv', content: Buffer.from(lines.join('\n')) };
}
