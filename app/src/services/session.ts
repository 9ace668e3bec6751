import { authRoutes, type AccessTokenClaims, type TokenPair } from '@bekal/core/auth/routes';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import type { QueryClient } from '@tanstack/react-query';
import { jwtDecode } from 'jwt-decode';
import { getSession, useSessionStore, type Session } from '@/store/session';
import { readJson } from '@/store/storage';
import { eraseUserData, loadUserData } from '@/store/user-data';
import type { ApiClient } from './api/client';
import { findRefusal } from './api/problem';
import { storeResponse } from './api/query-cache';
import type { Device } from './device/device';

export interface SessionService {
  /** Restores the stored session without a request, so it also works offline. */
  restoreSession(): Promise<void>;
  signIn(tokens: TokenPair, profile: Profile): Promise<void>;
  /** Concurrent callers share one request. Only a refusal signs the user out. */
  refreshTokens: () => Promise<void>;
  /** Call it after a role is chosen. It gets a token with that role, which opens the app. */
  completeRegistration(profile: Profile): Promise<void>;
  signOut(): Promise<void>;
}

export const TOKEN_STORAGE_KEY = 'bekal.tokens';

function decodeSession({ token, refreshToken }: TokenPair): Session {
  return { token, refreshToken, claims: jwtDecode<AccessTokenClaims>(token) };
}

export function createSessionService(
  api: ApiClient,
  device: Device,
  queryClient: QueryClient,
): SessionService {
  let pendingRefresh: Promise<void> | null = null;

  async function storeTokens({ token, refreshToken }: TokenPair): Promise<void> {
    useSessionStore.setState({ session: decodeSession({ token, refreshToken }) });
    await device.secureStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify({ token, refreshToken }));
  }

  async function clearSession(): Promise<void> {
    useSessionStore.setState(useSessionStore.getInitialState());
    const erasure = eraseUserData();
    queryClient.clear();
    await Promise.all([
      erasure,
      device.secureStorage.removeItem(TOKEN_STORAGE_KEY),
      device.reminders.replaceReminders([]),
    ]);
    device.files.clearFileCache();
  }

  async function requestNewTokens(): Promise<void> {
    const refreshToken = getSession()?.refreshToken;
    if (!refreshToken) return;
    const isStillCurrent = (): boolean => getSession()?.refreshToken === refreshToken;
    try {
      const tokens = await api.callRoute(authRoutes.refreshTokens, { body: { refreshToken } });
      if (isStillCurrent()) await storeTokens(tokens);
    } catch (error) {
      if (findRefusal(error)?.code === 'signed_out' && isStillCurrent()) await clearSession();
      throw error;
    }
  }

  function refreshTokens(): Promise<void> {
    pendingRefresh ??= requestNewTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    refreshTokens,
    async restoreSession() {
      const tokens = await readJson<TokenPair>(device.secureStorage, TOKEN_STORAGE_KEY);
      const session = tokens && decodeSession(tokens);
      if (session) await loadUserData(device.userStorage, session.claims.sub);
      useSessionStore.setState({ session, hasJustRegistered: false });
    },
    async signIn(tokens, profile) {
      await loadUserData(device.userStorage, profile.id);
      storeResponse(queryClient, userRoutes.getProfile, {}, profile);
      await storeTokens(tokens);
    },
    async completeRegistration(profile) {
      storeResponse(queryClient, userRoutes.getProfile, {}, profile);
      useSessionStore.setState({ hasJustRegistered: true });
      await refreshTokens();
    },
    async signOut() {
      // The device forgets the session even if the server cannot be reached.
      await api.callRoute(authRoutes.signOut, {}).catch(() => undefined);
      await clearSession();
    },
  };
}
