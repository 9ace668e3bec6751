import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseContext } from '../platform/context';
import { hideArrayLength, type ColumnType } from '../platform/database/batched-query';
import { prepareQuery, type Bind } from '../platform/database/prepared-query';

/** One element for each journal. */
interface JournalArrays {
  journalCategories: EntryCategory[];
  referenceIds: string[];
  counterparties: (string | null)[];
  notes: (string | null)[];
  postingTimes: Instant[];
  firstStoredAccountIds: (string | null)[];
}

/** One element for each entry. */
interface EntryArrays {
  /** The entry's journal, counted from 1. */
  journalPositions: number[];
  accountIds: string[];
  amounts: Rupiah[];
  categories: EntryCategory[];
}

export interface PostingValues extends JournalArrays, EntryArrays {
  /** The number of distinct accounts with a stored balance, which are all but the operator's. */
  storedAccountCount: number;
}

interface PostingResult {
  /** Null if nothing was written. */
  postedJournals: { journalId: number; balanceAfter: Rupiah | null }[] | null;
  missingAmount: Rupiah | null;
}

const MAX_PREPARED_ENTRY_COUNT = 100;

/**
 * Locks the accounts in id order, then writes nothing unless all exist and none would go negative.
 * `last_posted_at` keeps each account's entries in posting order even if process clocks differ.
 */
function buildPostingStatement(
  bind: Bind<PostingValues>,
  castArray: typeof hideArrayLength,
): RawBuilder<PostingResult> {
  const bindArray = (name: keyof PostingValues, type: ColumnType): RawBuilder<unknown> =>
    castArray(bind(name), type);
  return sql<PostingResult>`
    WITH entry AS (
      SELECT * FROM unnest(
        ${bindArray('journalPositions', 'integer')}, ${bindArray('accountIds', 'uuid')},
        ${bindArray('amounts', 'bigint')}, ${bindArray('categories', 'text')}
      ) WITH ORDINALITY AS entry(journal_position, account_id, amount, category, position)
    ), locked AS MATERIALIZED (
      SELECT account.id, account.balance AS old_balance, account.balance + change.amount AS new_balance,
        greatest(account.last_posted_at, (${bind('postingTimes')}::timestamptz[])[change.journal_position]) AS posted_at
      FROM ledger_accounts account
      JOIN (
        SELECT account_id, sum(amount)::bigint AS amount, max(journal_position) AS journal_position
        FROM entry GROUP BY account_id
      ) change ON change.account_id = account.id
      ORDER BY account.id
      FOR NO KEY UPDATE OF account
    ), journal AS (
      SELECT nextval('journals_id_seq') AS id, * FROM unnest(
        ${bindArray('journalCategories', 'text')}, ${bindArray('referenceIds', 'uuid')},
        ${bindArray('counterparties', 'text')}, ${bindArray('notes', 'text')},
        ${bindArray('postingTimes', 'timestamptz')}, ${bindArray('firstStoredAccountIds', 'uuid')}
      ) WITH ORDINALITY AS journal(category, reference_id, counterparty, note, posted_at, account_id, position)
      WHERE (SELECT count(*) FROM locked WHERE new_balance >= 0) = ${bind('storedAccountCount')}
    ), inserted_journals AS (
      INSERT INTO journals (id, category, reference_id, counterparty, note, posted_at) OVERRIDING SYSTEM VALUE
      SELECT id, category, reference_id, counterparty, note, posted_at FROM journal
    ), updated_accounts AS (
      UPDATE ledger_accounts SET balance = locked.new_balance, last_posted_at = locked.posted_at
      FROM locked WHERE ledger_accounts.id = locked.id AND EXISTS (SELECT FROM journal)
    ), inserted_entries AS (
      INSERT INTO ledger_entries (journal_id, account_id, category, amount, balance_after, posted_at)
      SELECT journal.id, entry.account_id, entry.category, entry.amount,
        locked.old_balance + sum(entry.amount) OVER (PARTITION BY entry.account_id ORDER BY entry.position),
        coalesce(locked.posted_at, journal.posted_at)
      FROM entry
      JOIN journal ON journal.position = entry.journal_position
      LEFT JOIN locked ON locked.id = entry.account_id
      ORDER BY entry.position
    )
    SELECT (SELECT -min(new_balance) FROM locked WHERE new_balance < 0) AS missing_amount,
      json_agg(
        json_build_object('journalId', journal.id, 'balanceAfter', locked.new_balance) ORDER BY journal.position
      ) AS posted_journals
    FROM journal LEFT JOIN locked ON locked.id = journal.account_id`;
}

const executePrepared = prepareQuery((_db, bind: Bind<PostingValues>) =>
  buildPostingStatement(bind, hideArrayLength),
);

async function executeUnprepared(
  db: DatabaseContext['db'],
  values: PostingValues,
): Promise<PostingResult[]> {
  const statement = buildPostingStatement(
    (name) => sql.val(values[name]),
    (array, type) => sql`${array}::${sql.raw(type)}[]`,
  );
  return (await statement.execute(db)).rows;
}

/** Small postings share one plan. A large one is planned for its own size. */
export async function executePosting(
  db: DatabaseContext['db'],
  values: PostingValues,
): Promise<PostingResult> {
  const isSmall = values.amounts.length <= MAX_PREPARED_ENTRY_COUNT;
  const [result] = await (isSmall ? executePrepared : executeUnprepared)(db, values);
  if (!result) throw new Error('the posting statement returned no row');
  return result;
}
