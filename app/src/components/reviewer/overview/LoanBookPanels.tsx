import { sumRupiah } from '@bekal/core/money/rupiah';
import type { LoanBook } from '@bekal/core/review-overview/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Hero } from '@/components/ui/Hero';
import { Column, Divider } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

export function LoanBookHero({ book }: { book: LoanBook }): ReactNode {
  const { t } = useTranslation('review');
  const { formatCompactRupiah, formatNumber, formatRupiah } = useFormat();
  const arrearsPrincipal = sumRupiah(book.arrears.map((bucket) => bucket.principal));
  return (
    <Hero
      label={t('overview.outstanding')}
      amount={formatRupiah(book.outstanding.principal)}
      stats={[
        { label: t('overview.loans'), value: formatNumber(book.outstanding.loanCount) },
        {
          label: t('overview.notPastDue'),
          value: formatCompactRupiah(book.outstanding.principal - arrearsPrincipal),
        },
        { label: t('overview.inArrears'), value: formatCompactRupiah(arrearsPrincipal) },
      ]}
    />
  );
}

export function ArrearsCard({ book }: { book: LoanBook }): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const { formatRupiah } = useFormat();
  return (
    <Card>
      <Section
        title={t('overview.arrears')}
        action={{
          label: t('common:seeAll'),
          onPress: () => openScreen('LoanQueue', { queue: 'overdue' }),
        }}
      />
      {book.arrears.map(({ minDaysLate, maxDaysLate, loanCount, principal }) => {
        const range =
          maxDaysLate === null
            ? t('overview.lastBucket', { minDaysLate })
            : t('overview.bucket', { minDaysLate, maxDaysLate });
        return (
          <Column key={minDaysLate} gap="tiny">
            <DetailRow
              label={`${range} · ${t('loanCount', { count: loanCount })}`}
              value={formatRupiah(principal)}
            />
            <Meter
              label={range}
              fraction={principal / book.outstanding.principal}
              color={maxDaysLate === null ? 'bad' : 'waiting'}
            />
          </Column>
        );
      })}
      <Text variant="caption" color="secondaryText">
        {t('overview.arrearsNote')}
      </Text>
    </Card>
  );
}

export function Tkb90Card({ book: { tkb90, defaulted } }: { book: LoanBook }): ReactNode {
  const { t } = useTranslation('review');
  const { formatPercent, formatRupiah } = useFormat();
  return (
    <Card>
      <Section title={t('overview.tkb90')} />
      {tkb90 === null ? (
        <Text variant="strong">{t('overview.noBook')}</Text>
      ) : (
        <>
          <Text variant="amount">{formatPercent(tkb90)}</Text>
          <Meter label={t('overview.tkb90')} fraction={Number(tkb90) / 100} />
        </>
      )}
      <Text variant="caption" color="secondaryText">
        {t('overview.tkb90Note')}
      </Text>
      <Divider />
      <DetailRow
        label={`${t('overview.defaulted')} · ${t('loanCount', { count: defaulted.loanCount })}`}
        value={formatRupiah(defaulted.principal)}
      />
    </Card>
  );
}
