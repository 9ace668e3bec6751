import { ACCESS } from '@bekal/core/api/access';
import type { FormMode } from '@/components/transfers/TransferForm';
import { EditTransferScreen } from '@/screens/account/transfers/EditTransferScreen';
import { NewPayeeScreen } from '@/screens/account/transfers/NewPayeeScreen';
import { ScheduledTransfersScreen } from '@/screens/account/transfers/ScheduledTransfersScreen';
import { SendMoneyScreen } from '@/screens/account/transfers/SendMoneyScreen';
import { SendToPayeeScreen } from '@/screens/account/transfers/SendToPayeeScreen';
import { TransferHistoryScreen } from '@/screens/account/transfers/TransferHistoryScreen';
import { TransferScreen } from '@/screens/account/transfers/TransferScreen';
import { BankChecksScreen } from '@/screens/reviewer/transfers/BankChecksScreen';
import { TransferOperationsScreen } from '@/screens/reviewer/transfers/TransferOperationsScreen';
import { TransferReviewScreen } from '@/screens/reviewer/transfers/TransferReviewScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    SendMoney: { mode?: FormMode } | undefined;
    NewPayee: { mode?: FormMode } | undefined;
    SendToPayee: { id: string; mode?: FormMode };
    Transfers: undefined;
    ScheduledTransfers: undefined;
    Transfer: { id: string };
    EditTransfer: { id: string };
    TransferOperations: undefined;
    TransferReview: { id: string };
    BankChecks: undefined;
  }
}

const access = ACCESS.verifiedCustomer;

export const transfersScreens = {
  SendMoney: { component: SendMoneyScreen, path: 'send', access },
  NewPayee: { component: NewPayeeScreen, path: 'send/new', access },
  SendToPayee: { component: SendToPayeeScreen, path: 'send/:id', access },
  Transfers: { component: TransferHistoryScreen, path: 'transfers', access },
  ScheduledTransfers: { component: ScheduledTransfersScreen, path: 'transfers/scheduled', access },
  Transfer: { component: TransferScreen, path: 'transfers/:id', access },
  EditTransfer: { component: EditTransferScreen, path: 'transfers/:id/edit', access },
  TransferOperations: {
    component: TransferOperationsScreen,
    path: 'review/transfers',
    access: ACCESS.reviewer,
  },
  TransferReview: {
    component: TransferReviewScreen,
    path: 'review/transfers/:id',
    access: ACCESS.reviewer,
  },
  BankChecks: { component: BankChecksScreen, path: 'review/bank-checks', access: ACCESS.reviewer },
} satisfies Partial<ScreenDefinitions>;
