import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { Button, Text } from '../../common';
import { useLoanTitle } from '../hooks/useLoanTitle';

interface NextPaymentFooterProps {
  payment: Schemas['NextPayment'];
  onPay(): void;
}

export function NextPaymentFooter({ payment, onPay }: NextPaymentFooterProps) {
  const { t } = useTranslation();
  const title = useLoanTitle()(payment);
  if (!useIsOnline()) {
    return (
      <Button label={t('loans.list.payOffline')} isDisabled onPress={onPay} />
    );
  }
  return (
    <>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
      >
        {t('loans.list.nextUp', { title })}
      </Text>
      <Button
        label={t('loans.pay', { amount: formatPeso(payment.amountDue) })}
        onPress={onPay}
      />
    </>
  );
}
