import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { idSchema, instantSchema, rupiahSchema } from '../api/schemas';
import { LANGUAGES } from '../i18n/language';
import { OPTIONAL_TOPICS } from '../notifications/topics';
import { refuseWith } from '../refusals/schema-issues';
import { VERIFY_STATUSES } from '../verification/status';
import { BUSINESS_TYPES } from './business-types';
import { ROLES } from './roles';

export const businessSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: z.enum(BUSINESS_TYPES),
  /** The full tax number is withheld: for a sole trader it equals the national ID number. */
  taxNoLast4: z.string(),
  /** Null until a bank statement has been read. */
  monthlyRevenue: rupiahSchema.nullable(),
});

/** The signed-in user. It holds no ID number, so the app may cache it. */
export const profileSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES).nullable(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  mutedTopics: z.array(z.enum(OPTIONAL_TOPICS)),
  verifyStatus: z.enum(VERIFY_STATUSES),
  verifyReason: z.string().nullable(),
  hasPin: z.boolean(),
  pinSalt: z.string(),
  pinLockedUntil: instantSchema.nullable(),
  paymentsBlockedUntil: instantSchema.nullable(),
  business: businessSchema.nullable(),
  createdAt: instantSchema,
});
export type Profile = z.output<typeof profileSchema>;

export const consentSchema = z
  .boolean()
  .refine((consent) => consent, refuseWith('consent_required'));

export const userRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user',
    access: ACCESS.signedIn,
    response: profileSchema,
  },
  chooseRole: {
    method: 'POST',
    path: '/me/role',
    summary: 'Choose a role and consent to the terms and the risk notice, once',
    access: ACCESS.signedIn,
    body: z.object({ role: z.enum(['business', 'investor']), consent: consentSchema }),
    response: profileSchema,
  },
  updatePreferences: {
    method: 'PATCH',
    path: '/me/preferences',
    summary: 'Set the language of mail, and the topics that send no mail or reminder',
    access: ACCESS.signedIn,
    body: z.object({
      language: z.enum(LANGUAGES).optional(),
      mutedTopics: z.array(z.enum(OPTIONAL_TOPICS)).max(OPTIONAL_TOPICS.length).optional(),
    }),
    response: profileSchema,
  },
} as const satisfies Routes;
