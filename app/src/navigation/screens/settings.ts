import { ACCESS } from '@bekal/core/api/access';
import { AddEmailScreen } from '@/screens/account/settings/AddEmailScreen';
import { DisclosuresScreen } from '@/screens/account/settings/DisclosuresScreen';
import { NotificationTopicsScreen } from '@/screens/account/settings/NotificationTopicsScreen';
import { PinChangeScreen } from '@/screens/account/settings/PinChangeScreen';
import { PinResetScreen } from '@/screens/account/settings/PinResetScreen';
import { PinSetupScreen } from '@/screens/account/settings/PinSetupScreen';
import { ProfileDetailsScreen } from '@/screens/account/settings/ProfileDetailsScreen';
import { ProfileScreen } from '@/screens/account/settings/ProfileScreen';
import { SupportScreen } from '@/screens/account/settings/SupportScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Profile: undefined;
    ProfileDetails: undefined;
    AddEmail: undefined;
    NotificationTopics: undefined;
    PinSetup: undefined;
    PinChange: undefined;
    PinReset: undefined;
    Support: undefined;
    Disclosures: undefined;
  }
}

export const settingsScreens = {
  Profile: { component: ProfileScreen, path: 'profile', access: ACCESS.signedIn },
  ProfileDetails: {
    component: ProfileDetailsScreen,
    path: 'profile/details',
    access: ACCESS.customer,
  },
  AddEmail: { component: AddEmailScreen, path: 'profile/email', access: ACCESS.customer },
  NotificationTopics: {
    component: NotificationTopicsScreen,
    path: 'profile/notifications',
    access: ACCESS.customer,
  },
  PinSetup: { component: PinSetupScreen, path: 'pin/create', access: ACCESS.signedIn },
  PinChange: { component: PinChangeScreen, path: 'pin/change', access: ACCESS.signedIn },
  PinReset: { component: PinResetScreen, path: 'pin/reset', access: ACCESS.customer },
  Support: { component: SupportScreen, path: 'help', access: ACCESS.public },
  Disclosures: { component: DisclosuresScreen, path: 'disclosures', access: ACCESS.public },
} satisfies Partial<ScreenDefinitions>;
