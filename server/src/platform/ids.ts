import { randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Returns a time-ordered UUID, so that `ORDER BY id` is creation order. Never use it as a secret. */
export function generateId(): string {
  return v7();
}

/** Returns `digitCount` cryptographically random digits. */
export function generateDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}

/** Appends the Luhn check digit to `digits`, so that a mistyped number matches no other number. */
export function appendCheckDigit(digits: string): string {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return digits + String((10 - (checksum % 10)) % 10);
}
