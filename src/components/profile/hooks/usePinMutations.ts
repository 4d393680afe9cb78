import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../../hooks';
import { unwrap } from '../../../services/api';
import type { Schemas } from '../../../types';
import { useBiometricPin } from './useBiometricPin';

export function useCheckPinMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: (pin: string) =>
      unwrap(api.POST('/profile/pin/check', { body: { pin } })),
  });
}

export function useChangePinMutation() {
  const api = useApi();
  const { replacePin } = useBiometricPin();
  return useMutation({
    mutationFn: (body: Schemas['PinChange']) =>
      unwrap(api.POST('/profile/pin', { body })),
    onSuccess: (_, { newPin }) => replacePin(newPin),
  });
}

export function useSendResetCodeMutation() {
  const api = useApi();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/profile/pin/reset-code')),
  });
}

export function useResetPinMutation() {
  const api = useApi();
  const { replacePin } = useBiometricPin();
  return useMutation({
    mutationFn: (body: Schemas['PinReset']) =>
      unwrap(api.POST('/profile/pin/reset', { body })),
    onSuccess: (_, { newPin }) => replacePin(newPin),
  });
}
