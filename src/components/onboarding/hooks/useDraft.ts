import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountStorage, useApi, useMe } from '../../../hooks';
import { unwrap } from '../../../services/api';
import { EMPTY_DRAFT, restoreDraft, type Draft } from '../utils/draft';

export const DRAFT_STORAGE_KEY = 'applicationDraft';
const DRAFT_QUERY_KEY = ['applicationDraft'];

/** The draft is KYC data: it is stored in the keychain, never in the query cache's file. */
export function useDraftQuery() {
  const api = useApi();
  const { secureStorage } = useAccountStorage();
  const { kycStatus } = useMe();
  return useQuery({
    queryKey: DRAFT_QUERY_KEY,
    queryFn: async ({ signal }): Promise<Draft> => {
      const stored = await secureStorage.getItem(DRAFT_STORAGE_KEY);
      if (stored !== null) {
        return { ...EMPTY_DRAFT, ...(JSON.parse(stored) as Partial<Draft>) };
      }
      const profile =
        kycStatus === 'rejected'
          ? await unwrap(api.GET('/profile', { signal }))
          : null;
      return profile?.personalData
        ? restoreDraft(profile.personalData)
        : EMPTY_DRAFT;
    },
    staleTime: Infinity,
    meta: { topics: [] },
  });
}

export function useDraftStore() {
  const queryClient = useQueryClient();
  const { secureStorage } = useAccountStorage();
  return useMemo(() => {
    const getDraft = () =>
      queryClient.getQueryData<Draft>(DRAFT_QUERY_KEY) ?? EMPTY_DRAFT;
    // A keychain failure must not stop the application: the draft stays in memory.
    const ignoreFailure = () => undefined;
    return {
      getDraft,
      updateDraft(changes: Partial<Draft>) {
        queryClient.setQueryData(DRAFT_QUERY_KEY, {
          ...getDraft(),
          ...changes,
        });
      },
      persistDraft() {
        secureStorage
          .setItem(DRAFT_STORAGE_KEY, JSON.stringify(getDraft()))
          .catch(ignoreFailure);
      },
      deletePersistedDraft() {
        secureStorage.removeItem(DRAFT_STORAGE_KEY).catch(ignoreFailure);
      },
    };
  }, [queryClient, secureStorage]);
}
