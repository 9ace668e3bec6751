import { authRefusals } from '../auth/refusals';
import { documentRefusals } from '../documents/refusals';
import { fundingRefusals } from '../funding/refusals';
import { loanRefusals } from '../loans/refusals';
import { pinRefusals } from '../pin/refusals';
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
};

export type RefusalCode = keyof typeof REFUSAL_CATALOG;
