import type { CalendarDate } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { TreasuryAccount } from '@bekal/core/treasury/accounts';
import type { BankCheck } from '@bekal/core/treasury/routes';

declare module '../../platform/database/tables' {
  interface Tables {
    operationsAlerts: { name: string; date: CalendarDate };
    /** The latest check of each day. */
    bankChecks: Omit<BankCheck, 'accountBalances'> & {
      date: CalendarDate;
      accountBalances: JsonColumn<BankCheck['accountBalances']>;
    };
    operatorMovements: {
      id: string;
      account: TreasuryAccount;
      /** Positive for money that the operator's bank account received. */
      amount: Rupiah;
      bankReference: string;
    };
  }
}
