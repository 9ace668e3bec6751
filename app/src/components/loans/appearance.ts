import type { InstallmentStatus } from '@bekal/core/loans/arrears';
import type { LoanProduct } from '@bekal/core/loans/limits';
import type { LoanStatus } from '@bekal/core/loans/status';
import type { Band } from '@bekal/core/score/bands';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const PRODUCT_APPEARANCE: Record<LoanProduct, { icon: IconName; tone: Tone }> = {
  cash: { icon: 'cash', tone: 'good' },
  invoice: { icon: 'document-text', tone: 'info' },
  salary: { icon: 'people', tone: 'purple' },
};

export const LOAN_STATUS_TONES: Record<LoanStatus, Tone> = {
  submitted: 'waiting',
  review: 'info',
  approved: 'purple',
  rejected: 'bad',
  listed: 'info',
  funded: 'info',
  disbursed: 'good',
  repaying: 'good',
  paid: 'good',
  late: 'bad',
  defaulted: 'bad',
  cancelled: 'neutral',
};

export const INSTALLMENT_TONES: Record<InstallmentStatus, Tone> = {
  due: 'neutral',
  paid: 'good',
  late: 'bad',
};

export const GRADE_TONES: Record<Band, Tone> = {
  A: 'good',
  B: 'info',
  C: 'waiting',
  D: 'purple',
  E: 'bad',
};
