import { subtle, type webcrypto } from 'node:crypto';
import type { AccessTokenClaims, TokenPair } from '@bekal/core/auth/routes';
import { MINUTE_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import type { Role } from '@bekal/core/users/roles';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { DataContext } from '../../platform/context';
import { areSecretsEqual, computeHmac } from '../../platform/crypto';
import type { SessionRow } from './tables';

type SessionGeneration = Pick<SessionRow, 'id' | 'generation'>;

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';
const KEY_ALGORITHM = { name: 'HMAC', hash: 'SHA-256' };
const MAX_CACHED_TOKEN_COUNT = 20_000;

/** jose imports a key and verifies a signature on the thread pool, at about the cost of a query. */
interface TokenCache {
  key: Promise<webcrypto.CryptoKey>;
  claimsByVerifiedToken: Map<string, AccessTokenClaims>;
}

const cachesByTokenKey = new WeakMap<Buffer, TokenCache>();

function getTokenCache({ settings: { tokenKey } }: DataContext): TokenCache {
  const cache = cachesByTokenKey.get(tokenKey) ?? {
    key: subtle.importKey('raw', tokenKey, KEY_ALGORITHM, false, ['sign', 'verify']),
    claimsByVerifiedToken: new Map(),
  };
  cachesByTokenKey.set(tokenKey, cache);
  return cache;
}

/** The token is derived from the session and `TOKEN_KEY`, so the database holds no credential. */
function createRefreshToken({ settings }: DataContext, session: SessionGeneration): string {
  const payload = `${session.id}.${session.generation}`;
  return `${payload}.${computeHmac(settings.tokenKey, `refresh:${payload}`)}`;
}

/** Returns null unless this server issued `refreshToken`. */
export function parseRefreshToken(
  context: DataContext,
  refreshToken: string,
): SessionGeneration | null {
  const [id = '', generation] = refreshToken.split('.');
  const session = { id, generation: Number(generation) };
  return areSecretsEqual(refreshToken, createRefreshToken(context, session)) ? session : null;
}

export async function issueTokens(
  context: DataContext,
  session: SessionRow,
  role: Role | null,
): Promise<TokenPair> {
  const expiresAtMs = Date.parse(context.clock.getNow()) + ACCESS_TOKEN_LIFETIME_MS;
  const claims: AccessTokenClaims = {
    sub: session.userId,
    sid: session.id,
    role,
    exp: Math.floor(expiresAtMs / SECOND_MS),
  };
  const token = await new SignJWT({ ...claims })
    .setProtectedHeader({ alg: ALGORITHM })
    .sign(await getTokenCache(context).key);
  return { token, refreshToken: createRefreshToken(context, session) };
}

/** Returns null if `token` is malformed, forged or expired. */
export async function verifyAccessToken(
  context: DataContext,
  token: string,
): Promise<AccessTokenClaims | null> {
  const { key, claimsByVerifiedToken } = getTokenCache(context);
  const currentDate = new Date(context.clock.getNow());
  const knownClaims = claimsByVerifiedToken.get(token);
  if (knownClaims && knownClaims.exp * SECOND_MS > currentDate.getTime()) return knownClaims;
  try {
    const options = { algorithms: [ALGORITHM], currentDate };
    const { payload } = await jwtVerify<AccessTokenClaims>(token, await key, options);
    if (claimsByVerifiedToken.size >= MAX_CACHED_TOKEN_COUNT) claimsByVerifiedToken.clear();
    claimsByVerifiedToken.set(token, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
