import { HOUR_MS, MINUTE_MS } from '../dates/calendar';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 3;
export const PIN_LOCK_DURATION_MS = 30 * MINUTE_MS;
export const PIN_RESET_BLOCK_DURATION_MS = 24 * HOUR_MS;

/**
 * `pinHash` is the lower-case hex of PBKDF2-HMAC-SHA256 over the UTF-8 bytes of the PIN and of the
 * profile's `pinSalt`. Changing a parameter invalidates every stored PIN.
 */
export const PIN_HASH_PARAMETERS = { iterations: 210_000, keyLengthBytes: 32 } as const;

/** Detects repeated and consecutive digits. Only the device can check: the server sees a hash. */
export function isGuessablePin(pin: string): boolean {
  return /^(\d{1,3})\1+$/.test(pin) || '01234567890'.includes(pin) || '09876543210'.includes(pin);
}
