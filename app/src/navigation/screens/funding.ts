import { ACCESS } from '@bekal/core/api/access';
import { ListingScreen } from '@/screens/investor/funding/ListingScreen';
import { MarketplaceScreen } from '@/screens/investor/funding/MarketplaceScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Marketplace: undefined;
    Listing: { id: string };
  }
}

export const fundingScreens = {
  Marketplace: {
    component: MarketplaceScreen,
    path: 'marketplace',
    access: ACCESS.verifiedInvestor,
  },
  Listing: { component: ListingScreen, path: 'marketplace/:id', access: ACCESS.verifiedInvestor },
} satisfies ScreenDefinitions;
