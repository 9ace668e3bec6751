import type { AccessTokenClaims, TokenPair } from '@bekal/core/auth/routes';
import type { Role } from '@bekal/core/users/roles';
import { create } from 'zustand';

export interface Session extends TokenPair {
  claims: AccessTokenClaims;
}

interface SessionState {
  session: Session | null;
  /** True from choosing a role until Verification has been opened. */
  hasJustRegistered: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasJustRegistered: false,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useRole(): Role | null {
  return useSessionStore((state) => state.session?.claims.role ?? null);
}
