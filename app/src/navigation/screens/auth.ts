import { ACCESS } from '@bekal/core/api/access';
import { LandingScreen } from '@/screens/auth/LandingScreen';
import { RoleChoiceScreen } from '@/screens/auth/RoleChoiceScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Landing: undefined;
    SignIn: undefined;
    RoleChoice: undefined;
  }
}

export const authScreens = {
  Landing: { component: LandingScreen, path: 'welcome', access: ACCESS.public },
  SignIn: { component: SignInScreen, path: 'sign-in', access: ACCESS.public },
  RoleChoice: { component: RoleChoiceScreen, path: 'register', access: ACCESS.signedIn },
} satisfies Partial<ScreenDefinitions>;
