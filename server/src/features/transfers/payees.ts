import type { Page, SearchQuery } from '@bekal/core/api/schemas';
import { HOUR_MS, type Instant } from '@bekal/core/dates/calendar';
import type { BankAccount } from '@bekal/core/transfers/inputs';
import { checkPayeeConfirmation } from '@bekal/core/transfers/rules';
import type { Beneficiary } from '@bekal/core/transfers/schemas';
import type { ServerContext } from '../../feature';
import { requireBank } from '../../gateways/gateways';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { prepareBatchedQuery, type BatchInput } from '../../platform/database/batched-query';
import { fetchPage } from '../../platform/database/pagination';
import { generateId } from '../../platform/ids';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { RefusalError, requireFound, throwIfRefused } from '../../platform/refusal-error';
import { requireOwnRecord } from './records';
import { matchBeneficiary } from './search';
import type { PayeeRow } from './tables';

const LOOKUP_LIMIT: RateLimit = { name: 'payee_lookup', maxRequests: 60, windowMs: HOUR_MS };

export async function lookUpPayee(
  context: ServerContext,
  accountId: string,
  account: BankAccount,
): Promise<PayeeRow> {
  const bank = requireBank(context.gateways);
  await enforceRateLimit(context, LOOKUP_LIMIT, accountId);
  const lookup = await bank.lookUpAccount(account);
  if (lookup.type === 'unavailable') throw new RefusalError('bank_unreachable');
  if (lookup.type === 'not_found') throw new RefusalError('payee_not_found', {}, 'accountNo');

  const now = context.clock.getNow();
  const confirmation = { accountName: lookup.accountName, confirmedAt: now };
  return context.db
    .insertInto('payees')
    .values({ id: generateId(), accountId, ...account, ...confirmation, lastUsedAt: now })
    .onConflict((conflict) =>
      conflict.columns(['accountId', 'bankCode', 'accountNo']).doUpdateSet(confirmation),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

const markPayeeAsRecent = prepareBatchedQuery(
  (db, input: BatchInput<BankAccount & { accountId: string; now: Instant }>) =>
    db
      .updateTable('payees')
      .from(input)
      .set((builder) => ({ isRecent: true, lastUsedAt: builder.ref('input.now') }))
      .whereRef('payees.accountId', '=', 'input.accountId')
      .whereRef('payees.bankCode', '=', 'input.bankCode')
      .whereRef('payees.accountNo', '=', 'input.accountNo')
      .returningAll('payees'),
  {
    columnTypes: { accountId: 'uuid', bankCode: 'text', accountNo: 'text', now: 'timestamptz' },
    keyColumns: ['accountId', 'bankCode', 'accountNo'],
  },
);

/** Checks `beneficiary` against the stored lookup and marks that payee as recent, in one statement. */
export async function recordPayeeUse(
  { db, clock }: TransactionContext,
  accountId: string,
  beneficiary: Beneficiary,
): Promise<PayeeRow> {
  const now = clock.getNow();
  const { bankCode, accountNo } = beneficiary;
  const payee = await markPayeeAsRecent(db, { accountId, bankCode, accountNo, now });
  if (!payee) throw new RefusalError('payee_not_confirmed');
  throwIfRefused(checkPayeeConfirmation(payee.confirmedAt, now));
  const { accountName } = payee;
  if (accountName.toUpperCase() !== beneficiary.accountName.toUpperCase()) {
    throw new RefusalError('payee_name_mismatch', { accountName }, 'accountName');
  }
  return payee;
}

export function listPayees(
  { db }: DatabaseContext,
  accountId: string,
  query: SearchQuery,
): Promise<Page<PayeeRow>> {
  let payeeQuery = db
    .selectFrom('payees')
    .selectAll()
    .where('accountId', '=', accountId)
    .where((builder) => builder.or({ isSaved: true, isRecent: true }));
  if (query.search) payeeQuery = payeeQuery.where(matchBeneficiary(query.search));
  return fetchPage(payeeQuery, query, {
    columns: ['isSaved', 'lastUsedAt', 'id'],
    direction: 'desc',
  });
}

export async function getPayee(
  { db }: DatabaseContext,
  accountId: string,
  id: string,
): Promise<PayeeRow> {
  const payee = await db.selectFrom('payees').selectAll().where('id', '=', id).executeTakeFirst();
  return requireOwnRecord(payee, accountId);
}

export async function updatePayee(
  { db }: DatabaseContext,
  accountId: string,
  id: string,
  changes: { isSaved: boolean; isRecent?: boolean },
): Promise<PayeeRow> {
  return requireFound(
    await db
      .updateTable('payees')
      .set(changes)
      .where('id', '=', id)
      .where('accountId', '=', accountId)
      .returningAll()
      .executeTakeFirst(),
  );
}
