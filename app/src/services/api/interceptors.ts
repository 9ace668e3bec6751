import { SERVER_TIME_HEADER } from '@bekal/core/api/headers';
import { SECOND_MS } from '@bekal/core/dates/calendar';
import {
  CanceledError,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { getServerNow, updateServerOffset } from '@/store/connection';
import { usePreferences } from '@/store/preferences';
import { getSession, type Session } from '@/store/session';

declare module 'axios' {
  interface AxiosRequestConfig {
    isAuthenticated?: boolean;
    /** The session that the request belongs to, from its first attempt. */
    sessionId?: string;
    isRetry?: boolean;
  }
}

const TOKEN_EXPIRY_MARGIN_MS = 10 * SECOND_MS;

function isTokenExpired({ claims }: Session): boolean {
  return claims.exp * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS < Date.parse(getServerNow());
}

/** Cancels a request whose user has signed out, so that its response reaches no other user's cache. */
function requireOwnSession(config: InternalAxiosRequestConfig): Session {
  const session = getSession();
  config.sessionId ??= session?.claims.sid;
  if (!session || session.claims.sid !== config.sessionId) throw new CanceledError('session ended');
  return session;
}

function recordServerTime({ headers }: AxiosResponse): void {
  const serverTime: unknown = headers[SERVER_TIME_HEADER];
  if (typeof serverTime === 'string') updateServerOffset(serverTime);
}

/** Adds the language and the token to every request, and refreshes an expired token once. */
export function installInterceptors(http: AxiosInstance, refreshTokens: () => Promise<void>): void {
  http.interceptors.request.use(async (config) => {
    config.headers.set('accept-language', usePreferences.getState().language);
    if (!config.isAuthenticated) return config;
    if (isTokenExpired(requireOwnSession(config))) await refreshTokens();
    config.headers.set('authorization', `Bearer ${requireOwnSession(config).token}`);
    return config;
  });

  http.interceptors.response.use(
    (response) => {
      recordServerTime(response);
      if (response.config.isAuthenticated) requireOwnSession(response.config);
      return response;
    },
    async (error: unknown) => {
      const config =
        isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
      if (!config?.isAuthenticated || config.isRetry) throw error;
      const usedCurrentToken =
        config.headers.get('authorization') === `Bearer ${requireOwnSession(config).token}`;
      if (usedCurrentToken) await refreshTokens();
      return http.request({ ...config, isRetry: true });
    },
  );
}
