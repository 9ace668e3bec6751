import type { CalendarDate } from '@bekal/core/dates/calendar';
import type { BankTransaction, ParsedStatement, Sen } from '../transactions';

export type StoredStatement = ParsedStatement & { id: string };

/** One bank account, assembled from every statement of it. */
export interface MergedAccount {
  /** The statements that supplied at least one transaction. */
  sources: StoredStatement[];
  transactions: BankTransaction[];
  closingBalances: Map<CalendarDate, Sen>;
}

function isDateCovered(statements: StoredStatement[], date: CalendarDate): boolean {
  return statements.some(({ summary }) => summary.firstDate <= date && date <= summary.lastDate);
}

/**
 * The multiset difference by date and amount, so identical rows of one file all count.
 * Descriptions are ignored: a bank words them differently in its CSV and its PDF.
 */
function subtractTransactions(
  candidates: BankTransaction[],
  known: BankTransaction[],
): BankTransaction[] {
  const getKey = ({ date, amount }: BankTransaction): string => `${date}:${amount}`;
  const knownCounts = new Map<string, number>();
  for (const key of known.map(getKey)) knownCounts.set(key, (knownCounts.get(key) ?? 0) + 1);
  return candidates.filter((candidate) => {
    const key = getKey(candidate);
    const knownCount = knownCounts.get(key) ?? 0;
    knownCounts.set(key, knownCount - 1);
    return knownCount <= 0;
  });
}

/** A spreadsheet drops leading zeros when it saves a file again. */
function getAccountKey({ summary }: StoredStatement): string | undefined {
  return summary.accountNo?.replace(/^0+/, '');
}

/** Without both account numbers, files belong together unless they disagree on the days they share. */
function isSameAccount(account: MergedAccount, statement: StoredStatement): boolean {
  const knownKey = account.sources.map(getAccountKey).find(Boolean);
  const key = getAccountKey(statement);
  if (knownKey && key) return knownKey === key;
  const shared = statement.transactions.filter(({ date }) => isDateCovered(account.sources, date));
  return subtractTransactions(shared, account.transactions).length <= shared.length / 2;
}

function addStatement(account: MergedAccount, statement: StoredStatement): void {
  // A pending row, or any row of a file whose balance breaks, yields to another file of that day.
  const isBroken = statement.summary.balanceBreak !== null;
  const candidates = statement.transactions.filter(
    ({ date, isPending }) => !((isBroken || isPending) && isDateCovered(account.sources, date)),
  );
  const additions = subtractTransactions(candidates, account.transactions);
  if (additions.length > 0) account.sources.push(statement);
  account.transactions = account.transactions.concat(additions);
  for (const { date, balance } of candidates.toReversed()) {
    if (balance !== null && !account.closingBalances.has(date))
      account.closingBalances.set(date, balance);
  }
}

function compareByReliability(left: StoredStatement, right: StoredStatement): number {
  return (
    Number(left.summary.balanceBreak !== null) - Number(right.summary.balanceBreak !== null) ||
    right.summary.lastDate.localeCompare(left.summary.lastDate) ||
    right.id.localeCompare(left.id)
  );
}

/** Groups `statements` by bank account. Transactions that several files share count once. */
export function mergeStatements(statements: StoredStatement[]): MergedAccount[] {
  const accounts: MergedAccount[] = [];
  for (const statement of statements.toSorted(compareByReliability)) {
    let account = accounts.find((candidate) => isSameAccount(candidate, statement));
    if (!account) {
      account = { sources: [], transactions: [], closingBalances: new Map() };
      accounts.push(account);
    }
    addStatement(account, statement);
  }
  return accounts;
}
