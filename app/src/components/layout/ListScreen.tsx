import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RowCardSegment } from '@/components/ui/Card';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { LoadingBlocks } from '@/components/ui/LoadingBlocks';
import { SPACING } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/use-api-query';
import { QueryFallback } from './QueryFallback';
import { ScreenFrame, useContentStyle, type FrameProps } from './ScreenFrame';
import { useRefreshControl } from './use-refresh-control';

interface ListScreenProps<Item> extends FrameProps {
  query: PagedQuery<Item, unknown>;
  /** `rows` joins `ListRow`s into one card. `cards` spaces separate cards. */
  variant: 'rows' | 'cards';
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list: a hero, a search field, filter chips. */
  listHeader?: ReactNode;
  emptyState: EmptyStateProps;
}

const SKELETON_HEIGHTS = [84, 84, 84, 84];
const NEXT_PAGE_SKELETON_HEIGHTS = [60];

interface CellProps<Item> extends Pick<ListScreenProps<Item>, 'variant' | 'renderItem'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

function Cell<Item>({ variant, renderItem, item, isFirst, isLast }: CellProps<Item>): ReactNode {
  if (variant === 'cards') return <View style={!isFirst && styles.spaced}>{renderItem(item)}</View>;
  return (
    <RowCardSegment isFirst={isFirst} isLast={isLast}>
      {renderItem(item)}
    </RowCardSegment>
  );
}

// The list renders every mounted cell again whenever its window moves. `memo` drops the type parameter.
const MemoizedCell = memo(Cell) as typeof Cell;

/** A virtualized list that loads the next page as it scrolls. */
export function ListScreen<Item extends { id: string }>({
  variant,
  renderItem,
  listHeader,
  emptyState,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const { query, footer } = frameProps;
  const contentStyle = useContentStyle(Boolean(footer));
  const refreshControl = useRefreshControl();

  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        tabIndex={0}
        data={query.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <MemoizedCell
            variant={variant}
            renderItem={renderItem}
            item={item}
            isFirst={index === 0}
            isLast={index === query.items.length - 1}
          />
        )}
        onEndReached={query.loadMore}
        onEndReachedThreshold={2}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={listHeader ? <View style={styles.header}>{listHeader}</View> : null}
        ListEmptyComponent={
          query.data === undefined ? (
            <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
          ) : (
            <EmptyState {...emptyState} />
          )
        }
        ListFooterComponent={
          query.isLoadingMore ? (
            <View style={styles.spaced}>
              <LoadingBlocks heights={NEXT_PAGE_SKELETON_HEIGHTS} />
            </View>
          ) : null
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, marginBottom: SPACING.medium },
  spaced: { marginTop: SPACING.medium },
});
