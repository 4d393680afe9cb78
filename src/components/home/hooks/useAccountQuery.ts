import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

export function useAccountQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['account'],
    queryFn: ({ signal }) => unwrap(api.GET('/account', { signal })),
    ...persisted,
    // A notification changes the unread count.
    meta: { ...persisted.meta, topics: ['account', 'notification'] },
  });
}
