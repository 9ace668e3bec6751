import { ACCESS } from '@bekal/core/api/access';
import { AutoFundingScreen } from '@/screens/investor/auto-funding/AutoFundingScreen';
import { NewPlanScreen } from '@/screens/investor/auto-funding/NewPlanScreen';
import { FundLoanScreen } from '@/screens/investor/funding/FundLoanScreen';
import { ListingScreen } from '@/screens/investor/funding/ListingScreen';
import { MarketplaceScreen } from '@/screens/investor/funding/MarketplaceScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Marketplace: undefined;
    Listing: { id: string };
    FundLoan: { id: string };
    AutoFunding: undefined;
    NewPlan: undefined;
  }
}

const access = ACCESS.verifiedInvestor;

export const fundingScreens = {
  Marketplace: { component: MarketplaceScreen, path: 'marketplace', access },
  Listing: { component: ListingScreen, path: 'marketplace/:id', access },
  FundLoan: { component: FundLoanScreen, path: 'marketplace/:id/fund', access },
  AutoFunding: { component: AutoFundingScreen, path: 'auto-funding', access },
  NewPlan: { component: NewPlanScreen, path: 'auto-funding/new', access },
} satisfies Partial<ScreenDefinitions>;
