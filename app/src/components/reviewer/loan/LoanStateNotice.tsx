import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';

/** Says what the loan waits for, or why it ended or was marked. */
export function LoanStateNotice({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation(['review', 'loans']);
  const { status, expiresAt, fundedAmount, cancelCause, reason, defaultedAt } = loan;
  if (status === 'approved' || status === 'listed' || status === 'funded')
    return (
      <Notice
        tone="info"
        icon="time"
        message={t(`loan.waitsFor.${status}`, { expiresAt, fundedAmount })}
      />
    );
  if (cancelCause) {
    const cause = t(`loan.cancelCauses.${cancelCause}`);
    return <Notice title={reason ? cause : undefined} message={reason ?? cause} />;
  }
  if (reason) return <Notice tone="bad" title={t(`loans:statuses.${status}`)} message={reason} />;
  return (
    defaultedAt !== null && <Notice tone="bad" message={t('loan.defaultedOn', { defaultedAt })} />
  );
}
