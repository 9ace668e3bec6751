import { calculateTotals, formatSen, type ParsedStatement } from '../transactions';
import { parseAccountNo } from './facts';
import { UnreadableStatementError, type GridRow } from './grid';
import { resolveAmounts } from './resolve-amounts';
import { resolveDates } from './resolve-dates';
import { reconcileBalance } from './running-balance';
import { extractTable, type TableRow } from './table';

/** A column of differing account numbers lists the other parties, not the statement's own account. */
function findAccountInRows(rows: TableRow[]): string | null {
  const [account = '', otherAccount] = new Set(rows.map((row) => row.account).filter(Boolean));
  return otherAccount === undefined ? parseAccountNo(account) : null;
}

/** The one reader for every bank and format. It throws `UnreadableStatementError` rather than guess. */
export function parseGrid(grid: GridRow[]): ParsedStatement {
  const { rows, facts } = extractTable(grid.filter(({ cells }) => cells.some(Boolean)));
  if (rows.length === 0) throw new UnreadableStatementError('statement_empty');
  const printedTransactions = resolveAmounts(resolveDates(rows, facts.periodText));
  const { transactions, closingBalance, balanceBreak } = reconcileBalance(
    printedTransactions,
    facts,
  );
  return {
    transactions,
    summary: {
      ...calculateTotals(transactions),
      holder: facts.holder,
      accountNo: facts.accountNo ?? findAccountInRows(rows),
      closingBalance: closingBalance === null ? null : formatSen(closingBalance),
      balanceBreak,
    },
  };
}
