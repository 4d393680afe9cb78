import { useQuery } from '@tanstack/react-query';
import { useApi, usePreferences } from '../../../hooks';
import { persisted, unwrap } from '../../../services/api';

export function useLenderQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['lender'],
    queryFn: ({ signal }) => unwrap(api.GET('/lender', { signal })),
    ...persisted,
  });
}

export function useLegalDocumentQuery(kind: 'terms' | 'privacy') {
  const api = useApi();
  const { language } = usePreferences();
  const params = { path: { document: kind }, query: { language } };
  return useQuery({
    queryKey: ['legal', params],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/legal/{document}', { params, signal })),
    ...persisted,
  });
}
