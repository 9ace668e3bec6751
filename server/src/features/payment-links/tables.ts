import type { CalendarDate, Instant } from '@bekal/core/dates/calendar';
import type { Recurrence } from '@bekal/core/dates/recurrence';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { PaymentMethod } from '@bekal/core/payment-links/methods';
import type { LinkPayment } from '@bekal/core/payment-links/schemas';
import type { LinkStatus } from '@bekal/core/payment-links/status';
import type { Generated, Selectable } from 'kysely';
import type { CheckoutChannel } from '../../gateways/bank/collections';

interface PaymentLinkTable {
  id: string;
  ownerId: string;
  requestId: string | null;
  /** Counts one business's invoices from 1, without gaps. */
  invoiceSequence: number;
  /** The unguessable part of the pay page's address. */
  token: string;
  /** Identifies the link's own virtual account. */
  customerNo: string;
  amount: Rupiah;
  receivedAmount: Generated<Rupiah>;
  description: string;
  customerName: string;
  customerEmail: string;
  methods: PaymentMethod[];
  dueDate: CalendarDate;
  recurrence: Recurrence;
  firstDueDate: CalendarDate;
  endDate: CalendarDate | null;
  seriesId: string;
  occurrenceIndex: number;
  /** The due date of the next link while it has yet to be created. Null if there will be none. */
  pendingSuccessorDueDate: CalendarDate | null;
  status: LinkStatus;
  isMarkedPaid: Generated<boolean>;
  paidAt: Instant | null;
  emailedAt: Instant | null;
  createdAt: Instant;
}
export type PaymentLinkRow = Selectable<PaymentLinkTable>;

export interface CheckoutRow {
  reference: string;
  linkId: string;
  channel: CheckoutChannel;
  amount: Rupiah;
  /** The QR code's content or the URL of the bank's page. Null until the bank has answered. */
  payload: string | null;
  expiresAt: Instant;
}

declare module '../../platform/database/tables' {
  interface Tables {
    paymentLinks: PaymentLinkTable;
    linkCheckouts: CheckoutRow;
    linkPayments: LinkPayment & { linkId: string; ownerId: string; bankReference: string };
  }
}
