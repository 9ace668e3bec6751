import { authRefusals } from '../auth/refusals';
import { autoFundingRefusals } from '../auto-funding/refusals';
import { bondRefusals } from '../bonds/refusals';
import { cardRefusals } from '../cards/refusals';
import { documentRefusals } from '../documents/refusals';
import { employmentRefusals } from '../employment/refusals';
import { fundingRefusals } from '../funding/refusals';
import { goldRefusals } from '../gold/refusals';
import { loanRefusals } from '../loans/refusals';
import { paymentLinkRefusals } from '../payment-links/refusals';
import { pinRefusals } from '../pin/refusals';
import { scoreRefusals } from '../score/refusals';
import { statementRefusals } from '../statements/refusals';
import { transferRefusals } from '../transfers/refusals';
import { userRefusals } from '../users/refusals';
import { verificationRefusals } from '../verification/refusals';
import { commonRefusals } from './common';

/** Every refusal that the server returns or a form shows. Codes are unique across features. */
export const REFUSAL_CATALOG = {
  ...commonRefusals,
  ...authRefusals,
  ...documentRefusals,
  ...fundingRefusals,
  ...loanRefusals,
  ...pinRefusals,
  ...userRefusals,
  ...verificationRefusals,
  ...employmentRefusals,
  ...transferRefusals,
  ...statementRefusals,
  ...scoreRefusals,
  ...cardRefusals,
  ...paymentLinkRefusals,
  ...autoFundingRefusals,
  ...goldRefusals,
  ...bondRefusals,
};

export type RefusalCode = keyof typeof REFUSAL_CATALOG;
