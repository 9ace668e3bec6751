import { createHmac, sign, verify, type KeyObject } from 'node:crypto';
import { convertToJakartaTime, type Instant } from '@bekal/core/dates/calendar';
import { computeSha256 } from '../../platform/crypto';

interface SignedMessage {
  path: string;
  /** The minified JSON, exactly as it is sent or was received. */
  body: Buffer | string;
  timestamp: string;
}

/** `2027-01-07T10:00:00+07:00` */
export function formatSnapTimestamp(instant: Instant): string {
  return convertToJakartaTime(instant).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** SHA256withRSA in Base64. */
export function createRsaSignature(privateKey: KeyObject, text: string): string {
  return sign('sha256', Buffer.from(text), privateKey).toString('base64');
}

export function verifyRsaSignature(publicKey: KeyObject, text: string, signature: string): boolean {
  return verify('sha256', Buffer.from(text), publicKey, Buffer.from(signature, 'base64'));
}

/** The `X-SIGNATURE` of a service call. */
export function createCallSignature(
  clientSecret: string,
  accessToken: string,
  message: SignedMessage,
): string {
  const text = `POST:${message.path}:${accessToken}:${computeSha256(message.body)}:${message.timestamp}`;
  return createHmac('sha512', clientSecret).update(text).digest('base64');
}

/** The text that the bank signs for a notice. */
export function buildNoticeSigningText(message: SignedMessage): string {
  return `POST:${message.path}:${computeSha256(message.body)}:${message.timestamp}`;
}
