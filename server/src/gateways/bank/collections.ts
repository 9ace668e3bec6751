import type { SnapConnection } from './snap-client';

export type CollectionGateway = object;

export function createCollectionGateway(_connection: SnapConnection): CollectionGateway {
  return {};
}
