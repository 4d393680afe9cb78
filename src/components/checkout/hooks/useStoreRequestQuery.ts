import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap, type ApiClient } from '../../../services/api';

function scanStoreRequest(api: ApiClient, code: string, signal?: AbortSignal) {
  return unwrap(api.POST('/store-requests/scans', { body: { code }, signal }));
}

export function useScanStoreRequestMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => scanStoreRequest(api, code),
    onSuccess: (request) =>
      queryClient.setQueryData(['storeRequest', request.code], request),
  });
}

/** Scanning again is safe: it reserves the request for the same borrower. */
export function useStoreRequestQuery(code: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['storeRequest', code],
    queryFn: ({ signal }) => scanStoreRequest(api, code, signal),
    meta: { topics: [] },
  });
}
