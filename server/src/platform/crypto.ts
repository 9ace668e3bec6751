import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Returns `iv || tag || ciphertext`. */
export function encryptData(key: Buffer, plaintext: Buffer | string): Buffer {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]);
}

export function decryptData(key: Buffer, encrypted: Buffer): Buffer {
  const decipher = createDecipheriv(CIPHER, key, encrypted.subarray(0, IV_BYTES));
  decipher.setAuthTag(encrypted.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
  return Buffer.concat([
    decipher.update(encrypted.subarray(IV_BYTES + TAG_BYTES)),
    decipher.final(),
  ]);
}

/** HMAC-SHA256 in hex. */
export function computeHmac(key: Buffer, message: Buffer | string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Returns a deterministic token for finding an encrypted `value` by equality. */
export function computeBlindIndex(encryptionKey: Buffer, value: string): string {
  return computeHmac(Buffer.from(hkdfSync('sha256', encryptionKey, '', 'blind-index', 32)), value);
}

export function computeSha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Compares in constant time. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
