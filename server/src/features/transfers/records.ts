import { convertToJakartaTime } from '@bekal/core/dates/calendar';
import { findNextStatus } from '@bekal/core/status/transitions';
import { TRANSFER_FEE } from '@bekal/core/transfers/limits';
import { TRANSFER_TRANSITIONS, type TransferAction } from '@bekal/core/transfers/status';
import { sql, type Insertable } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { RefusalError, requireFound } from '../../platform/refusal-error';
import type { TransferRow, TransferTable } from './tables';

/** The reference is today's date as `YYMMDD`, followed by a serial number. */
export function insertTransfer(
  { db, clock }: TransactionContext,
  values: Omit<Insertable<TransferTable>, 'reference' | 'fee'>,
): Promise<TransferRow> {
  const datePrefix = convertToJakartaTime(clock.getNow()).format('YYMMDD');
  const reference = sql<string>`${datePrefix}::text || nextval('transfer_numbers')`;
  return db
    .insertInto('transfers')
    .values({ ...values, reference, fee: TRANSFER_FEE })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function lockTransfer({ db }: TransactionContext, id: string): Promise<TransferRow> {
  return requireFound(
    await db
      .selectFrom('transfers')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** The only function that changes a status. `transfer` must be locked. */
export function transitionTransfer(
  { db }: TransactionContext,
  transfer: TransferRow,
  action: TransferAction,
  changes: Partial<TransferRow>,
): Promise<TransferRow> {
  const status = findNextStatus(TRANSFER_TRANSITIONS, transfer.status, action);
  if (!status) {
    const isResolution = action === 'settle' || action === 'refund';
    throw new RefusalError(isResolution ? 'transfer_already_resolved' : 'transfer_not_scheduled');
  }
  return db
    .updateTable('transfers')
    .set({ ...changes, status })
    .where('id', '=', transfer.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function requireOwnRecord<Row extends { accountId: string }>(
  row: Row | undefined,
  accountId: string,
): Row {
  return requireFound(row?.accountId === accountId ? row : null);
}
