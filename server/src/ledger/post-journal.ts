import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { Instant } from '@bekal/core/dates/calendar';
import { assertRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseContext, Transactional } from '../platform/context';
import { prepareQuery, type Bind } from '../platform/database/prepared-query';
import { RefusalError } from '../platform/refusal-error';
import { OPERATOR_ACCOUNT_IDS } from './accounts';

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

interface PostingValues {
  category: EntryCategory;
  referenceId: string;
  counterparty: string | null;
  note: string | null;
  now: Instant;
  accountIds: string[];
  amounts: Rupiah[];
  categories: EntryCategory[];
  /** The number of distinct accounts with a stored balance, which are all but the operator's. */
  storedAccountCount: number;
  firstStoredAccountId: string | null;
}

interface PostingRow {
  journalId: number | null;
  missingAmount: Rupiah | null;
  balanceAfter: Rupiah | null;
}

const SMALL_JOURNAL_ENTRY_COUNT = 2;

/**
 * Locks the accounts in id order, then writes nothing unless all exist and none would go negative.
 * `last_posted_at` keeps each account's entries in posting order even if process clocks differ.
 */
function buildPostingStatement(
  bind: Bind<PostingValues>,
  entryCount: number,
): RawBuilder<PostingRow> {
  // LIMIT removes no row. It tells the planner the length of the arrays.
  return sql<PostingRow>`
    WITH input AS (
      SELECT * FROM unnest(
        ${bind('accountIds')}::uuid[], ${bind('amounts')}::bigint[], ${bind('categories')}::text[]
      ) WITH ORDINALITY AS entry(account_id, amount, category, position)
      LIMIT ${sql.lit(entryCount)}
    ), locked AS MATERIALIZED (
      SELECT account.id, account.balance AS old_balance, account.balance + change.amount AS new_balance,
        greatest(account.last_posted_at, ${bind('now')}::timestamptz) AS posted_at
      FROM ledger_accounts account
      JOIN (SELECT account_id, sum(amount)::bigint AS amount FROM input GROUP BY account_id) change
        ON change.account_id = account.id
      ORDER BY account.id
      FOR NO KEY UPDATE OF account
    ), journal AS (
      INSERT INTO journals (category, reference_id, counterparty, note, posted_at)
      SELECT ${bind('category')}, ${bind('referenceId')}::uuid, ${bind('counterparty')},
        ${bind('note')}, ${bind('now')}::timestamptz
      WHERE (SELECT count(*) FROM locked WHERE new_balance >= 0) = ${bind('storedAccountCount')}
      RETURNING id, posted_at
    ), updated_accounts AS (
      UPDATE ledger_accounts SET balance = locked.new_balance, last_posted_at = locked.posted_at
      FROM locked, journal WHERE ledger_accounts.id = locked.id
    ), inserted_entries AS (
      INSERT INTO ledger_entries (journal_id, account_id, category, amount, balance_after, posted_at)
      SELECT journal.id, input.account_id, input.category, input.amount,
        locked.old_balance + sum(input.amount) OVER (PARTITION BY input.account_id ORDER BY input.position),
        coalesce(locked.posted_at, journal.posted_at)
      FROM journal, input LEFT JOIN locked ON locked.id = input.account_id
      ORDER BY input.position
    )
    SELECT (SELECT id FROM journal) AS journal_id,
      (SELECT -min(new_balance) FROM locked WHERE new_balance < 0) AS missing_amount,
      (SELECT new_balance FROM locked WHERE id = ${bind('firstStoredAccountId')}) AS balance_after`;
}

const postSmallJournal = prepareQuery((_db, bind: Bind<PostingValues>) =>
  buildPostingStatement(bind, SMALL_JOURNAL_ENTRY_COUNT),
);

/** Most journals have two entries and share one plan. Any other is planned for its own size. */
async function executePosting(
  db: DatabaseContext['db'],
  values: PostingValues,
): Promise<PostingRow[]> {
  const entryCount = values.amounts.length;
  if (entryCount === SMALL_JOURNAL_ENTRY_COUNT) return postSmallJournal(db, values);
  const statement = buildPostingStatement((name) => sql.val(values[name]), entryCount);
  return (await statement.execute(db)).rows;
}

function getPostingValues(journal: Journal, now: Instant): PostingValues {
  const entries = journal.entries.filter((entry) => entry.amount !== 0);
  const accountIds = entries.map((entry) => entry.accountId);
  const storedAccountIds = [...new Set(accountIds)].filter(
    (id) => !OPERATOR_ACCOUNT_IDS.includes(id),
  );
  return {
    category: journal.category,
    referenceId: journal.referenceId,
    counterparty: journal.counterparty ?? null,
    note: journal.note || null,
    now,
    accountIds,
    amounts: entries.map((entry) => entry.amount),
    categories: entries.map((entry) => entry.category ?? journal.category),
    storedAccountCount: storedAccountIds.length,
    firstStoredAccountId: storedAccountIds[0] ?? null,
  };
}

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

  const [posting] = await executePosting(db, getPostingValues(journal, clock.getNow()));
  if (posting?.missingAmount) {
    throw new RefusalError('insufficient_balance', { missingAmount: posting.missingAmount });
  }
  if (!posting?.journalId) {
    throw new Error(
      `journal for referenceId ${journal.referenceId} names an unknown ledger account`,
    );
  }
  return { journalId: posting.journalId, balanceAfter: posting.balanceAfter };
}
