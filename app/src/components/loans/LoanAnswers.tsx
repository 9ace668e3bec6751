import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inset } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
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
  const { purpose, invoiceValue, invoiceDue } = answers;
  const rows = [
    { label: t('common:amount'), value: formatRupiah(answers.amount) },
    { label: t('tenor'), value: t('common:months', { count: answers.tenor }) },
    { label: t('common:roles.employee'), value: answers.beneficiaryName },
    { label: t('invoice.clientName'), value: answers.clientName },
    { label: t('invoice.invoiceNo'), value: answers.invoiceNo },
    { label: t('invoice.invoiceValue'), value: invoiceValue ? formatRupiah(invoiceValue) : null },
    { label: t('invoice.invoiceDue'), value: invoiceDue && formatDate(invoiceDue) },
  ];
  return (
    <>
      {Boolean(purpose) && (
        <Inset>
          <Column role="group" aria-label={t('purpose')} gap="none">
            <Text variant="caption" color="secondaryText">
              {t('purpose')}
            </Text>
            <Text variant="strong">{purpose}</Text>
          </Column>
        </Inset>
      )}
      {rows.map(({ label, value }) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </>
  );
}
