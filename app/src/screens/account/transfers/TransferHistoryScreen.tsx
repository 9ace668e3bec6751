import { SECOND_MS } from '@bekal/core/dates/calendar';
import type { DateRange } from '@bekal/core/transfers/inputs';
import { transferRoutes, type TransferListQuery } from '@bekal/core/transfers/routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/layout/ListScreen';
import { DateRangeSheet } from '@/components/transfers/DateRangeSheet';
import { TransferRow } from '@/components/transfers/TransferRow';
import { Button, IconButton, type ButtonProps } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/TextField';
import { usePagedQuery } from '@/hooks/use-api-query';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { openScreen } from '@/navigation/actions';

interface Filters {
  searchText: string;
  status: TransferListQuery['status'];
  dateRange?: DateRange;
}

const POLL_INTERVAL_MS = 5 * SECOND_MS;
const NO_FILTERS: Filters = { searchText: '', status: 'past' };
const FILTER_STATUSES = ['done', 'processing', 'failed', 'cancelled'] as const;

function FilterControls({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Row gap="small">
        <Column fills>
          <SearchField
            label={t('history.search')}
            value={filters.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
          />
        </Column>
        <IconButton
          label={t('history.dates.title')}
          icon="calendar-outline"
          isFilled
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <Chips<Filters['status']>
        label={t('common:filter')}
        options={[
          { value: 'past', label: t('common:all') },
          ...FILTER_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
        ]}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      {filters.dateRange && (
        <Notice
          tone="info"
          icon="calendar"
          message={t('history.dates.range', { ...filters.dateRange })}
          action={{
            label: t('history.dates.clear'),
            onPress: () => onChange({ dateRange: undefined }),
          }}
        />
      )}
      <DateRangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onApply={(dateRange) => onChange({ dateRange })}
      />
    </>
  );
}

export function TransferHistoryScreen(): ReactNode {
  const { t } = useTranslation('transfers');
  const [filters, setFilters] = useState(NO_FILTERS);
  const { status, dateRange } = filters;
  const search = useDebouncedValue(filters.searchText.trim());
  const isFiltered = search !== '' || status !== 'past' || dateRange !== undefined;
  const query = usePagedQuery(
    transferRoutes.listTransfers,
    { query: { status, search, ...dateRange } },
    {
      savesOffline: !isFiltered,
      getPollInterval: ({ items }) =>
        items.some((transfer) => transfer.status === 'processing') && POLL_INTERVAL_MS,
    },
  );
  const hasNoTransfers = !isFiltered && query.data?.items.length === 0;
  const sendButton: ButtonProps = {
    label: t('send.title'),
    onPress: () => openScreen('SendMoney'),
  };
  return (
    <ListScreen
      title={t('history.title')}
      headerAction={
        <IconButton
          label={t('scheduled.title')}
          icon="time-outline"
          onPress={() => openScreen('ScheduledTransfers')}
        />
      }
      query={query}
      variant="rows"
      listHeader={
        !hasNoTransfers && (
          <FilterControls
            filters={filters}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
        )
      }
      renderItem={(transfer) => <TransferRow transfer={transfer} />}
      emptyState={
        isFiltered
          ? {
              icon: 'search',
              title: t('noMatch.title'),
              message: t('history.noMatch'),
              action: {
                label: t('history.clearFilters'),
                variant: 'outline',
                onPress: () => setFilters(NO_FILTERS),
              },
            }
          : {
              icon: 'paper-plane',
              title: t('history.empty.title'),
              message: t('history.empty.message'),
              action: sendButton,
            }
      }
      footer={!isFiltered && query.items.length > 0 && <Button {...sendButton} />}
    />
  );
}
