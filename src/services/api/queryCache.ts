import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  onlineManager,
  QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../types';
import { hasErrorCode } from './ApiError';
import type { LiveTopic } from './LiveEventClient';

export const QUERY_CACHE_KEY = 'queryCache';
const STALE_TIME_MS = 30_000;
const CACHE_MAX_AGE_MS = 60 * 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Set by `persisted`. Never set it on KYC data. */
      isPersisted?: boolean;
      /** Live topics that refetch the query. The default is `['account']`. */
      topics?: LiveTopic[];
    };
  }
}

/**
 * Spread into a query's options to keep its data on disk for offline use.
 * Garbage collection is off, as it would also drop the data from disk.
 */
export const persisted = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request made offline fails at once with a reason. By default it
      // would wait, and a payment would go out whenever the link returned.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 &&
          hasErrorCode(error, 'offline') &&
          onlineManager.isOnline(),
      },
      // Variables can hold a PIN, so finished mutations are not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches queries whose data changed on the server. Use it instead of
 * `invalidateQueries`, which joins a query's first request when that is still
 * in flight, although its response can predate the change.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await Promise.all([
    queryClient.invalidateQueries(filters),
    ...loadingQueries.map(async ({ promise, queryKey }) => {
      await Promise.allSettled([promise]);
      await queryClient.invalidateQueries({ queryKey, exact: true });
    }),
  ]);
}

/** `ready` means that events of any topic may have been missed. */
export function invalidateTopic(
  queryClient: QueryClient,
  topic: LiveTopic
): Promise<void> {
  return refreshQueries(queryClient, {
    predicate: ({ meta }) => {
      const topics = meta?.topics ?? ['account'];
      return topic === 'ready' ? topics.length > 0 : topics.includes(topic);
    },
  });
}

/** A failed refetch is stored as its last good data, due for another fetch. */
function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(
  storage: KeyValueStore,
  appVersion: string
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    buster: appVersion,
    maxAge: CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}
