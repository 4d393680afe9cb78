import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { Button, Sheet, type ButtonProps } from '../../common';
import { useRefreshPaymentMutation } from '../hooks/usePaymentQueries';

interface AlreadyPaidButtonProps {
  paymentId: string;
  variant: ButtonProps['variant'];
}

/** Checks the payment now. A sheet reports every result except a receipt. */
export function AlreadyPaidButton({
  paymentId,
  variant,
}: AlreadyPaidButtonProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const { mutate, error, isPending } = useRefreshPaymentMutation(paymentId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleCheck = () =>
    mutate(undefined, {
      onSettled: (payment) => setIsSheetVisible(!payment?.receipt),
    });
  const handleClose = () => setIsSheetVisible(false);

  return (
    <>
      <Button
        variant={variant}
        label={t('payment.alreadyPaid.action')}
        disabledReason={offlineReason}
        isLoading={isPending}
        onPress={handleCheck}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t(
          error
            ? 'payment.alreadyPaid.checkFailedTitle'
            : 'payment.alreadyPaid.notReceivedTitle'
        )}
        message={
          error ? getErrorMessage(error) : t('payment.alreadyPaid.notReceived')
        }
        onClose={handleClose}
        footer={<Button label={t('common.gotIt')} onPress={handleClose} />}
      />
    </>
  );
}
