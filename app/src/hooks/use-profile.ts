import { SECOND_MS } from '@bekal/core/dates/calendar';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import { useApiQuery, type ApiQuery } from './use-api-query';

const PENDING_POLL_INTERVAL_MS = 3 * SECOND_MS;

/** The signed-in user. It polls while verification is pending, so the app unlocks by itself. */
export function useProfile(): ApiQuery<Profile> {
  return useApiQuery(
    userRoutes.getProfile,
    {},
    {
      savesOffline: true,
      staleTimeMs: 10 * SECOND_MS,
      getPollInterval: (profile) => profile.verifyStatus === 'pending' && PENDING_POLL_INTERVAL_MS,
    },
  );
}
