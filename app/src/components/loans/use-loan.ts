import { SECOND_MS } from '@bekal/core/dates/calendar';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { PENDING_LOAN_STATUSES } from '@bekal/core/loans/status';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';

const PENDING_POLL_INTERVAL_MS = 4 * SECOND_MS;

/** Polls until disbursement, while reviewers and investors move the loan along. */
export function useLoan(id: string): ApiQuery<LoanDetail> {
  return useApiQuery(
    loanRoutes.getLoan,
    { params: { id } },
    {
      savesOffline: true,
      getPollInterval: ({ status }) =>
        PENDING_LOAN_STATUSES.includes(status) && PENDING_POLL_INTERVAL_MS,
    },
  );
}
