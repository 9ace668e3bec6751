import { FUNDING_UNIT } from '../loans/limits';
import type { RefusalDefinitions } from '../refusals/definition';

export const fundingRefusals = {
  funding_not_multiple: {
    figures: { unit: FUNDING_UNIT },
    en: 'Fund in multiples of {{unit, number}}.',
    id: 'Danai dalam kelipatan {{unit, number}}.',
  },
  funding_exceeds_needed: {
    en: 'This loan needs only {{neededAmount, rupiah}} more.',
    id: 'Pinjaman ini hanya membutuhkan {{neededAmount, rupiah}} lagi.',
  },
  funding_own_business: {
    status: 403,
    en: 'You cannot fund your own business.',
    id: 'Anda tidak dapat mendanai usaha sendiri.',
  },
  risk_not_acknowledged: {
    en: 'Confirm that you understand the risk first.',
    id: 'Konfirmasi dulu bahwa Anda memahami risikonya.',
  },
  listing_closed: {
    status: 409,
    en: 'This loan is no longer open for funding.',
    id: 'Pinjaman ini sudah tidak menerima pendanaan.',
  },
} satisfies RefusalDefinitions;
