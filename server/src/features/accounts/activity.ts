import { ENTRY_TARGET_TYPES } from '@bekal/core/accounts/categories';
import type { ActivityEntry, ActivityQuery } from '@bekal/core/accounts/routes';
import type { Page } from '@bekal/core/api/schemas';
import type { NotNull } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';

export async function listActivity(
  { db }: DatabaseContext,
  userId: string,
  query: ActivityQuery,
): Promise<Page<ActivityEntry>> {
  const entryQuery = db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('journals', 'journals.id', 'entry.journalId')
    .select([
      'entry.id',
      'entry.category',
      'amount',
      'balanceAfter',
      'entry.postedAt as at',
      'referenceId',
      'counterparty',
      'note',
    ])
    .$narrowType<{ balanceAfter: NotNull }>()
    .where('accountId', '=', userId)
    .$if(query.direction !== undefined, (builder) =>
      builder.where('amount', query.direction === 'in' ? '>' : '<', 0),
    );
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
