import type { RefusalDefinitions } from '../refusals/definition';

export const verificationRefusals = {
  id_number_invalid: {
    en: 'The ID number (NIK) on your KTP has 16 digits.',
    id: 'NIK pada KTP terdiri dari 16 digit.',
  },
  tax_number_invalid: {
    en: 'A tax number (NPWP) has 15 or 16 digits.',
    id: 'NPWP terdiri dari 15 atau 16 digit.',
  },
  business_details_required: {
    en: 'Add your business name, type and tax number.',
    id: 'Lengkapi nama usaha, jenis usaha, dan NPWP.',
  },
  verification_already_submitted: {
    status: 409,
    en: 'We already have your verification.',
    id: 'Verifikasi Anda sudah kami terima.',
  },
  verification_already_decided: {
    status: 409,
    en: 'A colleague has already decided this verification.',
    id: 'Verifikasi ini sudah diputuskan oleh rekan Anda.',
  },
} satisfies RefusalDefinitions;
