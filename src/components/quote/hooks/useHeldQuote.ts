import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import moment from 'moment';
import { useApi, useDebouncedValue } from '../../../hooks';
import { unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

/** The deadline counts from receipt, so the phone's own clock can be wrong. */
function addDeadline(quote: Schemas['Quote']) {
  const lifetimeMs = moment.utc(quote.expiresAt).diff(quote.createdAt);
  return { ...quote, deadlineMs: Date.now() + lifetimeMs };
}

/** Holds the price of `request` once the term slider rests. */
export function useHeldQuote(
  request: Schemas['QuoteRequest'],
  isEnabled: boolean
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isTermSettled =
    useDebouncedValue(request.termMonths) === request.termMonths;
  const options = queryOptions({
    queryKey: ['quotes', request],
    queryFn: () =>
      unwrap(api.POST('/quotes', { body: request })).then(addDeadline),
    // A quote changes only on request, and a later screen never reuses it.
    staleTime: Infinity,
    gcTime: 0,
    meta: { topics: [] },
  });
  const query = useQuery({
    ...options,
    enabled: isEnabled && isTermSettled,
    placeholderData: keepPreviousData,
  });

  return {
    query: { ...query, data: query.isPlaceholderData ? undefined : query.data },
    /** Stays at the previous term's deadline while the slider moves. */
    deadlineMs: query.data?.deadlineMs ?? null,
    getQuote: () => queryClient.fetchQuery(options),
  };
}
