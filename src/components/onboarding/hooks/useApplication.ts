import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { useServices, type Photo } from '../../../services';
import {
  encodeMultipart,
  hasErrorCode,
  invalidateTopic,
  unwrap,
} from '../../../services/api';
import type { Schemas } from '../../../types';
import { buildApplication } from '../utils/draft';
import { useDraftStore } from './useDraft';

const RESULT_KEY = ['kycResult'];

export function useProvincesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: ['provinces'],
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET('/localities', { signal }))).items,
    staleTime: Infinity,
    meta: { topics: [] },
  });
}

/** An agent's decision arrives as an `account` event, which refetches this. */
export function useKycResultQuery() {
  const api = useApi();
  return useQuery({
    queryKey: RESULT_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/kyc', { signal })),
  });
}

/** Applies the server's format rules to one step, so that the app repeats none. */
export function useCheckFieldsMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['FieldCheck']) =>
      unwrap(api.POST('/kyc/check', { body })),
  });
}

export function useUploadPhotoMutation(kind: 'id_document' | 'selfie') {
  const api = useApi();
  const { photos } = useServices();
  return useMutation({
    mutationFn: async (photo: Photo) => {
      const options = {
        params: { path: { kind } },
        ...(await encodeMultipart(photos, { photo })),
      };
      return (await unwrap(api.POST('/kyc/photos/{kind}', options))).result;
    },
  });
}

export function useSubmitApplicationMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { getDraft, deletePersistedDraft } = useDraftStore();
  return useMutation({
    mutationFn: async (pin: string) => {
      try {
        return await unwrap(
          api.POST('/kyc', { body: buildApplication(getDraft(), pin) })
        );
      } catch (error) {
        // An earlier attempt timed out after the server had accepted it.
        if (hasErrorCode(error, 'application_exists')) {
          return unwrap(api.GET('/kyc'));
        }
        throw error;
      }
    },
    onSuccess: (result) => {
      deletePersistedDraft();
      queryClient.setQueryData(RESULT_KEY, result);
      return invalidateTopic(queryClient, 'account');
    },
  });
}
