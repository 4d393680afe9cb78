import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';

const PROFILE_KEY = ['profile'];

/** Holds KYC data, so it is never persisted. */
export function useProfileQuery() {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/profile', { signal })),
  });
}

export function useUpdateProfileMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ProfileUpdate']) =>
      unwrap(api.PATCH('/profile', { body })),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}
