import { countDaysBetween, getJakartaDate } from '@bekal/core/dates/calendar';
import type { Listing } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/loans/appearance';
import { Inset } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Pill } from '@/components/ui/Pill';
import { Stats } from '@/components/ui/Stats';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';

/** The content of a listing's card. */
export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation(['funding', 'loans', 'common']);
  const { formatPercent } = useFormat();
  const fundedLabel = t('listing.funded', { amount: listing.fundedAmount });
  return (
    <>
      <Row>
        <Disc shape="square" tone={GRADE_TONES[listing.grade]} text={listing.grade} />
        <Column fills gap="none">
          <Text variant="strong">{listing.businessName}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`loans:products.${listing.product}`)} ·{' '}
            {t(`common:businessTypes.${listing.businessType}`)}
          </Text>
        </Column>
        {listing.status === 'listed' && listing.expiresAt !== null && (
          <Pill
            tone="neutral"
            label={t('listing.daysLeft', {
              count: countDaysBetween(getServerToday(), getJakartaDate(listing.expiresAt)),
            })}
          />
        )}
      </Row>
      <Inset>
        <Stats
          stats={[
            {
              label: t('listing.yield'),
              value: formatPercent(listing.investorYield),
              color: 'good',
            },
            { label: t('listing.rate'), value: formatPercent(listing.annualRate) },
            { label: t('loans:tenor'), value: t('common:months', { count: listing.tenor }) },
          ]}
        />
      </Inset>
      <Meter label={fundedLabel} fraction={listing.fundedAmount / listing.amount} />
      <Row wraps gap="tiny" justify="space-between">
        <Text variant="label">{fundedLabel}</Text>
        <Text variant="label">
          {t('listing.needed', { amount: listing.amount - listing.fundedAmount })}
        </Text>
      </Row>
    </>
  );
}
