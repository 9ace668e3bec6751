import { getJakartaMonth } from '@bekal/core/dates/calendar';
import type { FactSheet, RepaymentRecord } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Column, Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';

const RECORD_ROWS = [
  { name: 'onTimeInstallmentCount', isAdverse: false },
  { name: 'lateInstallmentCount', isAdverse: true },
  { name: 'paidLoanCount', isAdverse: false },
  { name: 'outstandingLoanCount', isAdverse: false },
  { name: 'defaultCount', isAdverse: true },
] as const;

export function LoanFactsSection({ listing }: { listing: FactSheet }): ReactNode {
  const { t } = useTranslation(['funding', 'loans', 'common']);
  const { formatDate, formatMonth, formatNumber, formatRupiah } = useFormat();
  const { annualRate, investorYield, expiresAt } = listing;
  return (
    <Section title={t('facts.about')}>
      <Card>
        <Column gap="tiny">
          <Text variant="caption" color="secondaryText">
            {t('loans:purpose')}
          </Text>
          <Text variant="strong">{listing.purpose ?? t('facts.salaryPurpose')}</Text>
        </Column>
        <Divider />
        <DetailRow label={t('facts.amount')} value={formatRupiah(listing.amount)} />
        <DetailRow label={t('facts.gradeScale')} value={listing.grade} />
        <DetailRow
          label={t('facts.businessType')}
          value={t(`common:businessTypes.${listing.businessType}`)}
        />
        <DetailRow
          label={t('facts.joined')}
          value={formatMonth(getJakartaMonth(listing.joinedAt))}
        />
        <DetailRow label={t('facts.investors')} value={formatNumber(listing.investorCount)} />
        {listing.isOpen && expiresAt !== null && (
          <DetailRow label={t('facts.closes')} value={formatDate(expiresAt)} />
        )}
        {listing.tenor > 1 && (
          <Notice message={t('facts.yieldNote', { annualRate, investorYield })} />
        )}
      </Card>
    </Section>
  );
}

export function RepaymentRecordSection({ record }: { record: RepaymentRecord }): ReactNode {
  const { t } = useTranslation('funding');
  const { formatNumber } = useFormat();
  return (
    <Section title={t('record.title')}>
      {record.paidLoanCount + record.outstandingLoanCount === 0 ? (
        <Notice tone="info" message={t('record.none')} />
      ) : (
        <Card>
          {RECORD_ROWS.map(({ name, isAdverse }) => (
            <DetailRow
              key={name}
              label={t(`record.${name}`)}
              value={formatNumber(record[name])}
              valueColor={isAdverse && record[name] > 0 ? 'bad' : 'text'}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
