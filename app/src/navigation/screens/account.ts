import { ACCESS } from '@bekal/core/api/access';
import { ActivityScreen } from '@/screens/account/ActivityScreen';
import { AddMoneyScreen } from '@/screens/account/AddMoneyScreen';
import { HomeScreen } from '@/screens/account/HomeScreen';
import { InboxScreen } from '@/screens/account/InboxScreen';
import { IdentityCheckScreen } from '@/screens/account/verification/IdentityCheckScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Home: undefined;
    Activity: undefined;
    AddMoney: undefined;
    Inbox: undefined;
    Verification: undefined;
  }
}

export const accountScreens = {
  Home: { component: HomeScreen, path: 'home', access: ACCESS.customer },
  Activity: { component: ActivityScreen, path: 'activity', access: ACCESS.verifiedCustomer },
  AddMoney: { component: AddMoneyScreen, path: 'add-money', access: ACCESS.verifiedCustomer },
  Inbox: { component: InboxScreen, path: 'inbox', access: ACCESS.signedIn },
  Verification: { component: IdentityCheckScreen, path: 'verification', access: ACCESS.customer },
} satisfies Partial<ScreenDefinitions>;
