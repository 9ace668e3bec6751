import type { LoanDetail } from '@bekal/core/loans/schemas';
import { useTranslation } from 'react-i18next';

/** Paying off a loan in arrears is not "early". */
export function usePayoffLabel({ daysLate }: LoanDetail): string {
  const { t } = useTranslation('loanPage');
  return t(daysLate > 0 ? 'payOffOverdue' : 'payOff');
}
