import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinSheetProps } from '../components/common';
import { useServices, type BiometryType } from '../services';
import { hasErrorCode } from '../services/api';
import { useErrorMessage } from './useErrorMessage';

interface PinConfirmationOptions<Result> {
  /** Sends the request that needs the PIN; usually a `mutateAsync` call. */
  onConfirm(pin: string): Promise<Result>;
  onSuccess?(result: Result): void;
  /** Any failure but a wrong or locked PIN. The sheet has been closed. */
  onError?(error: unknown): void;
}

/**
 * Drives `<PinSheet {...sheetProps} />`. A wrong or locked PIN stays in the
 * sheet; any other failure closes it and becomes `error` for the screen.
 */
export function usePinConfirmation<Result>({
  onConfirm,
  onSuccess,
  onError,
}: PinConfirmationOptions<Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { biometrics } = useServices();
  const getErrorMessage = useErrorMessage();
  const [isVisible, setIsVisible] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const [biometryType, setBiometryType] = useState<BiometryType | null>(null);
  const isSubmitting = useRef(false);
  const isPinFailure = hasErrorCode(failure, 'pin_incorrect', 'pin_locked');

  async function readBiometryType() {
    return (await biometrics.hasPin()) ? biometrics.getBiometryType() : null;
  }

  function open() {
    setFailure(null);
    setIsVisible(true);
    readBiometryType().then(setBiometryType, () => setBiometryType(null));
  }

  async function submitPin(pin: string, isFromBiometrics = false) {
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    setIsBusy(true);
    setFailure(null);
    try {
      const result = await onConfirm(pin);
      setIsVisible(false);
      onSuccess?.(result);
    } catch (error) {
      setFailure(error);
      if (!hasErrorCode(error, 'pin_incorrect', 'pin_locked')) {
        setIsVisible(false);
        onError?.(error);
      } else if (isFromBiometrics && error.code === 'pin_incorrect') {
        // The PIN changed on another device; resending it would lock it.
        setBiometryType(null);
        void biometrics.removePin();
      }
    } finally {
      isSubmitting.current = false;
      setIsBusy(false);
    }
  }

  async function submitBiometricPin() {
    const pin = await biometrics.readPin(t('app.biometricPrompt'));
    if (pin !== null) {
      await submitPin(pin, true);
    }
  }

  const sheetProps: PinSheetProps = {
    isVisible,
    isBusy,
    biometryType,
    error: isPinFailure ? getErrorMessage(failure) : null,
    onSubmit: (pin) => void submitPin(pin),
    onBiometricPress: () => void submitBiometricPin(),
    onClose: () => setIsVisible(false),
    onForgotPin: () => {
      setIsVisible(false);
      navigation.navigate('ResetPin');
    },
  };

  const error: unknown = isPinFailure ? null : failure;
  return {
    open,
    sheetProps,
    error,
    errorMessage: error === null ? null : getErrorMessage(error),
  };
}
