import { useMutation } from '@tanstack/react-query';
import { useSession } from '../../../hooks';
import { unwrap } from '../../../services/api';

export function useSignInMutation(phone: string) {
  const { api, signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) =>
      signIn(await unwrap(api.POST('/auth/verify', { body: { phone, code } }))),
  });
}
