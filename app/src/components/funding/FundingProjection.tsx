import { getNetPayout } from '@bekal/core/funding/payout-shares';
import { projectFunding, sumShares } from '@bekal/core/funding/projection';
import type { FactSheet } from '@bekal/core/funding/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';
import { ExpectedPayoutRows } from './PayoutRows';

interface FundingProjectionProps {
  listing: FactSheet;
  amount: Rupiah;
  showsSchedule: boolean;
}

/** What a funding of `amount` is expected to return. */
export function FundingProjection({
  listing,
  amount,
  showsSchedule,
}: FundingProjectionProps): ReactNode {
  const { t } = useTranslation('funding');
  const { formatRupiah } = useFormat();
  const account = useAccount().data;
  const payouts = projectFunding(listing, amount, getServerToday());
  const total = sumShares(payouts);
  return (
    <>
      <Card>
        <DetailRow label={t('form.principal')} value={formatRupiah(total.principal)} />
        <DetailRow label={t('form.interest')} value={formatRupiah(total.interest)} />
        <DetailRow
          label={t('form.tax', { taxRate: listing.taxRate })}
          value={formatRupiah(-total.tax)}
        />
        <Divider />
        <DetailRow
          isTotal
          label={t('form.expected')}
          value={formatRupiah(getNetPayout(total))}
          valueColor="good"
        />
        {account && <BalanceAfter balance={account.balance} amount={amount} />}
      </Card>
      {showsSchedule && (
        <Section title={t('form.schedule')}>
          <ExpectedPayoutRows payouts={payouts} />
          <Text variant="caption" color="secondaryText">
            {t('form.scheduleNote')}
          </Text>
          <DisclosureNotice name="notStocks" />
        </Section>
      )}
    </>
  );
}
