import type { RefusalDefinitions } from '../refusals/definition';

export const authRefusals = {
  recipient_required: {
    en: 'Enter your email address or phone number.',
    id: 'Masukkan alamat email atau nomor ponsel Anda.',
  },
  phone_invalid: {
    en: 'Enter an Indonesian mobile number, such as 0812 3456 7890.',
    id: 'Masukkan nomor ponsel Indonesia, misalnya 0812 3456 7890.',
  },
  sms_not_configured: {
    status: 409,
    en: 'Codes by SMS are not available yet. Use your email address.',
    id: 'Kode lewat SMS belum tersedia. Gunakan alamat email Anda.',
  },
  code_invalid: {
    en: 'That code is wrong or has expired. Check it, or ask for a new one.',
    id: 'Kode salah atau sudah kedaluwarsa. Periksa lagi, atau minta kode baru.',
  },
  email_in_use: {
    status: 409,
    en: 'That email address belongs to another Bekal account.',
    id: 'Alamat email itu sudah dipakai akun Bekal lain.',
  },
  email_already_set: {
    status: 409,
    en: 'Your account already has an email address.',
    id: 'Akun Anda sudah memiliki alamat email.',
  },
} satisfies RefusalDefinitions;
