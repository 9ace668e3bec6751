import { accountText } from './text/account';
import { advancesText } from './text/advances';
import { auditText } from './text/audit';
import { authText } from './text/auth';
import { autoFundingText } from './text/auto-funding';
import { bondsText } from './text/bonds';
import { borrowingText } from './text/borrowing';
import { cardsText } from './text/cards';
import { commonText } from './text/common';
import { documentsText } from './text/documents';
import { employmentText } from './text/employment';
import { fundingText } from './text/funding';
import { goldText } from './text/gold';
import { homeText } from './text/home';
import { inboxText } from './text/inbox';
import { legalText } from './text/legal';
import { loanPageText } from './text/loan-page';
import { loansText } from './text/loans';
import { moneyText } from './text/money';
import { paymentLinksText } from './text/payment-links';
import { paymentsText } from './text/payments';
import { portfolioText } from './text/portfolio';
import { reportsText } from './text/reports';
import { reviewText } from './text/review';
import { scoreText } from './text/score';
import { settingsText } from './text/settings';
import { statementsText } from './text/statements';
import { transferOperationsText } from './text/transfer-operations';
import { transfersText } from './text/transfers';
import { verificationText } from './text/verification';

export const NAMESPACES = {
  account: accountText,
  auth: authText,
  borrowing: borrowingText,
  common: commonText,
  documents: documentsText,
  funding: fundingText,
  home: homeText,
  legal: legalText,
  loans: loansText,
  money: moneyText,
  review: reviewText,
  settings: settingsText,
  verification: verificationText,
  loanPage: loanPageText,
  audit: auditText,
  employment: employmentText,
  advances: advancesText,
  transfers: transfersText,
  transferOperations: transferOperationsText,
  statements: statementsText,
  score: scoreText,
  cards: cardsText,
  paymentLinks: paymentLinksText,
  payments: paymentsText,
  autoFunding: autoFundingText,
  portfolio: portfolioText,
  gold: goldText,
  bonds: bondsText,
  reports: reportsText,
  inbox: inboxText,
};
