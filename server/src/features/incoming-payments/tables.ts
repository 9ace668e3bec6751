import type { Instant } from '@bekal/core/dates/calendar';
import type { VirtualAccountPayment } from '../../gateways/bank/virtual-accounts';

declare module '../../platform/database/tables' {
  interface Tables {
    incomingPayments: VirtualAccountPayment & { id: string; receivedAt: Instant };
  }
}
