import { accountRoutes, type Account } from '@bekal/core/accounts/routes';
import { useApiQuery, type ApiQuery } from './use-api-query';

/** The balance and virtual account of a verified customer. */
export function useAccount(): ApiQuery<Account> {
  return useApiQuery(accountRoutes.getAccount, {}, { savesOffline: true });
}
