import { ENTRY_TARGET_TYPES } from '@bekal/core/accounts/categories';
import type { ActivityEntry, ActivityQuery } from '@bekal/core/accounts/routes';
import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { sql, type NotNull, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';

const DIRECTION_CONDITIONS = {
  in: sql`entry.amount > 0`,
  // Repeats the predicate of the index on customers' debits.
  out: sql`entry.amount < 0 AND entry.balance_after IS NOT NULL`,
};

/** Lists customers' entries, newest first. `condition` refers to the ledger entry as `entry`. */
export async function listEntries(
  { db }: DatabaseContext,
  condition: RawBuilder<SqlBool>,
  query: PageQuery,
): Promise<Page<ActivityEntry>> {
  const entryQuery = db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('journals', 'journals.id', 'entry.journalId')
    .select(['entry.id', 'entry.category', 'amount', 'balanceAfter', 'entry.postedAt as at'])
    .select(['referenceId', 'counterparty', 'note'])
    .$narrowType<{ balanceAfter: NotNull }>()
    .where(condition);
  const page = await fetchPage(entryQuery, query, {
    columns: ['entry.postedAt', 'entry.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => ({
    ...row,
    id: String(row.id),
    target: { type: ENTRY_TARGET_TYPES[row.category], id: row.referenceId },
  }));
}

export function listActivity(
  context: DatabaseContext,
  userId: string,
  query: ActivityQuery,
): Promise<Page<ActivityEntry>> {
  const directionCondition = query.direction ? DIRECTION_CONDITIONS[query.direction] : sql`true`;
  return listEntries(context, sql`entry.account_id = ${userId} AND ${directionCondition}`, query);
}
