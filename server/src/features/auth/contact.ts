import type { RecipientInput } from '@bekal/core/auth/routes';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { RefusalError } from '../../platform/refusal-error';
import type { Contact } from '../users/users';

/** `0812…`, `62812…` and `+62 812-…` become one number. Foreign numbers are refused to prevent SMS toll fraud. */
export function normalizeContact({ email, phone = '' }: RecipientInput): Contact {
  if (email) return { type: 'email', address: email };
  const phoneNumber = parsePhoneNumberFromString(phone, 'ID');
  if (!phoneNumber?.isValid() || phoneNumber.country !== 'ID')
    throw new RefusalError('phone_invalid', {}, 'phone');
  return { type: 'phone', address: phoneNumber.number };
}
