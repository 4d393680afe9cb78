import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../services';

/** The copy of the PIN that the keychain releases after a biometric prompt. */
export function useBiometricPin() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['biometricPin'],
    queryFn: async () => ({
      biometryType: await biometrics.getBiometryType(),
      isEnabled: await biometrics.hasPin(),
    }),
    staleTime: 0,
    meta: { topics: [] },
  });

  /** Rejects if the prompt is cancelled. */
  async function storePin(pin: string) {
    await biometrics.storePin(pin, t('app.biometricPrompt'));
    await refetch();
  }

  async function removePin() {
    await biometrics.removePin();
    await refetch();
  }

  /** Never leaves the old PIN stored, since sending it counts as a wrong try. */
  async function replacePin(pin: string) {
    if (data?.isEnabled) {
      await storePin(pin).catch(removePin);
    }
  }

  return {
    biometryType: data?.biometryType ?? null,
    isEnabled: data?.isEnabled ?? false,
    storePin,
    removePin,
    replacePin,
  };
}
