import { ACCESS } from '@bekal/core/api/access';
import { BondOfferingScreen } from '@/screens/investor/bonds/BondOfferingScreen';
import { BondOrderScreen } from '@/screens/investor/bonds/BondOrderScreen';
import { BondPurchaseScreen } from '@/screens/investor/bonds/BondPurchaseScreen';
import { BondsScreen } from '@/screens/investor/bonds/BondsScreen';
import { BondOfferingReviewScreen } from '@/screens/reviewer/bonds/BondOfferingReviewScreen';
import { BondOperationsScreen } from '@/screens/reviewer/bonds/BondOperationsScreen';
import { NewBondOfferingScreen } from '@/screens/reviewer/bonds/NewBondOfferingScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Bonds: undefined;
    BondOffering: { id: string };
    /** `id` is the offering's. */
    BondPurchase: { id: string };
    BondOrder: { id: string };
    BondOperations: undefined;
    NewBondOffering: undefined;
    BondOfferingReview: { id: string };
  }
}

export const bondsScreens = {
  Bonds: { component: BondsScreen, path: 'bonds', access: ACCESS.verifiedInvestor },
  BondOffering: {
    component: BondOfferingScreen,
    path: 'bonds/offerings/:id',
    access: ACCESS.verifiedInvestor,
  },
  BondPurchase: {
    component: BondPurchaseScreen,
    path: 'bonds/offerings/:id/order',
    access: ACCESS.verifiedInvestor,
  },
  BondOrder: {
    component: BondOrderScreen,
    path: 'bonds/orders/:id',
    access: ACCESS.verifiedInvestor,
  },
  BondOperations: {
    component: BondOperationsScreen,
    path: 'review/bonds',
    access: ACCESS.reviewer,
  },
  NewBondOffering: {
    component: NewBondOfferingScreen,
    path: 'review/bonds/new',
    access: ACCESS.reviewer,
  },
  BondOfferingReview: {
    component: BondOfferingReviewScreen,
    path: 'review/bonds/offerings/:id',
    access: ACCESS.reviewer,
  },
} satisfies Partial<ScreenDefinitions>;
