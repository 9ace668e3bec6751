import type { BankAccount, TransferTermsInput } from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import type { Payee, Transfer } from '@bekal/core/transfers/schemas';
import type { ApiClient } from '../api-client';
import { SAMPLE_PAYEES } from '../stand-ins/bank/account-directory';

export function lookUpPayee(
  user: ApiClient,
  account: BankAccount = SAMPLE_PAYEES.landlord,
): Promise<Payee> {
  return user.callRoute(transferRoutes.lookUpPayee, { body: account });
}

export async function savePayee(user: ApiClient, account?: BankAccount): Promise<Payee> {
  const { id } = await lookUpPayee(user, account);
  return user.callRoute(transferRoutes.updatePayee, { params: { id }, body: { isSaved: true } });
}

/** Looks the payee up and creates a transfer, by default Rp 200,000 now to the sample landlord. */
export async function sendTransfer(
  user: ApiClient,
  options: Partial<TransferTermsInput & BankAccount> = {},
): Promise<Transfer> {
  const request = { ...SAMPLE_PAYEES.landlord, amount: 200_000, ...options };
  const { accountName } = await lookUpPayee(user, request);
  return user.callRoute(transferRoutes.createTransfer, { body: { ...request, accountName } });
}
