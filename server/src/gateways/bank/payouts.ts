import type { SnapConnection } from './snap-client';

export type PayoutGateway = object;

export function createPayoutGateway(_connection: SnapConnection): PayoutGateway {
  return {};
}
