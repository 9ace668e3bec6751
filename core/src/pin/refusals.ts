import type { RefusalDefinitions } from '../refusals/definition';

export const pinRefusals = {
  pin_not_set: { status: 403, en: 'Create your PIN first.', id: 'Buat PIN Anda terlebih dahulu.' },
  pin_already_set: { status: 409, en: 'You already have a PIN.', id: 'Anda sudah memiliki PIN.' },
  pin_guessable: {
    en: 'That PIN is too easy to guess. Avoid repeated or consecutive digits.',
    id: 'PIN itu terlalu mudah ditebak. Hindari angka berulang atau berurutan.',
  },
  pin_incorrect: {
    status: 403,
    en: 'Wrong PIN. Tries left: {{remainingAttempts}}.',
    id: 'PIN salah. Sisa percobaan: {{remainingAttempts}}.',
  },
  pin_locked: {
    status: 423,
    en: 'Too many wrong PINs. Try again at {{lockedUntil, time}} WIB.',
    id: 'PIN salah terlalu sering. Coba lagi pukul {{lockedUntil, time}} WIB.',
  },
  pin_reset_mismatch: {
    en: 'The code or the ID number is wrong. Check both and try again.',
    id: 'Kode atau NIK salah. Periksa keduanya lalu coba lagi.',
  },
  payments_blocked: {
    status: 403,
    en: 'Your PIN was reset, so outgoing payments are paused until {{blockedUntil, datetime}}.',
    id: 'PIN Anda baru diatur ulang, jadi pembayaran keluar diblokir sementara hingga {{blockedUntil, datetime}}.',
  },
  idempotency_key_required: {
    status: 400,
    en: 'The Idempotency-Key header must be a UUID.',
    id: 'Header Idempotency-Key harus berupa UUID.',
  },
  idempotency_key_reused: {
    status: 409,
    en: 'This request was already sent with other details.',
    id: 'Permintaan ini sudah pernah dikirim dengan rincian lain.',
  },
  request_abandoned: {
    status: 409,
    en: 'That request did not reach us in time. No money has moved.',
    id: 'Permintaan itu tidak sampai tepat waktu. Tidak ada dana yang berpindah.',
  },
} satisfies RefusalDefinitions;
