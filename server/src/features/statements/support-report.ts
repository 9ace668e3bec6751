import {
  calculateTotals,
  groupTransactions,
  type ParsedStatement,
  type TransactionTotals,
} from './transactions';

function formatTotals(totals: TransactionTotals): object {
  return {
    rows: totals.rowCount,
    first_date: totals.firstDate,
    last_date: totals.lastDate,
    total_in: totals.totalIn,
    total_out: totals.totalOut,
  };
}

/** The JSON that the `statement` command prints. `password` is the one given on its command line. */
export function createSupportReport(
  { summary, transactions }: ParsedStatement,
  password?: string,
): object {
  const { balanceBreak } = summary;
  const months = [...groupTransactions(transactions, 'month')].map(
    ([month, rows]) => [month, formatTotals(calculateTotals(rows))] as const,
  );
  return {
    holder: summary.holder,
    account: summary.accountNo,
    ...formatTotals(summary),
    months: Object.fromEntries(months),
    closing_balance: summary.closingBalance,
    password: password ?? null,
    broken: balanceBreak && {
      date: balanceBreak.date,
      line: balanceBreak.line,
      amount_printed: balanceBreak.printedAmount,
      amount_original: balanceBreak.impliedAmount,
    },
  };
}
