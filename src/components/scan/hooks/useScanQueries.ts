import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

export function useDecodeScanMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (payload: string) =>
      unwrap(api.POST('/scan/decode', { body: { payload } })),
  });
}

/** The server's fee and total for what was typed. A null `body` sends nothing. */
export function useScanChargeQuery(body: Schemas['ScanDecodeRequest'] | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['scanCharge', body],
    queryFn: body
      ? ({ signal }) => unwrap(api.POST('/scan/decode', { body, signal }))
      : skipToken,
    select: ({ charge }) => charge,
    meta: { topics: [] },
  });
}
