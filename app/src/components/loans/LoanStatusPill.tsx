import type { LoanStatus } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { LOAN_STATUS_TONES } from './appearance';

export function LoanStatusPill({ status }: { status: LoanStatus }): ReactNode {
  const { t } = useTranslation('loans');
  return <Pill label={t(`statuses.${status}`)} tone={LOAN_STATUS_TONES[status]} />;
}
