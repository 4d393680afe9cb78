import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { useServices } from '../../../services';
import { invalidateTopic, unwrap } from '../../../services/api';

const DELETION_KEY = ['deletion'];

export function useDeletionQuery() {
  const api = useApi();
  return useQuery({
    queryKey: DELETION_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/profile/deletion', { signal })),
  });
}

export function useDeletionMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: 'request' | 'withdraw') =>
      unwrap(
        action === 'request'
          ? api.POST('/profile/deletion')
          : api.DELETE('/profile/deletion')
      ),
    onSuccess: (status) => {
      queryClient.setQueryData(DELETION_KEY, status);
      // The request freezes borrowing, which other screens show.
      void invalidateTopic(queryClient, 'account');
    },
  });
}

export function useExportDataMutation() {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        fileName: 'gaan-my-data.json',
        mimeType: 'application/json',
        encoding: 'utf8',
        content: JSON.stringify(
          await unwrap(api.GET('/profile/export')),
          null,
          2
        ),
      }),
  });
}
