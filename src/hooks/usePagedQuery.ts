import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { unwrap } from '../services/api';

const DEFAULT_PAGE_SIZE = 30;

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(
    query: { cursor?: string; limit: number },
    signal: AbortSignal
  ): Promise<{ data?: Page<Item> }>;
  pageSize?: number;
  enabled?: boolean;
  gcTime?: number;
  meta?: QueryMeta;
  /** Keeps the last result on screen while a new `queryKey` loads. */
  keepsPreviousData?: boolean;
}

function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A cursor-paged list. `data` is every loaded item, in the server's order. */
export function usePagedQuery<Item>({
  fetchPage,
  pageSize = DEFAULT_PAGE_SIZE,
  keepsPreviousData = false,
  ...options
}: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) =>
      unwrap(
        fetchPage({ cursor: pageParam ?? undefined, limit: pageSize }, signal)
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    placeholderData: keepsPreviousData ? (previous) => previous : undefined,
    select: selectItems<Item>,
  });
  return {
    ...query,
    /** For a list's `onEndReached`. */
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        void query.fetchNextPage();
      }
    },
  };
}
