import type { RefusalDefinitions } from '../refusals/definition';

export const userRefusals = {
  consent_required: {
    en: 'Please agree to the terms and the risk notice to continue.',
    id: 'Setujui ketentuan dan pemberitahuan risiko untuk melanjutkan.',
  },
  role_already_chosen: {
    status: 409,
    en: 'You have already chosen your type of account.',
    id: 'Anda sudah memilih jenis akun.',
  },
} satisfies RefusalDefinitions;
