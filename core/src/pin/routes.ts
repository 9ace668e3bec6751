import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import { emptySchema, idSchema } from '../api/schemas';
import { codeSchema, codeSentSchema } from '../auth/routes';
import { idNumberSchema } from '../verification/routes';

export const pinHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const pinRoutes = {
  createPin: {
    method: 'POST',
    path: '/pin',
    summary: 'Set the first PIN',
    access: ACCESS.signedIn,
    body: z.object({ newPinHash: pinHashSchema }),
    response: emptySchema,
  },
  changePin: {
    method: 'PUT',
    path: '/pin',
    summary: 'Change the PIN, given the current one',
    access: ACCESS.signedIn,
    kind: 'pin',
    body: z.object({ newPinHash: pinHashSchema }),
    response: emptySchema,
  },
  requestPinResetCode: {
    method: 'POST',
    path: '/pin/reset/otp',
    summary: 'Send a code for resetting a forgotten PIN',
    access: ACCESS.customer,
    response: codeSentSchema,
  },
  resetPin: {
    method: 'POST',
    path: '/pin/reset',
    summary: 'Reset the PIN with a fresh code and the national ID number',
    access: ACCESS.customer,
    body: z.object({ code: codeSchema, idNumber: idNumberSchema, newPinHash: pinHashSchema }),
    response: emptySchema,
  },
  resolveMoneyRequest: {
    method: 'POST',
    path: '/money-requests/:key/resolve',
    summary: 'Get the response stored for an idempotency key, or retire the key if it has none',
    access: ACCESS.verifiedUser,
    params: z.object({ key: idSchema }),
    response: z.object({ statusCode: z.int(), body: z.unknown() }),
  },
} as const satisfies Routes;
