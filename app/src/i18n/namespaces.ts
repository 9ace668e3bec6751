import { accountText } from './text/account';
import { authText } from './text/auth';
import { borrowingText } from './text/borrowing';
import { commonText } from './text/common';
import { documentsText } from './text/documents';
import { fundingText } from './text/funding';
import { homeText } from './text/home';
import { legalText } from './text/legal';
import { loansText } from './text/loans';
import { moneyText } from './text/money';
import { reviewText } from './text/review';
import { settingsText } from './text/settings';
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
};
