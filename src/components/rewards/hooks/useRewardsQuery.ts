import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

export function useRewardsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['rewards'],
    queryFn: ({ signal }) => unwrap(api.GET('/rewards', { signal })),
    ...persisted,
  });
}
