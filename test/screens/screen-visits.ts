import { accountVisits } from './visits/account';
import { bondsVisits } from './visits/bonds';
import { cardsVisits } from './visits/cards';
import { employmentVisits } from './visits/employment';
import { fundingVisits } from './visits/funding';
import { goldVisits } from './visits/gold';
import { largeInvestmentVisits } from './visits/large-investments';
import { loansVisits } from './visits/loans';
import { onboardingVisits } from './visits/onboarding';
import { paymentLinksVisits } from './visits/payment-links';
import { portfolioVisits } from './visits/portfolio';
import { reportsVisits } from './visits/reports';
import { reviewVisits } from './visits/review';
import { scoreVisits } from './visits/score';
import { transfersVisits } from './visits/transfers';

export const SCREEN_VISITS = {
  ...accountVisits,
  ...fundingVisits,
  ...loansVisits,
  ...onboardingVisits,
  ...reviewVisits,
  ...employmentVisits,
  ...transfersVisits,
  ...scoreVisits,
  ...cardsVisits,
  ...paymentLinksVisits,
  ...portfolioVisits,
  ...goldVisits,
  ...bondsVisits,
  ...reportsVisits,
  ...largeInvestmentVisits,
};
