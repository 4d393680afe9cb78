import type { ComponentProps, ReactElement } from 'react';
import { useIsOnline, useRefresh } from '../../../hooks';
import { List, OfflineBanner, SkeletonCard, Stack } from '../../common';
import { QueryContent } from '../../data';

interface CaseListProps<Item> {
  query: Omit<ComponentProps<typeof QueryContent>['query'], 'data'> & {
    data: Item[] | undefined;
    dataUpdatedAt: number;
    isFetchingNextPage?: boolean;
    loadMore?: () => void;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A list of borrowers with its loading, error, offline and empty states. */
export function CaseList<Item>({
  query,
  empty,
  ...listProps
}: CaseListProps<Item>) {
  const refresh = useRefresh(query);
  const isOnline = useIsOnline();
  const skeleton = (
    <Stack>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </Stack>
  );
  return (
    <List
      {...listProps}
      {...refresh}
      items={query.data ?? []}
      header={!isOnline && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      empty={
        <QueryContent query={query} skeleton={skeleton}>
          {() => empty}
        </QueryContent>
      }
      isLoadingMore={query.isFetchingNextPage}
      onEndReached={query.loadMore}
    />
  );
}
