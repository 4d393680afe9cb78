import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../hooks';
import { Notice, TextLink, useCountdown, useToast } from '../../common';
import { useSendCodeMutation } from '../hooks/useSendCodeMutation';

interface ResendCodeProps {
  phone: string;
  initialResendAt: number;
  onResent(): void;
}

export function ResendCode({
  phone,
  initialResendAt,
  onResent,
}: ResendCodeProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendCodeMutation();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const countdown = useCountdown(resendAt);

  const handlePress = () =>
    sendCode.mutate(phone, {
      onSuccess: (result) => {
        setResendAt(result.resendAt);
        showToast(t('auth.code.resent'));
        onResent();
      },
    });

  return (
    <>
      <TextLink
        label={
          countdown.isExpired
            ? t('auth.code.resend')
            : t('auth.code.resendIn', { time: countdown.label })
        }
        isDisabled={!countdown.isExpired || sendCode.isPending}
        onPress={handlePress}
      />
      {sendCode.isError && (
        <Notice tone="danger" message={getErrorMessage(sendCode.error)} />
      )}
    </>
  );
}
