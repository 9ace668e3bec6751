import type { BankContext } from './bank-context';

export type PayoutService = object;

export function startPayoutService(_bank: BankContext): Promise<PayoutService> {
  return Promise.resolve({});
}
