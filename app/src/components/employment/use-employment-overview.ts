import { SECOND_MS } from '@bekal/core/dates/calendar';
import { employmentRoutes } from '@bekal/core/employment/routes';
import type { EmploymentOverview } from '@bekal/core/employment/schemas';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';

export const ADVANCE_POLL_INTERVAL_MS = 4 * SECOND_MS;

/** The user's invitations and employment. It polls while an advance is pending. */
export function useEmploymentOverview(): ApiQuery<EmploymentOverview> {
  return useApiQuery(
    employmentRoutes.getEmploymentOverview,
    {},
    {
      savesOffline: true,
      getPollInterval: ({ pendingAdvance }) => pendingAdvance !== null && ADVANCE_POLL_INTERVAL_MS,
    },
  );
}
