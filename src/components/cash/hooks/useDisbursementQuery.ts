import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';

export function useDisbursementQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['loanDisbursements', id],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/disbursement', {
          params: { path: { id } },
          signal,
        })
      ),
  });
}
