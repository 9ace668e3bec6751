import { fundingRoutes } from '@bekal/core/funding/routes';
import type { Funding } from '@bekal/core/funding/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingSummary } from '@/components/funding/ListingSummary';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { goBack, replaceScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { FundingForm } from './FundingForm';

export function FundLoanScreen({ params }: ScreenProps<'FundLoan'>): ReactNode {
  const { t } = useTranslation(['funding', 'common']);
  const { formatDateTime, formatRupiah } = useFormat();
  const [funding, setFunding] = useState<Funding | null>(null);
  const query = useApiQuery(fundingRoutes.getListing, { params }, { savesOffline: true });
  const listing = query.data;
  if (!listing) return <Screen title={t('form.title')} query={query} />;
  if (!funding) return <FundingForm listing={listing} onFunded={setFunding} />;

  return (
    <Screen
      title={t('result.title')}
      footer={
        <>
          <Button
            label={t('result.open')}
            variant="outline"
            onPress={() => replaceScreen('Funding', params)}
          />
          <Button label={t('common:done')} onPress={goBack} />
        </>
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
