import { fundingRoutes } from '@bekal/core/funding/routes';
import { checkFundable } from '@bekal/core/funding/rules';
import type { FactSheet, Funding } from '@bekal/core/funding/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingSummary } from '@/components/funding/ListingSummary';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { goBack, replaceScreen, returnToScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { FundingForm } from './FundingForm';

function FundingResult({ listing, funding }: { listing: FactSheet; funding: Funding }): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { formatDateTime, formatRupiah } = useFormat();
  return (
    <Screen
      title={t('result.title')}
      footer={
        <Row>
          <Button
            label={t('result.open')}
            variant="outline"
            fills
            onPress={() => replaceScreen('Funding', { id: listing.id })}
          />
          <Button label={t('common:done')} fills onPress={goBack} />
        </Row>
      }
    >
      <ResultHeader
        title={t('result.heading', { businessName: listing.businessName })}
        amount={formatRupiah(funding.amount)}
        caption={formatDateTime(funding.createdAt)}
      />
      <Card>
        <ListingSummary listing={listing} />
      </Card>
      <Notice message={t('result.next')} />
    </Screen>
  );
}

export function FundLoanScreen({ params }: ScreenProps<'FundLoan'>): ReactNode {
  const { t } = useTranslation(['funding', 'portfolio']);
  const { formatRefusal } = useFormat();
  const [funding, setFunding] = useState<Funding | null>(null);
  const query = useApiQuery(fundingRoutes.getListing, { params }, { savesOffline: true });
  const listing = query.data;
  if (!listing) return <Screen title={t('form.title')} query={query} />;
  if (funding) return <FundingResult listing={listing} funding={funding} />;
  const refusal = checkFundable(listing);
  if (!refusal) return <FundingForm listing={listing} onFunded={setFunding} />;
  return (
    <Screen title={t('form.title')} query={query}>
      <EmptyState
        icon="storefront"
        title={listing.businessName}
        message={formatRefusal(refusal)}
        action={
          listing.stake > 0
            ? { label: t('result.open'), onPress: () => replaceScreen('Funding', params) }
            : {
                label: t('portfolio:fundings.empty.action'),
                onPress: () => returnToScreen('Marketplace'),
              }
        }
      />
    </Screen>
  );
}
