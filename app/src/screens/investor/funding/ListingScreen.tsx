import { fundingRoutes } from '@bekal/core/funding/routes';
import { checkFundable } from '@bekal/core/funding/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice } from '@/components/account/LegalSections';
import { CashFlowSection } from '@/components/funding/CashFlowSection';
import { LoanFactsSection, RepaymentRecordSection } from '@/components/funding/FactSections';
import { ListingSummary } from '@/components/funding/ListingSummary';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

export function ListingScreen({ params }: ScreenProps<'Listing'>): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { formatRefusal } = useFormat();
  const query = useApiQuery(fundingRoutes.getListing, { params }, { savesOffline: true });
  const listing = query.data;
  if (!listing) return <Screen title={t('facts.title')} query={query} />;

  const refusal = checkFundable(listing);
  return (
    <Screen
      title={t('facts.title')}
      query={query}
      footer={
        !refusal && (
          <Button label={t('form.title')} onPress={() => openScreen('FundLoan', params)} />
        )
      }
    >
      <Card>
        <ListingSummary listing={listing} />
      </Card>
      {refusal && <Notice tone="info" message={formatRefusal(refusal)} />}
      {listing.stake > 0 && (
        <Notice
          tone="good"
          message={t('facts.stake', { amount: listing.stake })}
          action={{ label: t('common:open'), onPress: () => openScreen('Funding', params) }}
        />
      )}
      <LoanFactsSection listing={listing} />
      {listing.repaymentRecord && <RepaymentRecordSection record={listing.repaymentRecord} />}
      {listing.isOpen && <CashFlowSection cashFlow={listing.cashFlow} />}
      <DisclosureNotice name="notStocks" />
    </Screen>
  );
}
