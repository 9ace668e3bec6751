import type { CalendarDate, Instant } from '@bekal/core/dates/calendar';
import type { Recurrence } from '@bekal/core/dates/recurrence';
import type { Beneficiary, Transfer } from '@bekal/core/transfers/schemas';
import type { BankState } from '@bekal/core/transfers/status';
import type { Generated, Selectable } from 'kysely';

/** The stored result of a name lookup. The user's list shows it while it is saved or recent. */
interface PayeeTable extends Beneficiary {
  id: string;
  accountId: string;
  confirmedAt: Instant;
  isSaved: Generated<boolean>;
  isRecent: Generated<boolean>;
  lastUsedAt: Instant;
}
export type PayeeRow = Selectable<PayeeTable>;

export interface TransferTable extends Omit<Transfer, 'recurrence'> {
  recurrence: Generated<Recurrence>;
  firstDate: CalendarDate | null;
  occurrenceIndex: Generated<number>;
  isShortfallNotified: Generated<boolean>;
  /** Set exactly while the transfer is processing. */
  nextAttemptAt: Instant | null;
  /** Until then a worker may be calling the bank about this transfer. */
  leasedUntil: Instant | null;
  /** The number of claims. It is also the fencing token of the latest claim. */
  attemptCount: Generated<number>;
  /** The number of payment requests that the bank may have acted on. */
  sendCount: Generated<number>;
  bankState: BankState | null;
  bankStateAt: Instant | null;
}
export type TransferRow = Selectable<TransferTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    payees: PayeeTable;
    transfers: TransferTable;
  }
}
