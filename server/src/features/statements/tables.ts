import type { CalendarDate } from '@bekal/core/dates/calendar';

declare module '../../platform/database/tables' {
  interface Tables {
    statements: {
      /** The id of its document. */
      id: string;
      businessId: string;
      /** Null if the file could not be read. */
      lastDate: CalendarDate | null;
      rowCount: number;
      /** The statement's `summary` and `problem`. */
      encryptedResult: Buffer;
      encryptedTransactions: Buffer | null;
    };
    /** Derived from `statements` after every change, so that no reader has to merge them. */
    cashFlows: { businessId: string; revision: string; encryptedAnalysis: Buffer };
  }
}
