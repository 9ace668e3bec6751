import type { Target, TargetType } from '@bekal/core/api/targets';
import { openScreen } from './actions';

const TARGET_OPENERS: Partial<Record<TargetType, (id: string) => void>> = {
  account: () => openScreen('Activity'),
  verification: () => openScreen('Verification'),
  security: () => openScreen('Profile'),
  loan: (id) => openScreen('Loan', { id }),
  funding: (id) => openScreen('Listing', { id }),
};

/** Opens the record that a notification or an activity row is about. */
export function openTarget({ type, id }: Target): void {
  TARGET_OPENERS[type]?.(id ?? '');
}
