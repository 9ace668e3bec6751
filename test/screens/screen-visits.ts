import { accountVisits } from './visits/account';
import { fundingVisits } from './visits/funding';
import { loansVisits } from './visits/loans';
import { onboardingVisits } from './visits/onboarding';
import { reviewVisits } from './visits/review';

export const SCREEN_VISITS = {
  ...accountVisits,
  ...fundingVisits,
  ...loansVisits,
  ...onboardingVisits,
  ...reviewVisits,
};
