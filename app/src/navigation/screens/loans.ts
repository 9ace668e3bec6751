import { ACCESS } from '@bekal/core/api/access';
import { LoanApplicationScreen } from '@/screens/business/loans/application/LoanApplicationScreen';
import { LoanListScreen } from '@/screens/business/loans/LoanListScreen';
import { LoanScreen } from '@/screens/business/loans/LoanScreen';
import { LoansHubScreen } from '@/screens/business/loans/LoansHubScreen';
import { ReceiptScreen } from '@/screens/business/loans/ReceiptScreen';
import { PayoffScreen, RepaymentScreen } from '@/screens/business/loans/RepaymentScreen';
import { SimulatorScreen } from '@/screens/business/loans/SimulatorScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    LoansHub: undefined;
    Simulator: undefined;
    LoanApplication: undefined;
    Loans: undefined;
    Loan: { id: string };
    Repayment: { id: string };
    LoanPayoff: { id: string };
    LoanReceipt: { id: string; installmentNo: string };
  }
}

export const loansScreens = {
  LoansHub: { component: LoansHubScreen, path: 'borrow', access: ACCESS.verifiedBusiness },
  Simulator: { component: SimulatorScreen, path: 'simulator', access: ACCESS.verifiedBusiness },
  LoanApplication: {
    component: LoanApplicationScreen,
    path: 'apply',
    access: ACCESS.verifiedBusiness,
  },
  Loans: { component: LoanListScreen, path: 'loans', access: ACCESS.verifiedBusiness },
  Loan: { component: LoanScreen, path: 'loans/:id', access: ACCESS.verifiedBusiness },
  Repayment: {
    component: RepaymentScreen,
    path: 'loans/:id/repay',
    access: ACCESS.verifiedBusiness,
  },
  LoanPayoff: {
    component: PayoffScreen,
    path: 'loans/:id/pay-off',
    access: ACCESS.verifiedBusiness,
  },
  LoanReceipt: {
    component: ReceiptScreen,
    path: 'loans/:id/receipts/:installmentNo',
    access: ACCESS.verifiedBusiness,
  },
} satisfies Partial<ScreenDefinitions>;
