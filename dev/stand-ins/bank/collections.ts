import type { BankContext } from './bank-context';

export type CollectionService = object;

export function startCollectionService(_bank: BankContext): Promise<CollectionService> {
  return Promise.resolve({});
}
