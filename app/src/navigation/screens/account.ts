import { ACCESS } from '@bekal/core/api/access';
import { ActivityScreen } from '@/screens/account/ActivityScreen';
import { AddMoneyScreen } from '@/screens/account/AddMoneyScreen';
import { DisclosuresScreen } from '@/screens/account/DisclosuresScreen';
import { HomeScreen } from '@/screens/account/HomeScreen';
import { PinResetScreen } from '@/screens/account/PinResetScreen';
import { PinSetupScreen } from '@/screens/account/PinSetupScreen';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { IdentityCheckScreen } from '@/screens/account/verification/IdentityCheckScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Home: undefined;
    Activity: undefined;
    AddMoney: undefined;
    Verification: undefined;
    Profile: undefined;
    PinSetup: undefined;
    PinReset: undefined;
    Disclosures: undefined;
  }
}

export const accountScreens = {
  Home: { component: HomeScreen, path: 'home', access: ACCESS.customer },
  Activity: { component: ActivityScreen, path: 'activity', access: ACCESS.verifiedCustomer },
  AddMoney: { component: AddMoneyScreen, path: 'add-money', access: ACCESS.verifiedCustomer },
  Verification: { component: IdentityCheckScreen, path: 'verification', access: ACCESS.customer },
  Profile: { component: ProfileScreen, path: 'profile', access: ACCESS.signedIn },
  PinSetup: { component: PinSetupScreen, path: 'pin/create', access: ACCESS.signedIn },
  PinReset: { component: PinResetScreen, path: 'pin/reset', access: ACCESS.customer },
  Disclosures: { component: DisclosuresScreen, path: 'disclosures', access: ACCESS.public },
} satisfies ScreenDefinitions;
