import type { Access } from '@bekal/core/api/access';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Role } from '@bekal/core/users/roles';
import type { VerifyStatus } from '@bekal/core/verification/status';
import { RefusalError } from '../refusal-error';

/** The caller of a request, read from the database rather than from the token's claims. */
export interface SessionUser {
  id: string;
  sessionId: string;
  role: Role | null;
  verifyStatus: VerifyStatus;
  paymentsBlockedUntil: Instant | null;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null on a public route. */
    user: SessionUser | null;
  }
}

export function assertAccess(access: Access, user: SessionUser): void {
  if (access.type !== 'role') return;
  if (!user.role || !access.roles.includes(user.role)) throw new RefusalError('role_not_allowed');
  if (access.requiresVerification && user.verifyStatus !== 'verified') {
    throw new RefusalError('verification_required');
  }
}
