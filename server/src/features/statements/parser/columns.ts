import { UnreadableStatementError } from './grid';
import { ACCOUNT_LABELS, createLabelMatcher, CURRENCY_LABELS } from './labels';

const TRANSACTION = '(transaksi|transactions?|trans?|trx|txn)';
const AMOUNT = '(jumlah|nominal|nilai|mutasi|amount|amt)';
const DEBIT = '(debit|debet|db|dr)';
const CREDIT = '(kredit|credit|cr|kr)';

/** The first match wins. A new bank's wording is added here. */
const HEADINGS = {
  date: [
    `(tanggal|tgl)((dan)?(waktu|jam))?(${TRANSACTION}|posting|pembukuan|mutasi)?`,
    `waktu${TRANSACTION}`,
    `(${TRANSACTION}|post(ing|ed)?|book(ing)?|entry)?date((and)?time)?`,
  ],
  valueDate: ['(tanggal|tgl)(efektif|valuta)', '(value|val|effective|eff)date'],
  time: ['waktu', 'time(stamp)?'],
  /** Holds amounts in some layouts, and DB or CR in others. */
  movement: [
    'mutasi',
    'mutation',
    `${DEBIT}${CREDIT}`,
    `${CREDIT}${DEBIT}`,
    'masukkeluar',
    'inout',
  ],
  debit: [
    `(${AMOUNT}|${TRANSACTION})?${DEBIT}s?${AMOUNT}?`,
    `(dana|uang|kas|${AMOUNT}|${TRANSACTION})?keluar`,
    'pengeluaran|penarikan|withdrawals?|(money|cash|paid)?out(flow)?',
    `outgoing${TRANSACTION}?`,
  ],
  credit: [
    `(${AMOUNT}|${TRANSACTION})?${CREDIT}s?${AMOUNT}?`,
    `(dana|uang|kas|${AMOUNT}|${TRANSACTION})?masuk`,
    'pemasukan|penerimaan|setoran|deposits?|(money|cash|paid)?in(flow)?',
    `incoming${TRANSACTION}?`,
  ],
  amount: [`${TRANSACTION}?${AMOUNT}${TRANSACTION}?`],
  direction: [
    'dk|kd|dc|cd|(gl)?sign|arah|direction',
    `(tipe|jenis)(${TRANSACTION}|mutasi)?`,
    `${TRANSACTION}?type`,
  ],
  balance: [
    '(sisa)?saldo(akhir|berjalan|riil|efektif)?(mutasi)?',
    '(running|close|closing|end|ending|ledger|available)?bal(ance)?(after)?',
  ],
  description: [
    `(keterangan|ket|uraian|deskripsi|desk|rincian|detail|berita|catatan)${TRANSACTION}?`,
    `${TRANSACTION}?(description|desc|details?|remarks?|narrative|narration|particulars|notes?|memo)`,
    `${TRANSACTION}|sumbertujuan|sourcedestination`,
  ],
  status: [`status${TRANSACTION}?`],
  account: ACCOUNT_LABELS,
  currency: CURRENCY_LABELS,
};

export type ColumnRole = keyof typeof HEADINGS;
/** The role of each column, by index. */
export type Columns = (ColumnRole | undefined)[];

export const FLOW_ROLES = ['amount', 'debit', 'credit'] as const;

export const matchHeading = createLabelMatcher(HEADINGS);

/** Gives `role` to the first column of `fallbackRole`, unless a column already has it. */
function promoteColumn(columns: Columns, fallbackRole: ColumnRole, role: ColumnRole): void {
  const index = columns.indexOf(fallbackRole);
  if (index >= 0 && !columns.includes(role)) columns[index] = role;
}

/** Returns null unless `cells` head a table of transactions: a date, and an amount or debit and credit. */
export function findColumns(cells: string[]): Columns | null {
  const columns = cells.map(matchHeading);
  const hasTwoFlowColumns = columns.includes('debit') && columns.includes('credit');
  promoteColumn(columns, 'valueDate', 'date');
  promoteColumn(columns, 'time', 'date');
  if (!hasTwoFlowColumns) promoteColumn(columns, 'movement', 'amount');
  if (!columns.includes('date') || !(hasTwoFlowColumns || columns.includes('amount'))) return null;

  const roles = columns.map((role, index) => {
    if (role === 'amount' && hasTwoFlowColumns) return undefined;
    const isUnnamedMarker = cells[index] === '' && columns[index - 1] === 'amount';
    return role === 'movement' || isUnnamedMarker ? 'direction' : role;
  });
  const repeatedRole = FLOW_ROLES.find((role) => roles.indexOf(role) !== roles.lastIndexOf(role));
  if (repeatedRole) {
    throw new UnreadableStatementError('statement_heading_repeated', {
      value: cells[roles.indexOf(repeatedRole)] ?? '',
    });
  }
  return roles;
}
