import type { CardPurpose, CardTransaction } from '@bekal/core/cards/schemas';
import type { CardStatus } from '@bekal/core/cards/status';
import type { CalendarMonth, Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Generated, Insertable, Selectable } from 'kysely';

export interface CardRow {
  /** Also the id of the card's ledger account. */
  id: string;
  ownerId: string;
  requestId: string;
  label: string;
  purpose: CardPurpose;
  status: CardStatus;
  last4: string;
  /** A blind index of the full number. */
  numberIndex: string;
  /** The full number and the security code. */
  encryptedSecrets: Buffer;
  expiryMonth: CalendarMonth;
  /** Consecutive purchases with a wrong expiry date or security code. */
  wrongGuessCount: number;
  createdAt: Instant;
}

interface CardTransactionTable extends Omit<CardTransaction, 'countryName' | 'overflowAmount'> {
  cardId: string;
  overflowAmount: Generated<Rupiah>;
  processorReference: string | null;
  /** The purchase that a refund returns. */
  purchaseId: string | null;
}
export type CardTransactionRow = Selectable<CardTransactionTable>;
export type NewCardTransaction = Omit<Insertable<CardTransactionTable>, 'id' | 'at'>;

declare module '../../platform/database/tables' {
  interface Tables {
    cards: CardRow;
    cardTransactions: CardTransactionTable;
  }
}
