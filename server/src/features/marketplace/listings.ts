import type { Page, SearchQuery } from '@bekal/core/api/schemas';
import type { Listing } from '@bekal/core/funding/routes';
import type { SelectQueryBuilder } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { requireFound } from '../../platform/refusal-error';

/** Selects loans that have ever been listed: those with an agreement. */
function selectListings({
  db,
}: DatabaseContext): SelectQueryBuilder<Tables, 'loans' | 'businesses', Listing> {
  return db
    .selectFrom('loans')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .select([
      'loans.id',
      'status',
      'product',
      'purpose',
      'grade',
      'annualRate',
      'investorYield',
      'tenor',
      'amount',
      'fundedAmount',
      'expiresAt',
    ])
    .select(['businesses.name as businessName', 'businesses.type as businessType'])
    .where('agreementId', 'is not', null);
}

export function listOpenListings(
  context: DatabaseContext,
  query: SearchQuery,
): Promise<Page<Listing>> {
  const openListings = selectListings(context)
    .where('status', '=', 'listed')
    .where('expiresAt', '>', context.clock.getNow())
    .where(matchSearch(['businesses.name', 'purpose'], query.search));
  return fetchPage(openListings, query, { columns: ['queueRank', 'loans.id'], direction: 'asc' });
}

export async function getListing(context: DatabaseContext, loanId: string): Promise<Listing> {
  return requireFound(
    await selectListings(context).where('loans.id', '=', loanId).executeTakeFirst(),
  );
}

export async function isFirstFunding(
  { db }: DatabaseContext,
  investorId: string,
): Promise<boolean> {
  const funding = await db
    .selectFrom('fundings')
    .select('id')
    .where('investorId', '=', investorId)
    .limit(1)
    .executeTakeFirst();
  return funding === undefined;
}
