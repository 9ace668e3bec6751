import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { Instant } from '@bekal/core/dates/calendar';
import { assertRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseContext, Transactional } from '../platform/context';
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

interface PostingRow {
  journalId: number | null;
  missingAmount: Rupiah | null;
  balanceAfter: Rupiah | null;
}

/**
 * Locks the accounts in id order, then writes nothing unless all exist and none would go negative.
 * `last_posted_at` keeps each account's entries in posting order even if process clocks differ.
 */
function buildPostingStatement(
  journal: Journal,
  entries: JournalEntry[],
  now: Instant,
): RawBuilder<PostingRow> {
  const accountIds = entries.map((entry) => entry.accountId);
  const storedAccountIds = [...new Set(accountIds)].filter(
    (id) => !OPERATOR_ACCOUNT_IDS.includes(id),
  );
  return sql<PostingRow>`
    WITH input AS (
      SELECT * FROM unnest(
        ${accountIds}::uuid[],
        ${entries.map((entry) => entry.amount)}::bigint[],
        ${entries.map((entry) => entry.category ?? journal.category)}::text[]
      ) WITH ORDINALITY AS entry(account_id, amount, category, position)
    ), locked AS MATERIALIZED (
      SELECT account.id, account.balance AS old_balance, account.balance + change.amount AS new_balance,
        greatest(account.last_posted_at, ${now}::timestamptz) AS posted_at
      FROM ledger_accounts account
      JOIN (SELECT account_id, sum(amount)::bigint AS amount FROM input GROUP BY account_id) change
        ON change.account_id = account.id
      ORDER BY account.id
      FOR NO KEY UPDATE OF account
    ), journal AS (
      INSERT INTO journals (category, reference_id, counterparty, note, posted_at)
      SELECT ${journal.category}, ${journal.referenceId}::uuid, ${journal.counterparty ?? null},
        ${journal.note || null}, ${now}::timestamptz
      WHERE (SELECT count(*) FROM locked WHERE new_balance >= 0) = ${storedAccountIds.length}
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
      (SELECT new_balance FROM locked WHERE id = ${storedAccountIds[0] ?? null}) AS balance_after`;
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
  const entries = journal.entries.filter((entry) => entry.amount !== 0);
  for (const entry of entries) assertRupiah(entry.amount);

  const { rows } = await buildPostingStatement(journal, entries, clock.getNow()).execute(db);
  const [posting] = rows;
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
