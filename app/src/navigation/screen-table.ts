import type { ScreenDefinitions } from './params';
import { accountScreens } from './screens/account';
import { authScreens } from './screens/auth';
import { fundingScreens } from './screens/funding';
import { loansScreens } from './screens/loans';
import { reviewScreens } from './screens/review';

export const SCREENS: ScreenDefinitions = {
  ...accountScreens,
  ...authScreens,
  ...fundingScreens,
  ...loansScreens,
  ...reviewScreens,
};
