import type { ComponentProps, ReactElement } from 'react';
import { useRefresh } from '../../../hooks';
import { List, SkeletonCard, Stack } from '../../common';
import { QueryContent } from '../../data';

interface CaseListProps<Item> {
  query: Omit<ComponentProps<typeof QueryContent>['query'], 'data'> & {
    data: Item[] | undefined;
    isFetchingNextPage?: boolean;
    loadMore?: () => void;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A list of borrowers with its loading, error and empty states. */
export function CaseList<Item>({
  query,
  empty,
  ...listProps
}: CaseListProps<Item>) {
  const refresh = useRefresh(query);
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
