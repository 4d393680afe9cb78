import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';

export function useFlexiPreviewQuery(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['loans', id, 'flexi'],
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/loans/{id}/flexi', { params: { path: { id } }, signal })
      ),
    // The options depend on the date, which changes without a live event.
    staleTime: 0,
  });
}
