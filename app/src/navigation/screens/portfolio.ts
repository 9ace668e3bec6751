import { ACCESS } from '@bekal/core/api/access';
import type { PositionGroup } from '@bekal/core/funding/routes';
import { FundingListScreen } from '@/screens/investor/portfolio/FundingListScreen';
import { FundingScreen } from '@/screens/investor/portfolio/FundingScreen';
import { InvestHubScreen } from '@/screens/investor/portfolio/InvestHubScreen';
import { PortfolioScreen } from '@/screens/investor/portfolio/PortfolioScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    InvestHub: undefined;
    Portfolio: undefined;
    Fundings: { group?: PositionGroup } | undefined;
    /** `id` is the loan's id. */
    Funding: { id: string };
  }
}

const access = ACCESS.verifiedInvestor;

export const portfolioScreens = {
  InvestHub: { component: InvestHubScreen, path: 'invest', access },
  Portfolio: { component: PortfolioScreen, path: 'portfolio', access },
  Fundings: { component: FundingListScreen, path: 'fundings', access },
  Funding: { component: FundingScreen, path: 'fundings/:id', access },
} satisfies Partial<ScreenDefinitions>;
