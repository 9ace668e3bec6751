import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { Instant } from '@bekal/core/dates/calendar';
import { assertRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import type { DatabaseContext, Transactional } from '../platform/context';
import { batchCalls } from '../platform/database/batched-query';
import { RefusalError } from '../platform/refusal-error';
import { OPERATOR_ACCOUNT_IDS } from './accounts';
import { executePosting, type PostingValues } from './posting-statement';

export interface JournalEntry {
  accountId: string;
  /** Positive raises the account's balance. An entry of 0 is skipped. */
  amount: Rupiah;
  /** Defaults to the journal's category. */
  category?: EntryCategory;
}

export interface Journal {
  category: EntryCategory;
  /** The record that an activity row opens; `ENTRY_TARGET_TYPES` gives its type. */
  referenceId: string;
  counterparty?: string | null;
  note?: string | null;
  /** They must sum to zero. For one account, list a credit before the debit that it covers. */
  entries: JournalEntry[];
}

export interface PostedJournal {
  journalId: number;
  /** The new balance of the first listed account that is not one of the operator's. */
  balanceAfter: Rupiah | null;
}

interface DatedJournal extends Journal {
  postedAt: Instant;
}

function hasStoredBalance(accountId: string): boolean {
  return !OPERATOR_ACCOUNT_IDS.includes(accountId);
}

function getPostingValues(journals: readonly DatedJournal[]): PostingValues {
  const entries = journals.flatMap((journal, index) =>
    journal.entries.map(({ accountId, amount, category = journal.category }) => ({
      accountId,
      amount,
      category,
      journalPosition: index + 1,
    })),
  );
  const accountIds = entries.map((entry) => entry.accountId);
  return {
    journalCategories: journals.map((journal) => journal.category),
    referenceIds: journals.map((journal) => journal.referenceId),
    counterparties: journals.map((journal) => journal.counterparty ?? null),
    notes: journals.map((journal) => journal.note || null),
    postingTimes: journals.map((journal) => journal.postedAt),
    firstStoredAccountIds: journals.map(
      (journal) =>
        journal.entries.find((entry) => hasStoredBalance(entry.accountId))?.accountId ?? null,
    ),
    journalPositions: entries.map((entry) => entry.journalPosition),
    accountIds,
    amounts: entries.map((entry) => entry.amount),
    categories: entries.map((entry) => entry.category),
    storedAccountCount: new Set(accountIds.filter(hasStoredBalance)).size,
  };
}

async function postJournals(
  db: DatabaseContext['db'],
  journals: readonly DatedJournal[],
): Promise<(PostedJournal | Error)[]> {
  const { postedJournals, missingAmount } = await executePosting(db, getPostingValues(journals));
  if (postedJournals) return postedJournals;
  if (journals.length === 1) {
    return journals.map(({ referenceId }) =>
      missingAmount
        ? new RefusalError('insufficient_balance', { missingAmount })
        : new Error(`journal for referenceId ${referenceId} names an unknown ledger account`),
    );
  }
  // Nothing was written. Posting them one by one finds those at fault.
  const results = [];
  for (const journal of journals) results.push(...(await postJournals(db, [journal])));
  return results;
}

const postInBatch = batchCalls(postJournals);

/**
 * Posts `journal` in one statement. This is the only function that changes a balance.
 * If an account would go negative it throws `insufficient_balance`, having written nothing,
 * and the transaction remains usable.
 */
export async function postJournal(
  { db, clock }: Transactional<DatabaseContext>,
  journal: Journal,
): Promise<PostedJournal> {
  for (const entry of journal.entries) assertRupiah(entry.amount);
  const entries = journal.entries.filter((entry) => entry.amount !== 0);
  return postInBatch(db, { postedAt: clock.getNow(), ...journal, entries });
}
