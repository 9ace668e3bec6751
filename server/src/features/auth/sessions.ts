import type { TokenPair } from '@bekal/core/auth/routes';
import { addMilliseconds, DAY_MS, MINUTE_MS, type Instant } from '@bekal/core/dates/calendar';
import type { DatabaseContext, DataContext } from '../../platform/context';
import { prepareBatchedQuery, type BatchInput } from '../../platform/database/batched-query';
import type { SessionUser } from '../../platform/http/session-user';
import { generateId } from '../../platform/ids';
import { createCleanupSweep } from '../../platform/jobs/cleanup';
import { RefusalError } from '../../platform/refusal-error';
import type { UserRow } from '../users/tables';
import type { SessionRow } from './tables';
import { issueTokens, parseRefreshToken, verifyAccessToken } from './tokens';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** How long the previous refresh token stays valid, for a client that lost the reply. */
const ROTATION_GRACE_PERIOD_MS = 2 * MINUTE_MS;

export async function startSession(
  context: DataContext,
  user: Pick<UserRow, 'id' | 'role'>,
): Promise<TokenPair> {
  const session = {
    id: generateId(),
    userId: user.id,
    generation: 1,
    rotatedAt: context.clock.getNow(),
  };
  await context.db.insertInto('sessions').values(session).execute();
  return issueTokens(context, session, user.role);
}

const selectSessionUser = prepareBatchedQuery(
  (db, input: BatchInput<{ sessionId: string }>) =>
    db
      .selectFrom(input)
      .innerJoin('sessions', 'sessions.id', 'input.sessionId')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'sessionId', 'role', 'verifyStatus', 'paymentsBlockedUntil']),
  { columnTypes: { sessionId: 'uuid' }, keyColumns: ['sessionId'] },
);

/** The session is read on every request, so revoking it ends its access token at once. */
export async function authenticateRequest(
  context: DataContext,
  authorizationHeader = '',
): Promise<SessionUser> {
  const claims = await verifyAccessToken(context, authorizationHeader.replace(/^Bearer /i, ''));
  if (!claims) throw new RefusalError('signed_out');
  const user = await selectSessionUser(context.db, { sessionId: claims.sid });
  if (!user) throw new RefusalError('signed_out');
  return user;
}

export async function revokeSession({ db }: DatabaseContext, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Returns the number of sessions revoked. */
export async function revokeOtherSessions(
  { db }: DatabaseContext,
  user: SessionUser,
): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '<>', user.sessionId)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

function wasJustRotatedFrom(session: SessionRow, generation: number, now: Instant): boolean {
  return (
    session.generation === generation + 1 &&
    addMilliseconds(session.rotatedAt, ROTATION_GRACE_PERIOD_MS) > now
  );
}

/** Rotates the refresh token. Presenting an older one is treated as theft and revokes the session. */
export async function refreshSession(
  context: DataContext,
  refreshToken: string,
): Promise<TokenPair> {
  const { db, clock } = context;
  const presented = parseRefreshToken(context, refreshToken);
  if (!presented) throw new RefusalError('signed_out');

  const now = clock.getNow();
  await db
    .updateTable('sessions')
    .set({ generation: presented.generation + 1, rotatedAt: now })
    .where('id', '=', presented.id)
    .where('generation', '=', presented.generation)
    .where('rotatedAt', '>', addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS))
    .execute();
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('sessions')
    .select('role')
    .where('sessions.id', '=', presented.id)
    .executeTakeFirst();
  if (session && wasJustRotatedFrom(session, presented.generation, now)) {
    return issueTokens(context, session, session.role);
  }
  await revokeSession(context, presented.id);
  throw new RefusalError('signed_out');
}

export const sessionCleanupSweep = createCleanupSweep({
  name: 'delete_idle_sessions',
  table: 'sessions',
  keyColumn: 'id',
  timeColumn: 'rotatedAt',
  retentionMs: SESSION_IDLE_TIMEOUT_MS,
});
