import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services';
import { createAuthHeaders } from '../services/api';
import { useSignedInAccount } from './useSession';

/** Resolves an API path, such as `/photos/<id>`, to a source for expo-image. */
export function usePrivateImageSource(path: string) {
  const { config, photos } = useServices();
  const { token } = useSignedInAccount();
  return useQuery({
    queryKey: ['privateImage', path],
    queryFn: () =>
      photos.resolveImageSource(config.apiUrl + path, createAuthHeaders(token)),
    staleTime: Infinity,
    meta: { topics: [] },
  });
}
