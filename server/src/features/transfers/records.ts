import { convertToJakartaTime } from '@bekal/core/dates/calendar';
import { findNextStatus } from '@bekal/core/status/transitions';
import { TRANSFER_FEE } from '@bekal/core/transfers/limits';
import type { Beneficiary } from '@bekal/core/transfers/schemas';
import { TRANSFER_TRANSITIONS, type TransferAction } from '@bekal/core/transfers/status';
import { sql } from 'kysely';
import type { TransactionContext } from '../../platform/context';
import { prepareBatchedQuery, type BatchInput } from '../../platform/database/batched-query';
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

const insertRow = prepareBatchedQuery(
  (db, input: BatchInput<RequiredValues & OptionalValues & { datePrefix: string }>, columns) => {
    const copiedColumns = columns.filter((name) => name !== 'datePrefix');
    const reference = sql`date_prefix || nextval('transfer_numbers')`.as('reference');
    const fee = sql.lit(TRANSFER_FEE).as('fee');
    return db
      .insertInto('transfers')
      .columns([...copiedColumns, 'reference', 'fee'])
      .expression(db.selectFrom(input).select([...copiedColumns, reference, fee]))
      .returningAll();
  },
  {
    columnTypes: {
      id: 'uuid',
      accountId: 'uuid',
      payeeId: 'uuid',
      bankCode: 'text',
      accountNo: 'text',
      accountName: 'text',
      amount: 'bigint',
      note: 'text',
      status: 'text',
      effectiveAt: 'timestamptz',
      scheduledAt: 'timestamptz',
      recurrence: 'text',
      endDate: 'date',
      firstDate: 'date',
      occurrenceIndex: 'integer',
      balanceAfter: 'bigint',
      nextAttemptAt: 'timestamptz',
      datePrefix: 'text',
    },
    keyColumns: ['id'],
  },
);

/** The reference is today's date as `YYMMDD`, followed by a serial number. */
export async function insertTransfer(
  { db, clock }: TransactionContext,
  values: RequiredValues & Partial<OptionalValues>,
): Promise<TransferRow> {
  const datePrefix = convertToJakartaTime(clock.getNow()).format('YYMMDD');
  return requireFound(await insertRow(db, { datePrefix, ...INSERT_DEFAULTS, ...values }));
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
