import { fundingRoutes } from '@bekal/core/funding/routes';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countConditions,
  ListingFilterSheet,
  QuickFilters,
  type ListingFilter,
} from '@/components/funding/ListingFilters';
import { ListingCard } from '@/components/funding/ListingSummary';
import { Tkb90Button } from '@/components/funding/Tkb90Button';
import { ListScreen } from '@/components/layout/ListScreen';
import { IconButton } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';

export function MarketplaceScreen(): ReactNode {
  const { t } = useTranslation('funding');
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ListingFilter>({ sort: 'closing' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const isFiltered = search !== '' || countConditions(filter) > 0;
  const query = usePagedQuery(
    fundingRoutes.listListings,
    { query: { ...filter, search } },
    { savesOffline: !isFiltered },
  );
  const matchCount = query.data?.matchCount;

  function clearFilter(): void {
    setSearchText('');
    setFilter({ sort: filter.sort });
  }

  const emptyKey = isFiltered ? 'marketplace.noMatch' : 'marketplace.empty';
  const emptyState: EmptyStateProps = {
    icon: isFiltered ? 'search' : 'storefront',
    title: t(`${emptyKey}.title`),
    message: t(`${emptyKey}.message`),
    action: {
      label: t(`${emptyKey}.action`),
      onPress: () => (isFiltered ? clearFilter() : openScreen('AutoFunding')),
    },
  };
  const listHeader = (
    <>
      <SearchField
        label={t('marketplace.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QuickFilters filter={filter} onChange={setFilter} />
      <Row justify="space-between">
        <Text variant="caption" color="secondaryText" aria-live="polite">
          {matchCount ? t('marketplace.count', { count: matchCount, unit: FUNDING_UNIT }) : null}
        </Text>
        <Tkb90Button />
      </Row>
    </>
  );
  return (
    <>
      <ListScreen
        title={t('marketplace.title')}
        headerAction={
          <IconButton
            label={t('filters.title')}
            icon="options-outline"
            onPress={() => setIsSheetOpen(true)}
          />
        }
        query={query}
        variant="cards"
        listHeader={listHeader}
        renderItem={(listing) => <ListingCard listing={listing} />}
        emptyState={emptyState}
      />
      <ListingFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        filter={filter}
        onChange={setFilter}
        matchCount={matchCount}
      />
    </>
  );
}
