import type { AssetClass } from '@bekal/core/portfolio/routes';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const ASSET_APPEARANCE: Record<AssetClass, { icon: IconName; tone: Tone }> = {
  loans: { icon: 'storefront', tone: 'good' },
  plan: { icon: 'sync', tone: 'purple' },
  gold: { icon: 'diamond', tone: 'waiting' },
  bonds: { icon: 'ribbon', tone: 'info' },
};
