import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createNextPageLoader } from '@/utils/pagination';

import { ListCell } from './ListCell';
import { QueryPlaceholder } from './QueryPlaceholder';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: UseQueryResult<unknown> | UseInfiniteQueryResult<unknown>;
  /** Undefined until the query has data. */
  items: readonly Item[] | undefined;
  emptyState: ReactElement;
}

// FlashList anchors the first visible row by default, which would hide a row inserted above it.
const UNANCHORED = { disabled: true };

function RowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

/** A list with loading, error, offline and empty states, pull to refresh, and paging. */
export function QueryList<Item>({
  query,
  items,
  emptyState,
  ListFooterComponent,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(() => query.refetch());
  const loadNextPage =
    'hasNextPage' in query && query.hasNextPage ? createNextPageLoader(query) : undefined;
  const nextPagePlaceholder = loadNextPage && (
    <QueryPlaceholder
      query={{ error: query.error, isPaused: query.isPaused, refetch: loadNextPage }}
      skeletonCardCount={1}
    />
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={items}
      contentContainerStyle={{ ...styles.content, paddingBottom: spacing.gutter + insets.bottom }}
      ItemSeparatorComponent={RowGap}
      ListEmptyComponent={items ? emptyState : <QueryPlaceholder query={query} />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={nextPagePlaceholder ?? ListFooterComponent}
      ListFooterComponentStyle={styles.footer}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
  rowGap: { height: spacing.gap },
  header: { paddingBottom: spacing.gap },
  footer: { paddingTop: spacing.gap },
});
