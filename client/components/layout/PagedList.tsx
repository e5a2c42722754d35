import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState, type EmptyStateProps } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { PagedQuery } from '@/shared/api/usePagedQuery';
import { getVisibleData, QueryFallback } from './QueryView';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState: EmptyStateProps;
  /** Scrolls with the list. */
  header?: ReactNode;
}

export function LoadMoreButton({ query }: { query: PagedQuery<unknown> }): ReactNode {
  return (
    query.hasNextPage && (
      <Button
        label="Show more"
        variant="ghost"
        isLoading={query.isFetchingNextPage}
        onPress={query.loadNextPage}
      />
    )
  );
}

/** A virtualized list with loading, empty and error states. Use it in a Screen with `isFixed`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactNode {
  const items = getVisibleData(query);
  return (
    <FlashList
      data={items ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Column style={styles.item}>{header}</Column> : null}
      ListEmptyComponent={items ? <EmptyState {...emptyState} /> : <QueryFallback query={query} />}
      ListFooterComponent={<LoadMoreButton query={query} />}
      onEndReached={query.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  item: { paddingBottom: spacing.sm },
});
