import type { Instant } from '@bekal/core/dates/calendar';

declare module '../../platform/database/tables' {
  interface Tables {
    /** `id` is both the user's id and the id of the user's ledger account. */
    accounts: { id: string; customerNo: string; holderName: string; openedAt: Instant };
  }
}
