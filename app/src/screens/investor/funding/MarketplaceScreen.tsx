import { fundingRoutes } from '@bekal/core/funding/routes';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingSummary } from '@/components/funding/ListingSummary';
import { ListScreen } from '@/components/layout/ListScreen';
import { CardButton } from '@/components/ui/Card';
import { usePagedQuery } from '@/hooks/use-api-query';
import { openScreen } from '@/navigation/actions';

export function MarketplaceScreen(): ReactNode {
  const { t } = useTranslation('funding');
  const query = usePagedQuery(fundingRoutes.listListings, { query: {} }, { savesOffline: true });
  return (
    <ListScreen
      title={t('marketplace.title')}
      subtitle={t('marketplace.subtitle', { unit: FUNDING_UNIT })}
      query={query}
      variant="cards"
      renderItem={(listing) => (
        <CardButton
          label={listing.businessName}
          onPress={() => openScreen('Listing', { id: listing.id })}
        >
          <ListingSummary listing={listing} />
        </CardButton>
      )}
      emptyState={{
        icon: 'storefront',
        title: t('marketplace.empty.title'),
        message: t('marketplace.empty.message'),
      }}
    />
  );
}
