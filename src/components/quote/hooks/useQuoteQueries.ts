import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

/** Every term's figures. While a new `selection` loads, `data` is the previous one's. */
export function useQuotePreviewQuery(
  selection: Schemas['LoanSelection'] | null
) {
  const api = useApi();
  return useQuery({
    queryKey: ['quotePreview', selection],
    queryFn:
      selection === null
        ? skipToken
        : ({ signal }) =>
            unwrap(api.POST('/quotes/preview', { body: selection, signal })),
    placeholderData: keepPreviousData,
  });
}

export function useDisclosureQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['disclosures', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/disclosure', { params: { path: { id } }, signal })
      ),
    meta: { topics: [] },
  });
}

/** Persisted, because a store can have no signal. */
export function usePurchaseQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['storePurchases', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/purchase', { params: { path: { id } }, signal })
      ),
    ...persisted,
  });
}
