import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  createTextSchema,
  digitStringSchema,
  emailSchema,
  emptySchema,
  instantSchema,
} from '../api/schemas';
import { refuseWith } from '../refusals/schema-issues';
import type { Role } from '../users/roles';
import { profileSchema } from '../users/routes';
import { CODE_LENGTH } from './limits';

export const codeSchema = digitStringSchema
  .length(CODE_LENGTH, refuseWith('code_invalid'))
  .regex(/^\d+$/, refuseWith('code_invalid'));

const recipientSchema = z
  .object({ email: emailSchema.optional(), phone: createTextSchema(32).optional() })
  .refine(
    ({ email, phone }) => (email === undefined) !== (phone === undefined),
    refuseWith('recipient_required'),
  );
export type RecipientInput = z.output<typeof recipientSchema>;

export const codeSentSchema = z.object({ sentTo: z.string(), expiresAt: instantSchema });
export type CodeSent = z.output<typeof codeSentSchema>;

const tokenPairSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

/** The payload of an access token. */
export interface AccessTokenClaims {
  /** User id. */
  sub: string;
  /** Session id. */
  sid: string;
  /** Null until the user has chosen a role. */
  role: Role | null;
  /** Expiry, in seconds since the epoch, by the server's clock. */
  exp: number;
}

export const authRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/otp',
    summary: 'Send a one-time sign-in code to an email address or a phone number',
    access: ACCESS.public,
    body: recipientSchema,
    response: codeSentSchema,
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a code for tokens, creating the user on first sign-in',
    access: ACCESS.public,
    body: recipientSchema.safeExtend({ code: codeSchema }),
    response: tokenPairSchema.extend({ user: profileSchema }),
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token and issue an access token with the current role',
    access: ACCESS.public,
    body: z.object({ refreshToken: createTextSchema(200) }),
    response: tokenPairSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the current session and both of its tokens',
    access: ACCESS.signedIn,
    response: emptySchema,
  },
  signOutOtherDevices: {
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'Revoke every other session of the user',
    access: ACCESS.signedIn,
    response: z.object({ revokedCount: z.int() }),
  },
  requestEmailCode: {
    method: 'POST',
    path: '/me/email/otp',
    summary: 'Send a code to an email address that the user wants to add',
    access: ACCESS.signedIn,
    body: z.object({ email: emailSchema }),
    response: codeSentSchema,
  },
  addEmail: {
    method: 'POST',
    path: '/me/email',
    summary: 'Add an email address, confirmed by its code',
    access: ACCESS.signedIn,
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: profileSchema,
  },
} as const satisfies Routes;
