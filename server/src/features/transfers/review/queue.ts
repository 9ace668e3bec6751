import type { Page, SearchQuery } from '@bekal/core/api/schemas';
import { addMilliseconds } from '@bekal/core/dates/calendar';
import { UNRESOLVED_AFTER_MS } from '@bekal/core/transfers/limits';
import type { BlockedTransfers, ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import { BLOCKED_BANK_STATES, type BlockedBankState } from '@bekal/core/transfers/status';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { DatabaseContext } from '../../../platform/context';
import { sumAmounts } from '../../../platform/database/expressions';
import { fetchPage } from '../../../platform/database/pagination';
import type { Tables } from '../../../platform/database/tables';
import { requireFound } from '../../../platform/refusal-error';
import { removeSeparators } from '../search';

function selectReviewedTransfers({
  db,
}: DatabaseContext): SelectQueryBuilder<Tables, 'transfers' | 'accounts', ReviewedTransfer> {
  return db
    .selectFrom('transfers')
    .innerJoin('accounts', 'accounts.id', 'transfers.accountId')
    .selectAll('transfers')
    .select('accounts.holderName as senderName');
}

/** True for a row of `transfers` that is in the reviewers' queue. */
export function matchUnresolvedTransfer({ clock }: DatabaseContext): RawBuilder<SqlBool> {
  const startedBefore = addMilliseconds(clock.getNow(), -UNRESOLVED_AFTER_MS);
  return sql<SqlBool>`status = 'processing' AND effective_at <= ${startedBefore}`;
}

/** Matches whole values only, so that a search across all customers uses indexes. */
function matchIdentifier(search: string): RawBuilder<SqlBool> {
  const digits = removeSeparators(search);
  return sql<SqlBool>`(reference = ${digits} OR account_no = ${digits} OR upper(bank_reference) = upper(${search}))`;
}

/** Lists unresolved transfers oldest first, or the matches of `query.search` latest first. */
export function listTransferQueue(
  context: DatabaseContext,
  query: SearchQuery,
): Promise<Page<ReviewedTransfer>> {
  const condition = query.search ? matchIdentifier(query.search) : matchUnresolvedTransfer(context);
  return fetchPage(selectReviewedTransfers(context).where(condition), query, {
    columns: ['transfers.effectiveAt', 'transfers.id'],
    direction: query.search ? 'desc' : 'asc',
  });
}

export async function getReviewedTransfer(
  context: DatabaseContext,
  id: string,
): Promise<ReviewedTransfer> {
  return requireFound(
    await selectReviewedTransfers(context).where('transfers.id', '=', id).executeTakeFirst(),
  );
}

/** Totals the transfers that wait on the operator, by cause. */
export function summarizeBlockedTransfers({ db }: DatabaseContext): Promise<BlockedTransfers[]> {
  return db
    .selectFrom('transfers')
    .select(['bankState', db.fn.countAll<number>().as('count'), sumAmounts('amount').as('total')])
    .where('status', '=', 'processing')
    .where('bankState', 'in', BLOCKED_BANK_STATES)
    .groupBy('bankState')
    .orderBy('bankState')
    .$narrowType<{ bankState: BlockedBankState }>()
    .execute();
}
