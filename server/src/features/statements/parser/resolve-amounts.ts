import type { BankTransaction } from '../transactions';
import {
  applySign,
  parseMarker,
  parsePrintedAmount,
  type PrintedAmount,
  type Sign,
} from './amounts';
import { FLOW_ROLES } from './columns';
import { createCellError, UnreadableStatementError } from './grid';
import type { TableRow } from './table';

/** If `isDirectionKnown` is false, `amount` is a magnitude, and only the balance can give its sign. */
export type PrintedTransaction = BankTransaction & { isDirectionKnown: boolean };

const AMOUNT_ROLES = [...FLOW_ROLES, 'balance'] as const;

type DatedRow = TableRow & { isPending: boolean };
type ParsedRow = Partial<Record<(typeof AMOUNT_ROLES)[number], PrintedAmount>> & { row: DatedRow };

function parseRow(row: DatedRow): ParsedRow {
  const parsed: ParsedRow = { row };
  for (const role of AMOUNT_ROLES) {
    if (row[role] === '') continue;
    const amount = parsePrintedAmount(row[role]);
    if (!amount) throw createCellError('statement_amount_unreadable', row.line, row[role]);
    parsed[role] = amount;
  }
  return parsed;
}

/** Where a file prints zero in its unused column, a zero beside a blank means a lost amount. */
function assertAmountsPresent(parsedRows: ParsedRow[]): void {
  const printsBothColumns = parsedRows.some(({ debit, credit }) => debit && credit);
  const incomplete = parsedRows.find(({ amount, debit, credit }) => {
    const [first, second] = [amount, debit, credit].filter(Boolean);
    return !first || (printsBothColumns && !second && first.magnitude === 0);
  });
  if (incomplete)
    throw new UnreadableStatementError('statement_amount_missing', { line: incomplete.row.line });
}

/** `50.000` is fifty thousand, unless the rest of the file uses that separator only before decimals. */
function assertUnambiguousGrouping(parsedRows: ParsedRow[]): void {
  const amounts = parsedRows.flatMap((parsed) =>
    AMOUNT_ROLES.flatMap((role) => parsed[role] ?? []),
  );
  const decimalOnlySeparators = new Set(amounts.map((amount) => amount.decimalSeparator));
  for (const amount of amounts) {
    if (!amount.isGroupingAssumed) decimalOnlySeparators.delete(amount.groupSeparator);
  }
  for (const { row, ...parsed } of parsedRows) {
    const role = AMOUNT_ROLES.find(
      (candidate) =>
        parsed[candidate]?.isGroupingAssumed &&
        decimalOnlySeparators.has(parsed[candidate].groupSeparator),
    );
    if (role) throw createCellError('statement_amount_ambiguous', row.line, row[role]);
  }
}

function getPrintedSign({ row, amount }: ParsedRow): Sign | null {
  return amount?.sign ?? parseMarker(row.direction);
}

/** A file that marks only its debits, or only its credits, leaves the other direction unmarked. */
function createSignResolver(parsedRows: ParsedRow[]): (parsed: ParsedRow) => Sign | null {
  const printedSigns = new Set(parsedRows.map(getPrintedSign));
  const hasSignedAmounts = parsedRows.some(({ amount }) => amount?.sign);
  return (parsed) => {
    const printedSign = getPrintedSign(parsed);
    if (printedSign) return printedSign;
    const hasUnknownMarker = parsed.row.direction !== '' && !hasSignedAmounts;
    if (hasUnknownMarker || printedSigns.has(1) === printedSigns.has(-1)) return null;
    return printedSigns.has(-1) ? 1 : -1;
  };
}

export function resolveAmounts(rows: DatedRow[]): PrintedTransaction[] {
  const parsedRows = rows.map(parseRow);
  assertAmountsPresent(parsedRows);
  assertUnambiguousGrouping(parsedRows);
  const resolveSign = createSignResolver(parsedRows);
  // Some banks print every debit with a minus. Elsewhere a negative debit is a reversal.
  const areDebitsNegative = parsedRows.every(({ debit }) => !debit?.magnitude || debit.sign === -1);

  return parsedRows.map((parsed) => {
    const { row, amount, debit, credit, balance } = parsed;
    const sign = amount ? resolveSign(parsed) : 1;
    const debitAmount = debit ? applySign(debit) * (areDebitsNegative ? -1 : 1) : 0;
    return {
      line: row.line,
      date: row.date,
      description: row.description,
      isPending: row.isPending,
      amount: amount
        ? applySign({ ...amount, sign })
        : (credit ? applySign(credit) : 0) - debitAmount,
      balance: balance ? applySign(balance) : null,
      isDirectionKnown: sign !== null || amount?.magnitude === 0,
    };
  });
}
