import type { LoanSummary } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardButton, Inset } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Stats, type Stat } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useTextFit } from '@/components/ui/use-text-fit';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { PRODUCT_APPEARANCE } from './appearance';
import { LoanProgress } from './LoanProgress';
import { LoanStatusPill } from './LoanStatusPill';

/** Returns the date that matters most in the loan's status. */
function useDateStat({ nextDueDate, daysLate, expiresAt, submittedAt }: LoanSummary): Stat {
  const { t } = useTranslation(['borrowing', 'loans']);
  const { formatRecentInstant, formatShortDate } = useFormat();
  if (daysLate > 0)
    return { label: t('list.overdue'), value: t('list.days', { count: daysLate }), color: 'bad' };
  if (nextDueDate) return { label: t('hub.nextDue'), value: formatShortDate(nextDueDate) };
  if (expiresAt) return { label: t('list.deadline'), value: formatShortDate(expiresAt) };
  return { label: t('loans:milestones.applied'), value: formatRecentInstant(submittedAt) };
}

export function LoanCard({ loan }: { loan: LoanSummary }): ReactNode {
  const { t } = useTranslation(['loans', 'borrowing', 'common']);
  const { formatCompactRupiah, formatRupiah } = useFormat();
  const { isNarrow } = useTextFit();
  const formatAmount = isNarrow ? formatCompactRupiah : formatRupiah;
  const { id, product, amount, status } = loan;
  const productName = t(`products.${product}`);
  const stats = [
    { label: t('common:amount'), value: formatAmount(amount) },
    { label: t('tenor'), value: t('common:months', { count: loan.tenor }) },
    useDateStat(loan),
  ];
  return (
    <CardButton
      label={`${productName}, ${formatRupiah(amount)}, ${t(`statuses.${status}`)}`}
      onPress={() => openScreen('Loan', { id })}
    >
      <Row>
        <Disc {...PRODUCT_APPEARANCE[product]} shape="square" />
        <Column fills gap="none">
          <Row wraps gap="tiny" justify="space-between">
            <Text variant="button">{isNarrow ? t(`shortProducts.${product}`) : productName}</Text>
            <LoanStatusPill status={status} />
          </Row>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {loan.purpose ?? loan.beneficiaryName}
          </Text>
        </Column>
      </Row>
      <Inset>
        <Stats stats={stats} />
      </Inset>
      <LoanProgress
        loan={loan}
        repaymentCaption={t('borrowing:list.left', {
          amount: loan.totalAmount - loan.repaidAmount,
        })}
      />
    </CardButton>
  );
}
