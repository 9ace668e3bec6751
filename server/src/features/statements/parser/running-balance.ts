import { countDaysBetween } from '@bekal/core/dates/calendar';
import type { BalanceBreak } from '@bekal/core/statements/schemas';
import { formatSen, sortByDate, type BankTransaction, type Sen } from '../transactions';
import type { StatedFacts } from './facts';
import { UnreadableStatementError } from './grid';
import type { PrintedTransaction } from './resolve-amounts';
import { BOOKING_DELAY_DAYS } from './resolve-dates';

interface Chain {
  transactions: BankTransaction[];
  /** `difference` is the printed balance less the calculated one. */
  mismatches: { transaction: BankTransaction; difference: Sen }[];
  unknownDirectionLines: number[];
}

/** Works back from the first printed balance, and prefers a stated opening balance that agrees. */
function findOpeningBalance(
  rows: PrintedTransaction[],
  { openingBalances }: StatedFacts,
): Sen | null {
  const leadingRows = rows.slice(0, rows.findIndex(({ balance }) => balance !== null) + 1);
  const firstBalance = leadingRows.at(-1)?.balance ?? null;
  if (firstBalance === null || leadingRows.some((row) => !row.isDirectionKnown))
    return openingBalances[0] ?? null;
  const impliedBalance = leadingRows.reduce(
    (balance, { amount }) => balance - amount,
    firstBalance,
  );
  return openingBalances.includes(impliedBalance)
    ? impliedBalance
    : (openingBalances[0] ?? impliedBalance);
}

/** Follows the balance through `rows`, filling it in where the bank prints it only once a day. */
function followBalance(rows: PrintedTransaction[], facts: StatedFacts): Chain {
  const chain: Chain = { transactions: [], mismatches: [], unknownDirectionLines: [] };
  let balance = findOpeningBalance(rows, facts);
  // A bank may or may not include a pending row in the next balance that it prints.
  let pendingAmount = 0;
  const checkBalance = (
    transaction: BankTransaction,
    printedBalances: Sen[],
    calculated: Sen,
  ): void => {
    const difference = (printedBalances.at(-1) ?? calculated) - calculated;
    const isExplained =
      printedBalances.includes(calculated) || printedBalances.includes(calculated - pendingAmount);
    if (difference !== 0 && !isExplained) chain.mismatches.push({ transaction, difference });
  };

  for (const { isDirectionKnown, ...transaction } of rows) {
    const printedBalance = transaction.balance;
    if (!isDirectionKnown) {
      const change = balance === null || printedBalance === null ? 0 : printedBalance - balance;
      if (Math.abs(change) === transaction.amount) transaction.amount = change;
      else chain.unknownDirectionLines.push(transaction.line);
    }
    if (transaction.isPending) pendingAmount += transaction.amount;
    if (balance !== null) balance += transaction.amount;
    if (balance !== null && printedBalance !== null)
      checkBalance(transaction, [printedBalance], balance);
    if (printedBalance !== null && !transaction.isPending) pendingAmount = 0;
    balance = printedBalance ?? balance;
    chain.transactions.push({ ...transaction, balance });
  }

  const last = chain.transactions.at(-1);
  if (last && balance !== null) checkBalance(last, facts.closingBalances, balance);
  return chain;
}

function findBackwardStep(rows: BankTransaction[]): BankTransaction | undefined {
  return rows.find((row, index) => {
    const previousDate = rows[index - 1]?.date ?? row.date;
    return previousDate > row.date && countDaysBetween(row.date, previousDate) > BOOKING_DELAY_DAYS;
  });
}

function countFaults({ mismatches, unknownDirectionLines }: Chain): number {
  return mismatches.length + unknownDirectionLines.length;
}

/** Files run oldest first or newest first, and so may each day in them. The balance tells which. */
function findBestChain(rows: PrintedTransaction[], facts: StatedFacts): Chain {
  const reversedRows = rows.toReversed();
  const chronologicalOrders = [rows, reversedRows].filter((order) => !findBackwardStep(order));
  let bestChain = followBalance(sortByDate(rows), facts);
  for (const order of [sortByDate(reversedRows), ...chronologicalOrders]) {
    if (countFaults(bestChain) === 0) break;
    const chain = followBalance(order, facts);
    if (countFaults(chain) < countFaults(bestChain)) bestChain = chain;
  }

  const misplacedRow = chronologicalOrders.length === 0 && findBackwardStep(rows);
  if (misplacedRow && bestChain.mismatches.length > 0)
    throw new UnreadableStatementError('statement_out_of_order', { line: misplacedRow.line });
  return bestChain;
}

/** Orders `rows` oldest first, and reports the first one that does not lead to its printed balance. */
export function reconcileBalance(
  rows: PrintedTransaction[],
  facts: StatedFacts,
): {
  transactions: BankTransaction[];
  closingBalance: Sen | null;
  balanceBreak: BalanceBreak | null;
} {
  const { transactions, mismatches, unknownDirectionLines } = findBestChain(rows, facts);
  const [line] = unknownDirectionLines;
  if (line !== undefined)
    throw new UnreadableStatementError('statement_direction_unknown', { line });
  const [mismatch] = mismatches;
  return {
    transactions: sortByDate(transactions),
    closingBalance: transactions.at(-1)?.balance ?? null,
    balanceBreak: mismatch
      ? {
          date: mismatch.transaction.date,
          line: mismatch.transaction.line,
          printedAmount: formatSen(mismatch.transaction.amount),
          impliedAmount: formatSen(mismatch.transaction.amount + mismatch.difference),
        }
      : null,
  };
}
