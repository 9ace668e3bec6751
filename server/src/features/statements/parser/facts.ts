import type { Sen } from '../transactions';
import { applySign, parsePrintedAmount } from './amounts';
import { UnreadableStatementError } from './grid';
import { ACCOUNT_LABELS, createLabelMatcher, CURRENCY_LABELS } from './labels';
import { mentionsPeriod } from './periods';

/** What a file states around its table. */
export interface StatedFacts {
  holder: string | null;
  accountNo: string | null;
  /** The latest period stated so far. A file of several months states one for each. */
  periodText: string | null;
  openingBalances: Sen[];
  closingBalances: Sen[];
}

const FLOW =
  '(debit|debet|db|kredit|credit|cr|(dana|uang)?(masuk|keluar)|pemasukan|pengeluaran|in|out)s?';

export const matchFact = createLabelMatcher({
  holder: [
    '(atas)?nama(nasabah|perusahaan|pemilik)?(rekening)?',
    'pemilik(rekening)?',
    '(account|customer|company)?(name|holder)',
  ],
  account: ACCOUNT_LABELS,
  currency: CURRENCY_LABELS,
  period: ['periode(transaksi|laporan|mutasi)?', '(statement|transaction)?period', 'bulan|month'],
  periodStart: ['dari(tanggal)?', 'tanggal(awal|mulai)', '(from|start)(date)?'],
  periodEnd: ['(sampai|hingga)(tanggal)?', 'tanggalakhir', '(to|end)(date)?'],
  openingBalance: [
    'saldo(awal|sebelumnya|pindahan|bulanlalu)',
    '(opening|initial|beginning|starting|previous|last)balance',
    'balance(broughtforward|bf)',
  ],
  closingBalance: ['saldoakhir', '(closing|ending|final)balance'],
  total: [
    `(grand|sub)?(total|jumlah)(s|mutasi|transaksi|transactions|amount)?(${FLOW})?`,
    `(mutasi|dana)${FLOW}`,
    '(incoming|outgoing)transactions|balance(carriedforward|cf)',
  ],
});
type FactName = NonNullable<ReturnType<typeof matchFact>>;

const ADDRESS = /^(jl|jln|jalan|gg|gedung|ruko|komp|perum|dusun|desa|kp)\b/i;
const DOCUMENT_TITLE =
  /\b(bank|rekening|statement|mutasi|laporan|tabungan|giro|kc[pu]?|cabang)\b|:/i;

/** Splits `Nama : X`, whether it fills one cell, two or three, into its label and its value. */
function splitIntoTokens(cells: string[]): string[] {
  return cells
    .flatMap(
      (cell) =>
        /^(\D*?) ?[:=] ?(.*)$/.exec(cell)?.slice(1) ??
        /^(\D+) (\d.*)$/.exec(cell)?.slice(1) ??
        cell,
    )
    .filter(Boolean);
}

/** Names the first fact that `cells` label, such as an opening balance or a total. */
export function findFactName(cells: string[]): FactName | undefined {
  return splitIntoTokens(cells).map(matchFact).find(Boolean);
}

export function isSummaryLine(cells: string[]): boolean {
  const name = findFactName(cells);
  return name === 'openingBalance' || name === 'closingBalance' || name === 'total';
}

/** Returns null for a number that is masked, or that a spreadsheet has rounded to `5.8E+08`. */
export function parseAccountNo(text: string): string | null {
  return /^\d[\d. -]{3,}\d(?![\d.,]*[ex*•])/i.exec(text)?.[0].replace(/\D/g, '') ?? null;
}

export function assertRupiahCurrency(text: string): void {
  if (/^(?!idr)[a-z]{3}$/i.test(text))
    throw new UnreadableStatementError('statement_currency_unsupported', {
      value: text.toUpperCase(),
    });
}

function recordFact(facts: StatedFacts, name: FactName, values: string[]): void {
  const [value = ''] = values;
  if (name === 'holder') facts.holder ??= value;
  if (name === 'account') facts.accountNo ??= parseAccountNo(value);
  if (name === 'currency') assertRupiahCurrency(value);
  if (name === 'period' || name === 'periodStart') facts.periodText = values.join(' ');
  if (name === 'periodEnd') facts.periodText = `${facts.periodText ?? ''} - ${values.join(' ')}`;
  if (name === 'openingBalance' || name === 'closingBalance') {
    const balance = values.map(parsePrintedAmount).findLast(Boolean);
    if (balance) facts[`${name}s`].push(applySign(balance));
  }
}

/** Adds the labelled values of a line that is not a transaction to `facts`. */
export function collectFacts(facts: StatedFacts, cells: string[]): void {
  const labelledValues: { name: FactName; values: string[] }[] = [];
  for (const token of splitIntoTokens(cells)) {
    const name = matchFact(token);
    if (name) labelledValues.push({ name, values: [] });
    else labelledValues.at(-1)?.values.push(token);
  }
  for (const { name, values } of labelledValues) {
    if (values.length > 0) recordFact(facts, name, values);
  }
}

/** Reads the lines above the first table, where a name or a period may have no label. */
export function readLetterhead(lines: string[][]): StatedFacts {
  const firstCells = lines
    .flatMap((cells) => cells.find(Boolean) ?? [])
    .filter((cell) => !findFactName([cell]));
  const addressee = firstCells.find(
    (cell, index) => ADDRESS.test(firstCells[index + 1] ?? '') && !DOCUMENT_TITLE.test(cell),
  );
  const facts: StatedFacts = {
    holder: null,
    accountNo: null,
    periodText: lines.map((cells) => cells.join(' ')).find(mentionsPeriod) ?? null,
    openingBalances: [],
    closingBalances: [],
  };
  for (const cells of lines) collectFacts(facts, cells);
  facts.holder ??= addressee ?? null;
  return facts;
}
