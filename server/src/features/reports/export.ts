import {
  convertToJakartaTime,
  getMonthInterval,
  type CalendarMonth,
  type Instant,
} from '@bekal/core/dates/calendar';
import type { Language } from '@bekal/core/i18n/language';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { REPORT_CATEGORY_LABELS, type ReportCategory } from '@bekal/core/reports/categories';
import { sql } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { createCsvDownload, type CsvRow } from '../../platform/files/csv';
import type { FileDownload } from '../../platform/http/file-transfer';
import { classifyEntry, selectOwnAccounts } from './classification';

interface EntryKey {
  postedAt: Instant;
  id: number;
}

interface ExportedEntry extends EntryKey {
  reportCategory: ReportCategory | null;
  counterparty: string | null;
  note: string | null;
  amount: Rupiah;
}

const BATCH_SIZE = 1000;
const HEADINGS: Record<Language, string[]> = {
  en: ['Date', 'Time (WIB)', 'Category', 'Name', 'Note', 'Amount (Rp)'],
  id: ['Tanggal', 'Waktu (WIB)', 'Kategori', 'Nama', 'Catatan', 'Jumlah (Rp)'],
};

/** Limits each account's entries before merging them, so a batch costs the same wherever it starts. */
async function fetchBatch(
  { db }: DatabaseContext,
  userId: string,
  month: CalendarMonth,
  after: EntryKey,
): Promise<ExportedEntry[]> {
  const { rows } = await sql<ExportedEntry>`
    SELECT entry.id, entry.posted_at, entry.amount, counterparty, note,
      ${classifyEntry(month)} AS report_category
    FROM (${selectOwnAccounts(userId, month)}) account
    CROSS JOIN LATERAL (
      SELECT * FROM ledger_entries
      WHERE account_id = account.id AND (posted_at, id) > (${after.postedAt}, ${after.id})
        AND posted_at < ${getMonthInterval(month).end}
      ORDER BY posted_at, id LIMIT ${BATCH_SIZE}
    ) entry
    JOIN journals ON journals.id = entry.journal_id
    ORDER BY entry.posted_at, entry.id LIMIT ${BATCH_SIZE}`.execute(db);
  return rows;
}

/** Holds one batch in memory and no connection between batches, however slowly the client reads. */
async function* generateRows(
  context: DatabaseContext,
  userId: string,
  month: CalendarMonth,
  language: Language,
): AsyncGenerator<CsvRow> {
  let after: EntryKey | undefined = { postedAt: getMonthInterval(month).start, id: 0 };
  while (after) {
    const entries = await fetchBatch(context, userId, month, after);
    for (const { postedAt, reportCategory, counterparty, note, amount } of entries) {
      if (!reportCategory) continue;
      const time = convertToJakartaTime(postedAt);
      yield [
        time.format('YYYY-MM-DD'),
        time.format('HH:mm'),
        REPORT_CATEGORY_LABELS[reportCategory][language],
        counterparty,
        note,
        amount,
      ];
    }
    after = entries[BATCH_SIZE - 1];
  }
}

export function exportReport(
  context: DatabaseContext,
  userId: string,
  month: CalendarMonth,
  language: Language,
): FileDownload {
  return createCsvDownload(
    `bekal-${month}.csv`,
    HEADINGS[language],
    generateRows(context, userId, month, language),
  );
}
