import { convertToJakartaTime } from '@bekal/core/dates/calendar';
import { findNextStatus } from '@bekal/core/status/transitions';
import { TRANSFER_FEE } from '@bekal/core/transfers/limits';
import type { Beneficiary } from '@bekal/core/transfers/schemas';
import { TRANSFER_TRANSITIONS, type TransferAction } from '@bekal/core/transfers/status';
import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
import { RefusalError, requireFound } from '../../platform/refusal-error';
import type { TransferRow } from './tables';

const INSERT_DEFAULTS = {
  scheduledAt: null,
  recurrence: 'none',
  endDate: null,
  firstDate: null,
  occurrenceIndex: 0,
  balanceAfter: null,
  nextAttemptAt: null,
} as const;

type RequiredValues = Beneficiary &
  Pick<TransferRow, 'id' | 'accountId' | 'payeeId' | 'amount' | 'note' | 'status' | 'effectiveAt'>;
type OptionalValues = Pick<TransferRow, keyof typeof INSERT_DEFAULTS>;

const insertRow = prepareQuery(
  (db, bind: Bind<RequiredValues & OptionalValues & { datePrefix: string }>) =>
    db
      .insertInto('transfers')
      .values({
        id: bind('id'),
        accountId: bind('accountId'),
        payeeId: bind('payeeId'),
        bankCode: bind('bankCode'),
        accountNo: bind('accountNo'),
        accountName: bind('accountName'),
        amount: bind('amount'),
        note: bind('note'),
        status: bind('status'),
        effectiveAt: bind('effectiveAt'),
        scheduledAt: bind('scheduledAt'),
        recurrence: bind('recurrence'),
        endDate: bind('endDate'),
        firstDate: bind('firstDate'),
        occurrenceIndex: bind('occurrenceIndex'),
        balanceAfter: bind('balanceAfter'),
        nextAttemptAt: bind('nextAttemptAt'),
        reference: sql`${bind('datePrefix')}::text || nextval('transfer_numbers')`,
        fee: TRANSFER_FEE,
      })
      .returningAll(),
);

/** The reference is today's date as `YYMMDD`, followed by a serial number. */
export async function insertTransfer(
  { db, clock }: TransactionContext,
  values: RequiredValues & Partial<OptionalValues>,
): Promise<TransferRow> {
  const datePrefix = convertToJakartaTime(clock.getNow()).format('YYMMDD');
  const [transfer] = await insertRow(db, { ...INSERT_DEFAULTS, ...values, datePrefix });
  return requireFound(transfer);
}

const selectForUpdate = prepareQuery((db, bind: Bind<{ id: string }>) =>
  db.selectFrom('transfers').selectAll().where('id', '=', bind('id')).forNoKeyUpdate(),
);

export async function lockTransfer({ db }: TransactionContext, id: string): Promise<TransferRow> {
  const [transfer] = await selectForUpdate(db, { id });
  return requireFound(transfer);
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
