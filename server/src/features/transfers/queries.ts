import type { Page, PageQuery } from '@bekal/core/api/schemas';
import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { parseAmount } from '@bekal/core/money/parse';
import type { TransferListQuery } from '@bekal/core/transfers/routes';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseContext } from '../../platform/context';
import { matchSearch } from '../../platform/database/expressions';
import { fetchPage } from '../../platform/database/pagination';
import { requireOwnRecord } from './records';
import { matchBeneficiary, removeSeparators } from './search';
import type { TransferRow } from './tables';

const ORDER_COLUMNS = ['effectiveAt', 'id'];

export async function getOwnTransfer(
  { db }: DatabaseContext,
  accountId: string,
  id: string,
): Promise<TransferRow> {
  const transfer = await db
    .selectFrom('transfers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return requireOwnRecord(transfer, accountId);
}

function matchTransfer(search: string): RawBuilder<SqlBool> {
  return sql<SqlBool>`(${matchBeneficiary(search)} OR ${matchSearch(['note'], search)}
    OR reference = ${removeSeparators(search)} OR amount = ${parseAmount(search).amount ?? null})`;
}

export function listTransfers(
  { db }: DatabaseContext,
  accountId: string,
  { status, payeeId, fromDate, toDate, search, ...page }: TransferListQuery,
): Promise<Page<TransferRow>> {
  let query = db.selectFrom('transfers').selectAll().where('accountId', '=', accountId);
  if (status === 'past') query = query.where('status', '<>', 'scheduled');
  else if (status) query = query.where('status', '=', status);
  if (payeeId) query = query.where('payeeId', '=', payeeId);
  if (fromDate) query = query.where('effectiveAt', '>=', createJakartaInstant(fromDate));
  if (toDate) query = query.where('effectiveAt', '<', createJakartaInstant(addDays(toDate, 1)));
  if (search) query = query.where(matchTransfer(search));
  return fetchPage(query, page, { columns: ORDER_COLUMNS, direction: 'desc' });
}

export function listScheduledTransfers(
  { db }: DatabaseContext,
  accountId: string,
  page: PageQuery,
): Promise<Page<TransferRow>> {
  const query = db
    .selectFrom('transfers')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('status', '=', 'scheduled');
  return fetchPage(query, page, { columns: ORDER_COLUMNS, direction: 'asc' });
}
