import { useTranslation } from 'react-i18next';
import { useErrorMessage, useOfflineReason } from '../../../hooks';
import { Button, Notice, type ButtonProps } from '../../common';
import { useRefreshPaymentMutation } from '../hooks/usePaymentQueries';

interface AlreadyPaidButtonProps {
  paymentId: string;
  variant: ButtonProps['variant'];
}

export function AlreadyPaidButton({
  paymentId,
  variant,
}: AlreadyPaidButtonProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const { mutate, data, error, isPending } =
    useRefreshPaymentMutation(paymentId);
  return (
    <>
      {error && <Notice tone="warning" message={getErrorMessage(error)} />}
      {data && !data.receipt && (
        <Notice message={t('payment.alreadyPaid.notReceived')} />
      )}
      <Button
        variant={variant}
        label={t('payment.alreadyPaid.action')}
        disabledReason={offlineReason}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
