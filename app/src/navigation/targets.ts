import type { Target, TargetType } from '@bekal/core/api/targets';
import { openScreen } from './actions';

const TARGET_OPENERS: Record<TargetType, (id: string | null) => void> = {
  account: () => openScreen('Activity'),
  verification: () => openScreen('Verification'),
  security: () => openScreen('Profile'),
  loan: (id) => (id ? openScreen('Loan', { id }) : openScreen('Loans')),
  funding: (id) => (id ? openScreen('Funding', { id }) : openScreen('Portfolio')),
  employment: (id) => (id ? openScreen('Employee', { id }) : openScreen('Employees')),
  advance: (id) => (id ? openScreen('Advance', { id }) : openScreen('Advances')),
  transfer: (id) => (id ? openScreen('Transfer', { id }) : openScreen('ScheduledTransfers')),
  card: (id) => (id ? openScreen('Card', { id }) : openScreen('Cards')),
  payment_link: (id) => (id ? openScreen('PaymentLink', { id }) : openScreen('PaymentLinks')),
  auto_plan: () => openScreen('AutoFunding'),
  gold: (id) => (id ? openScreen('GoldReceipt', { id }) : openScreen('Gold')),
  bond_order: (id) => (id ? openScreen('BondOrder', { id }) : openScreen('Bonds')),
  operations: () => openScreen('TransferOperations'),
};

/** Opens the record that a notification or an activity row is about, or its list if `id` is null. */
export function openTarget({ type, id }: Target): void {
  TARGET_OPENERS[type](id);
}
