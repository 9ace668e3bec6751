import type { Page } from '@bekal/core/api/schemas';
import type { ListingQuery, ListingSort } from '@bekal/core/funding/routes';
import type { Listing } from '@bekal/core/funding/schemas';
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage, type PageOrder } from '../../platform/database/pagination';
import type { Tables } from '../../platform/database/tables';
import { matchSamePerson } from '../users/users';

type ListingSelection = SelectQueryBuilder<Tables, 'loans' | 'businesses', Listing>;

const LISTING_ORDERS: Record<ListingSort, PageOrder> = {
  closing: { columns: ['loans.expiresAt', 'loans.id'], direction: 'asc' },
  yield: { columns: ['loans.investorYield', 'loans.id'], direction: 'desc' },
  // A grade is one letter, so it cannot contain the cursor's separator.
  grade: { columns: ['loans.grade', 'loans.id'], direction: 'asc' },
  tenor: { columns: ['loans.tenor', 'loans.id'], direction: 'asc' },
  newest: { columns: ['loans.statusChangedAt', 'loans.id'], direction: 'desc' },
};

/** Selects the loans that have ever been listed: those with an agreement. */
export function selectListings({ db }: DatabaseContext): ListingSelection {
  return db
    .selectFrom('loans')
    .innerJoin('businesses', 'businesses.id', 'loans.businessId')
    .select([
      'loans.id',
      'loans.status',
      'loans.product',
      'loans.purpose',
      'loans.grade',
      'loans.annualRate',
      'loans.investorYield',
      'loans.tenor',
      'loans.amount',
      'loans.fundedAmount',
      'loans.expiresAt',
      'businesses.name as businessName',
      'businesses.type as businessType',
    ])
    .where('loans.agreementId', 'is not', null);
}

/** True for a row of `loans` that is listed and has not expired. */
export function matchOpenListing({ clock }: DatabaseContext): RawBuilder<boolean> {
  return sql`(loans.status = 'listed' AND loans.expires_at > ${clock.getNow()})`;
}

/** True for a row of `loans` whose borrower has the national ID number of `investorId`. */
export function matchOwnBusiness(investorId: string | Expression<string>): RawBuilder<boolean> {
  return matchSamePerson(sql.ref('loans.borrowerId'), investorId);
}

/** True for a row of `loans` that `investorId` may fund now. */
export function matchFundableLoan(
  context: DatabaseContext,
  investorId: string | Expression<string>,
): RawBuilder<SqlBool> {
  return sql`(${matchOpenListing(context)} AND NOT ${matchOwnBusiness(investorId)})`;
}

export function selectFundableListings(
  context: DatabaseContext,
  investorId: string,
): ListingSelection {
  return selectListings(context).where(matchFundableLoan(context, investorId));
}

export async function countListings(listings: ListingSelection): Promise<number> {
  const { rowCount } = await listings
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

export async function searchListings(
  context: DatabaseContext,
  investorId: string,
  query: ListingQuery,
): Promise<Page<Listing> & { matchCount: number }> {
  let listings = selectFundableListings(context, investorId).where(
    matchSearch(['businesses.name', 'loans.purpose'], query.search),
  );
  if (query.lowestGrade) listings = listings.where('loans.grade', '<=', query.lowestGrade);
  if (query.maxTenor) listings = listings.where('loans.tenor', '<=', query.maxTenor);
  if (query.product) listings = listings.where('loans.product', '=', query.product);
  return {
    ...(await fetchPage(listings, query, LISTING_ORDERS[query.sort])),
    matchCount: await countListings(listings),
  };
}
