import { MAX_ADVANCE_RATE, MIN_MONTHLY_SALARY } from '@bekal/core/employment/limits';
import { calculateAllowance } from '@bekal/core/employment/rules';
import { useTranslation } from 'react-i18next';

/** Returns the hint of a salary field. `fieldValue` is not a number while the text is unreadable. */
export function useSalaryHint(fieldValue: unknown): string {
  const { t } = useTranslation('employment');
  if (typeof fieldValue !== 'number' || fieldValue < MIN_MONTHLY_SALARY)
    return t('salaryRateHint', { maxRate: MAX_ADVANCE_RATE });
  const { availableAmount } = calculateAllowance(fieldValue, 0);
  return t('salaryAmountHint', { availableAmount });
}
