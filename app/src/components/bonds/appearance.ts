import type { BondType } from '@bekal/core/bonds/limits';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const BOND_TYPE_APPEARANCE: Record<BondType, { icon: IconName; tone: Tone }> = {
  retail: { icon: 'ribbon', tone: 'info' },
  savings: { icon: 'wallet', tone: 'purple' },
  sukuk: { icon: 'moon', tone: 'good' },
};
