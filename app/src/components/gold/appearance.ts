import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Tone } from '@/constants/theme';

/** The tone of a gain or a price change. */
export function getChangeTone(change: Rupiah): Tone {
  if (change === 0) return 'neutral';
  return change > 0 ? 'good' : 'bad';
}
