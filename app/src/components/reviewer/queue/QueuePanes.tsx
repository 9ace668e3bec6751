import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListScreen } from '@/components/layout/ListScreen';
import { IsTabContext } from '@/components/layout/ScreenFrame';
import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/TextField';
import type { PagedQuery } from '@/hooks/use-api-query';
import { createStyles } from '@/hooks/use-palette';
import { useIsConsole } from '../console/use-console';
import { WideColumn } from '../console/WideColumn';
import { buildNoMatchState } from './no-match-state';
import type { QueueCardProps } from './QueueCard';

/** What a queue passes to the screen in its detail pane. */
export interface DetailPaneProps {
  params: { id: string };
  /** Selects the following item, or the first one if this item has left the queue. */
  nextButton?: ButtonProps;
  onBack?: () => void;
}

interface QueuePanesProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  search: { label: string; value: string; onChangeText: (text: string) => void };
  filters?: ReactNode;
  emptyMessage: string;
  selectedId: string | undefined;
  /** Writes the selection to the address. */
  onSelect: (id: string | undefined) => void;
  /** Pushes the item's screen, where there is no room for a detail pane. */
  onOpen: (id: string) => void;
  getItemName: (item: Item) => string;
  renderCard: (item: Item, cardProps: Pick<QueueCardProps, 'isSelected' | 'onPress'>) => ReactNode;
  renderDetail: (paneProps: DetailPaneProps) => ReactNode;
}

/** A searchable queue. In the console, the selected item is beside it. */
export function QueuePanes<Item extends { id: string }>(props: QueuePanesProps<Item>): ReactNode {
  const { query, selectedId, onSelect, getItemName, renderDetail } = props;
  const styles = useStyles();
  const { t } = useTranslation('review');
  const isConsole = useIsConsole();
  const selectedIndex = query.items.findIndex((item) => item.id === selectedId);
  const nextItem = query.items[selectedIndex + 1];
  const nextButton = nextItem && {
    label: t('queue.next', { name: getItemName(nextItem) }),
    onPress: (): void => onSelect(nextItem.id),
  };
  const detail = selectedId
    ? renderDetail({ params: { id: selectedId }, nextButton, onBack: () => onSelect(undefined) })
    : null;

  if (!isConsole) {
    return detail ? (
      <IsTabContext key={selectedId} value={false}>
        {detail}
      </IsTabContext>
    ) : (
      <QueueList {...props} />
    );
  }
  const isQueueEmpty = query.data?.items.length === 0 && !props.search.value.trim();
  const placeholderKey = isQueueEmpty ? 'queue.upToDate' : 'queue.noSelection';
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <QueueList {...props} onOpen={onSelect} />
      </View>
      <View key={selectedId} style={styles.detail}>
        {detail ? (
          <WideColumn>{detail}</WideColumn>
        ) : (
          <EmptyState
            icon={isQueueEmpty ? 'sync' : 'reader'}
            title={t(`${placeholderKey}.title`)}
            message={t(`${placeholderKey}.message`)}
            action={nextButton}
          />
        )}
      </View>
    </View>
  );
}

function QueueList<Item extends { id: string }>({
  title,
  query,
  search,
  filters,
  emptyMessage,
  selectedId,
  onOpen,
  renderCard,
}: QueuePanesProps<Item>): ReactNode {
  const { t } = useTranslation('review');
  const emptyState: EmptyStateProps = search.value.trim()
    ? buildNoMatchState(() => search.onChangeText(''))
    : { icon: 'checkmark-done', tone: 'good', title: t('queue.emptyTitle'), message: emptyMessage };
  return (
    <ListScreen
      title={title}
      query={query}
      variant="cards"
      listHeader={
        <>
          <SearchField {...search} />
          {filters}
        </>
      }
      renderItem={(item) =>
        renderCard(item, { isSelected: item.id === selectedId, onPress: () => onOpen(item.id) })
      }
      emptyState={emptyState}
    />
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  list: { width: 340, borderRightWidth: 1, borderColor: palette.border },
  detail: { flex: 1, justifyContent: 'center' },
}));
