import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, usePagedQuery, usePreferences } from '../../../hooks';
import { invalidateTopic, persisted, unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

export const REMINDERS_QUERY_KEY = ['reminders'];

export function useInboxQuery() {
  const api = useApi();
  const { language } = usePreferences();
  return usePagedQuery<Schemas['Notification']>({
    queryKey: ['inbox', language],
    fetchPage: (page, signal) =>
      api.GET('/notifications', {
        params: { query: { ...page, language } },
        signal,
      }),
    keepsPreviousData: true,
    ...persisted,
    meta: { ...persisted.meta, topics: ['notification'] },
  });
}

export function useMarkReadMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['NotificationReadMark']) =>
      api.POST('/notifications/read', { body }),
    onSuccess: () => invalidateTopic(queryClient, 'notification'),
  });
}

export function useRemindersQuery() {
  const api = useApi();
  const { language } = usePreferences();
  return useQuery({
    queryKey: [...REMINDERS_QUERY_KEY, language],
    // Refetches on each foreground, when the permission may have changed.
    staleTime: 0,
    queryFn: ({ signal }) =>
      unwrap(
        api.GET('/reminders', { params: { query: { language } }, signal })
      ),
  });
}
