import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import { pushScreen } from '@/navigation/actions';

export function BorrowerCard({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation(['review', 'verification', 'common']);
  const { formatDateTime } = useFormat();
  const { business, ownerName, beneficiaryName } = loan;
  return (
    <Card>
      <Section title={t('loan.business.title')} />
      {ownerName !== null && <DetailRow label={t('loan.business.owner')} value={ownerName} />}
      <DetailRow
        label={t('verification:business.type')}
        value={t(`common:businessTypes.${business.type}`)}
      />
      <DetailRow label={t('verification:business.taxNo')} value={`•••• ${business.taxNoLast4}`} />
      {beneficiaryName !== null && (
        <DetailRow label={t('common:roles.employee')} value={beneficiaryName} />
      )}
      <DetailRow label={t('submittedAt')} value={formatDateTime(loan.submittedAt)} />
    </Card>
  );
}

export function FinancedInvoiceCard({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation('review');
  const { formatDate, formatPercent, formatRupiah } = useFormat();
  const { invoiceNo, clientName, invoiceValue, invoiceDue } = loan;
  if (!invoiceNo || !clientName || !invoiceValue || !invoiceDue) return null;
  return (
    <Card>
      <Section title={t('loan.invoice.title')} />
      <DetailRow label={t('loan.invoice.number')} value={invoiceNo} />
      <DetailRow label={t('loan.invoice.client')} value={clientName} />
      <DetailRow label={t('loan.invoice.value')} value={formatRupiah(invoiceValue)} />
      <DetailRow
        label={t('loan.invoice.share')}
        value={formatPercent(Math.round((100 * loan.amount) / invoiceValue))}
      />
      <DetailRow label={t('loan.invoice.due')} value={formatDate(invoiceDue)} />
    </Card>
  );
}

export function OtherLoansCard({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation(['review', 'loans']);
  if (loan.otherOpenLoans.length === 0) return null;
  return (
    <Card>
      <Section title={t('loan.otherLoans')} />
      <Column gap="none">
        {loan.otherOpenLoans.map(({ id, product, status, amount, repaidPrincipal }) => (
          <ListRow
            key={id}
            {...PRODUCT_APPEARANCE[product]}
            title={t('loan.openPrincipal', { amount: amount - repaidPrincipal })}
            subtitle={`${t(`loans:products.${product}`)} · ${t(`loans:statuses.${status}`)}`}
            onPress={() => pushScreen('LoanReview', { id })}
          />
        ))}
      </Column>
    </Card>
  );
}
