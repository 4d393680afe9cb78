import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';

const RESEND_DELAY_MS = 30_000;

/** The server reads every spelling of a number, and returns it normalised. */
export function useSendCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: async (typedPhone: string) => {
      const { phone } = await unwrap(
        api.POST('/auth/code', { body: { phone: typedPhone } })
      );
      return { phone, resendAt: Date.now() + RESEND_DELAY_MS };
    },
  });
}
