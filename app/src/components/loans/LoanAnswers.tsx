import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';

type Answers = Pick<LoanDetail, 'amount' | 'tenor'> &
  Partial<
    Pick<
      LoanDetail,
      'purpose' | 'beneficiaryName' | 'invoiceNo' | 'clientName' | 'invoiceValue' | 'invoiceDue'
    >
  >;

/** What the borrower applied for, as rows for a card. */
export function LoanAnswers({ answers }: { answers: Answers }): ReactNode {
  const { t } = useTranslation(['loans', 'common']);
  const { formatDate, formatRupiah } = useFormat();
  const { invoiceValue, invoiceDue } = answers;
  const rows = [
    { label: t('common:amount'), value: formatRupiah(answers.amount) },
    { label: t('tenor'), value: t('common:months', { count: answers.tenor }) },
    { label: t('purpose'), value: answers.purpose },
    { label: t('common:roles.employee'), value: answers.beneficiaryName },
    { label: t('invoice.clientName'), value: answers.clientName },
    { label: t('invoice.invoiceNo'), value: answers.invoiceNo },
    { label: t('invoice.invoiceValue'), value: invoiceValue ? formatRupiah(invoiceValue) : null },
    { label: t('invoice.invoiceDue'), value: invoiceDue && formatDate(invoiceDue) },
  ];
  return rows.map(({ label, value }) =>
    value ? <DetailRow key={label} label={label} value={value} /> : null,
  );
}
