import { countDaysBetween, getJakartaDate, type Instant } from '@bekal/core/dates/calendar';
import type { Listing } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { CardButton, Inset } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Stats } from '@/components/ui/Stats';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { getServerToday } from '@/store/connection';
import { AmountMeter } from './AmountMeter';
import { LoanHeading } from './LoanHeading';

function DaysLeftPill({ expiresAt }: { expiresAt: Instant }): ReactNode {
  const { t } = useTranslation('funding');
  const dayCount = countDaysBetween(getServerToday(), getJakartaDate(expiresAt));
  return dayCount > 0 ? (
    <Pill tone="neutral" label={t('listing.daysLeft', { count: dayCount })} />
  ) : (
    <Pill tone="waiting" label={t('listing.lastDay')} />
  );
}

export function ListingTerms({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation(['funding', 'loans', 'common']);
  const { formatPercent } = useFormat();
  return (
    <Inset>
      <Stats
        stats={[
          { label: t('listing.yield'), value: formatPercent(listing.investorYield), color: 'good' },
          { label: t('listing.rate'), value: formatPercent(listing.annualRate) },
          { label: t('loans:tenor'), value: t('common:months', { count: listing.tenor }) },
        ]}
      />
    </Inset>
  );
}

/** The content of a listing's card. */
export function ListingSummary({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation('funding');
  const { status, expiresAt, amount, fundedAmount } = listing;
  return (
    <>
      <LoanHeading
        listing={listing}
        accessory={
          status === 'listed' && expiresAt ? (
            <DaysLeftPill expiresAt={expiresAt} />
          ) : (
            <LoanStatusPill status={status} />
          )
        }
      />
      <ListingTerms listing={listing} />
      {status !== 'cancelled' && (
        <AmountMeter
          filled={{ amount: fundedAmount, label: t('listing.funded') }}
          remaining={{ amount: amount - fundedAmount, label: t('listing.needed') }}
        />
      )}
    </>
  );
}

export function ListingCard({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { id, businessName, grade, investorYield } = listing;
  const label = t('listing.description', {
    businessName,
    grade,
    investorYield,
    tenor: t('common:months', { count: listing.tenor }),
    neededAmount: listing.amount - listing.fundedAmount,
  });
  return (
    <CardButton label={label} onPress={() => openScreen('Listing', { id })}>
      <ListingSummary listing={listing} />
    </CardButton>
  );
}
