import { authRoutes } from '@bekal/core/auth/routes';
import { implementRoute, type Feature } from '../../feature';
import { rateLimitCleanupSweep } from '../../platform/rate-limit';
import { RefusalError } from '../../platform/refusal-error';
import { getProfile } from '../users/profile';
import { upsertUser } from '../users/users';
import { addEmail, createAddEmailScope } from './add-email';
import { normalizeContact } from './contact';
import { codeCleanupSweep, consumeOneTimeCode, sendOneTimeCode } from './one-time-codes';
import {
  refreshSession,
  revokeOtherSessions,
  revokeSession,
  sessionCleanupSweep,
  startSession,
} from './sessions';

export const authFeature: Feature = {
  sweeps: [rateLimitCleanupSweep, codeCleanupSweep, sessionCleanupSweep],
  routes: [
    implementRoute(authRoutes.requestSignInCode, ({ context, body, language, clientAddress }) =>
      sendOneTimeCode(
        context,
        { purpose: 'sign_in', contact: normalizeContact(body) },
        { language, clientAddress },
      ),
    ),

    implementRoute(authRoutes.verifySignInCode, async ({ context, body, language }) => {
      const contact = normalizeContact(body);
      if (!(await consumeOneTimeCode(context, { purpose: 'sign_in', contact }, body.code))) {
        throw new RefusalError('code_invalid', {}, 'code');
      }
      const user = await upsertUser(context, contact, language);
      return { ...(await startSession(context, user)), user: await getProfile(context, user.id) };
    }),

    implementRoute(authRoutes.refreshTokens, ({ context, body }) =>
      refreshSession(context, body.refreshToken),
    ),

    implementRoute(authRoutes.signOut, async ({ context, user }) => {
      await revokeSession(context, user.sessionId);
      return {};
    }),

    implementRoute(authRoutes.signOutOtherDevices, async ({ context, user }) => ({
      revokedCount: await revokeOtherSessions(context, user),
    })),

    implementRoute(
      authRoutes.requestEmailCode,
      ({ context, user, body, language, clientAddress }) =>
        sendOneTimeCode(context, createAddEmailScope(user.id, body.email), {
          language,
          clientAddress,
        }),
    ),

    implementRoute(authRoutes.addEmail, async ({ context, user, body }) => {
      await addEmail(context, user.id, body.email, body.code);
      return getProfile(context, user.id);
    }),
  ],
};
