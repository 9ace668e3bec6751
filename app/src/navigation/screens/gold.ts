import { ACCESS } from '@bekal/core/api/access';
import { GoldReceiptScreen } from '@/screens/investor/gold/GoldReceiptScreen';
import { GoldScreen } from '@/screens/investor/gold/GoldScreen';
import { GoldTradeListScreen } from '@/screens/investor/gold/GoldTradeListScreen';
import { GoldPurchaseScreen, GoldSaleScreen } from '@/screens/investor/gold/GoldTradeScreens';
import { GoldOperationsScreen } from '@/screens/reviewer/gold/GoldOperationsScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Gold: undefined;
    GoldPurchase: undefined;
    GoldSale: undefined;
    GoldTrades: undefined;
    GoldReceipt: { id: string };
    GoldOperations: undefined;
  }
}

export const goldScreens = {
  Gold: { component: GoldScreen, path: 'gold', access: ACCESS.verifiedInvestor },
  GoldPurchase: {
    component: GoldPurchaseScreen,
    path: 'gold/buy',
    access: ACCESS.verifiedInvestor,
  },
  GoldSale: { component: GoldSaleScreen, path: 'gold/sell', access: ACCESS.verifiedInvestor },
  GoldTrades: {
    component: GoldTradeListScreen,
    path: 'gold/trades',
    access: ACCESS.verifiedInvestor,
  },
  GoldReceipt: {
    component: GoldReceiptScreen,
    path: 'gold/trades/:id',
    access: ACCESS.verifiedInvestor,
  },
  GoldOperations: { component: GoldOperationsScreen, path: 'review/gold', access: ACCESS.reviewer },
} satisfies Partial<ScreenDefinitions>;
