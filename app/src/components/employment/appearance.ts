import type { AdvanceStatus, EmploymentStatus } from '@bekal/core/employment/status';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const ADVANCE_APPEARANCE: Record<AdvanceStatus, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'time', tone: 'waiting' },
  review: { icon: 'search', tone: 'info' },
  funding: { icon: 'people', tone: 'info' },
  funded: { icon: 'hourglass', tone: 'info' },
  disbursed: { icon: 'wallet', tone: 'good' },
  settled: { icon: 'checkmark-done', tone: 'neutral' },
  declined: { icon: 'close', tone: 'bad' },
  rejected: { icon: 'close', tone: 'bad' },
  withdrawn: { icon: 'arrow-undo', tone: 'neutral' },
  lapsed: { icon: 'time', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
};

export const EMPLOYMENT_TONES: Record<EmploymentStatus, Tone> = {
  invited: 'waiting',
  active: 'good',
  ended: 'neutral',
};
