import type { Clock } from '../../platform/clock';
import type { BankSettings } from '../../platform/settings';
import { createVirtualAccountGateway, type VirtualAccountGateway } from './virtual-accounts';

/** The operator's bank, as features see it. */
export type Bank = VirtualAccountGateway;

/** Creates the client that speaks SNAP to the address in `settings`. */
export function createSnapBank(settings: BankSettings, clock: Clock): Bank {
  return { ...createVirtualAccountGateway(settings, clock) };
}
