import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Generated } from 'kysely';

/** `reserve` holds money set aside, such as an auto-funding plan or a bond order. */
export type LedgerAccountKind = 'customer' | 'card' | 'loan' | 'reserve';

declare module '../platform/database/tables' {
  interface Tables {
    ledgerAccounts: {
      id: string;
      kind: LedgerAccountKind;
      ownerId: string | null;
      balance: Generated<Rupiah>;
      lastPostedAt: Instant | null;
    };
    journals: {
      id: Generated<number>;
      category: EntryCategory;
      referenceId: string;
      counterparty: string | null;
      note: string | null;
      postedAt: Instant;
    };
    ledgerEntries: {
      id: Generated<number>;
      journalId: number;
      accountId: string;
      category: EntryCategory;
      amount: Rupiah;
      /** Null for the operator's accounts. */
      balanceAfter: Rupiah | null;
      postedAt: Instant;
    };
  }
}
