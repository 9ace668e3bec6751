import { randomUUID } from 'node:crypto';
import { CODE_LIFETIME_MS } from '@bekal/core/auth/limits';
import { authRoutes, type AccessTokenClaims, type TokenPair } from '@bekal/core/auth/routes';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import { documentRoutes } from '@bekal/core/documents/routes';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { fakeRoute, SAMPLE_ID, type FakeRoute, type FakeState } from './fake-route';

export const DEFAULT_PROFILE: Profile = {
  id: SAMPLE_ID,
  role: 'business',
  name: 'Sari Wulandari',
  email: 'owner@bekal.test',
  phone: null,
  language: 'en',
  mutedTopics: [],
  verifyStatus: 'verified',
  verifyReason: null,
  hasPin: true,
  pinSalt: 'salt',
  pinLockedUntil: null,
  paymentsBlockedUntil: null,
  business: {
    id: SAMPLE_ID,
    name: 'Toko Kenari',
    type: 'retail',
    taxNoLast4: '1000',
    monthlyRevenue: null,
  },
  createdAt: '2026-07-01T03:00:00.000Z',
};

/** Issues an unsigned JWT that expires in 15 minutes. */
export function issueFakeTokens(state: FakeState): TokenPair {
  const { id, role } = state.profile;
  const claims: AccessTokenClaims = {
    sub: id,
    sid: id,
    role,
    exp: (Date.parse(state.getNow()) + 15 * MINUTE_MS) / SECOND_MS,
  };
  return {
    token: `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`,
    refreshToken: randomUUID(),
  };
}

export function createSessionRoutes(state: FakeState): FakeRoute[] {
  function updateProfile(changes: Partial<Profile>): Profile {
    state.profile = { ...state.profile, ...changes };
    return state.profile;
  }

  return [
    fakeRoute(authRoutes.requestSignInCode, ({ body }) => ({
      sentTo: body.email ?? body.phone ?? '',
      expiresAt: addMilliseconds(state.getNow(), CODE_LIFETIME_MS),
    })),
    fakeRoute(authRoutes.verifySignInCode, () => ({
      ...issueFakeTokens(state),
      user: state.profile,
    })),
    fakeRoute(authRoutes.refreshTokens, () => issueFakeTokens(state)),
    fakeRoute(authRoutes.signOut, () => ({})),
    fakeRoute(userRoutes.getProfile, () => state.profile),
    fakeRoute(userRoutes.chooseRole, ({ body }) => updateProfile({ role: body.role })),
    fakeRoute(userRoutes.updatePreferences, ({ body }) => updateProfile(body)),
    fakeRoute(verificationRoutes.submitVerification, ({ body }) =>
      updateProfile({ name: body.name, verifyStatus: 'pending' }),
    ),
    fakeRoute(documentRoutes.uploadDocument, ({ query }) => ({
      id: randomUUID(),
      kind: query.kind,
      fileName: query.kind,
      mimeType: 'image/jpeg',
      sizeBytes: 1,
      createdAt: state.getNow(),
    })),
    fakeRoute(documentRoutes.downloadDocument, () => new ArrayBuffer(1)),
  ];
}
