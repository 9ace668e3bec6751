import type { Clock } from '../../platform/clock';
import type { BankSettings } from '../../platform/settings';
import { createCollectionGateway, type CollectionGateway } from './collections';
import { createPayoutGateway, type PayoutGateway } from './payouts';
import { createSnapClient } from './snap-client';
import { createVirtualAccountGateway, type VirtualAccountGateway } from './virtual-accounts';

/** The operator's bank, as features see it. */
export type Bank = VirtualAccountGateway & PayoutGateway & CollectionGateway;

/** Creates the client that speaks SNAP to the address in `settings`. */
export function createSnapBank(settings: BankSettings, clock: Clock): Bank {
  const connection = { client: createSnapClient(settings, clock), settings, clock };
  return {
    ...createVirtualAccountGateway(settings, clock),
    ...createPayoutGateway(connection),
    ...createCollectionGateway(connection),
  };
}
