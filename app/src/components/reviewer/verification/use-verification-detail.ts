import { verificationRoutes, type VerificationDetail } from '@bekal/core/verification/routes';
import { useQuery } from '@tanstack/react-query';
import type { ApiQuery } from '@/hooks/use-api-query';
import { getQueryKey } from '@/services/api/query-cache';
import { useServices } from '@/services/services';

interface VerificationDetailQuery extends ApiQuery<VerificationDetail> {
  /** Applies `changes` to the cached detail, without a request. */
  updateDetail: (changes: Partial<VerificationDetail>) => void;
}

/** Every fetch is audited, so the detail is fetched once and dropped when its screen closes. */
export function useVerificationDetail(id: string): VerificationDetailQuery {
  const { api, queryClient } = useServices();
  const input = { params: { id } };
  const queryKey = getQueryKey(verificationRoutes.getVerification, input);
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: () => api.callRoute(verificationRoutes.getVerification, input),
    staleTime: 'static',
    gcTime: 0,
  });

  function updateDetail(changes: Partial<VerificationDetail>): void {
    queryClient.setQueryData<VerificationDetail>(
      queryKey,
      (detail) => detail && { ...detail, ...changes },
    );
  }

  return { data, error, updatedAtMs: dataUpdatedAt, refetch, updateDetail };
}
