import type { ScreenDefinitions } from './params';
import { accountScreens } from './screens/account';
import { authScreens } from './screens/auth';
import { bondsScreens } from './screens/bonds';
import { cardsScreens } from './screens/cards';
import { employmentScreens } from './screens/employment';
import { fundingScreens } from './screens/funding';
import { goldScreens } from './screens/gold';
import { loansScreens } from './screens/loans';
import { paymentLinksScreens } from './screens/payment-links';
import { portfolioScreens } from './screens/portfolio';
import { reportsScreens } from './screens/reports';
import { reviewScreens } from './screens/review';
import { scoreScreens } from './screens/score';
import { settingsScreens } from './screens/settings';
import { transfersScreens } from './screens/transfers';

export const SCREENS: ScreenDefinitions = {
  ...accountScreens,
  ...authScreens,
  ...fundingScreens,
  ...loansScreens,
  ...reviewScreens,
  ...employmentScreens,
  ...transfersScreens,
  ...scoreScreens,
  ...cardsScreens,
  ...paymentLinksScreens,
  ...portfolioScreens,
  ...goldScreens,
  ...bondsScreens,
  ...reportsScreens,
  ...settingsScreens,
};
