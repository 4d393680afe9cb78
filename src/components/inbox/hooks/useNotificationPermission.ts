import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../../services';

const QUERY_KEY = ['notificationPermission'];

/** Checked again on foreground, since it can change in system settings. */
export function useNotificationPermission() {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => permissions.checkPermission('notifications'),
    staleTime: 0,
    meta: { topics: [] },
  });

  async function requestPermission() {
    const result = await permissions.requestPermission('notifications');
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { status, requestPermission };
}
