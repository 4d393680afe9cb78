import Decimal from 'decimal.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks';
import { EmptyState, Screen } from '../../common';
import { usePayForm, type AmountMode, type PayData } from '../hooks/usePayForm';
import { MethodPicker } from './MethodPicker';
import { PayAmount } from './PayAmount';
import { PayFooter } from './PayFooter';
import { PaymentPreview } from './PaymentPreview';
import { PayoffNote } from './PayoffNote';
import { PendingPayments } from './PendingPayments';

interface PayContentProps {
  data: PayData;
  initialMode: AmountMode;
  offlineNotice: ReactNode;
  screenProps: Omit<ComponentProps<typeof Screen>, 'children'>;
}

export function PayContent({
  data,
  initialMode,
  offlineNotice,
  screenProps,
}: PayContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = usePayForm(data, initialMode);
  const { loan, methods, walletBalance } = data;

  if (!loan.nextDueDate && !form.isSent) {
    const state = new Decimal(loan.totalUnpaid).isZero()
      ? 'ended'
      : 'notStarted';
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration={state === 'ended' ? 'paid' : 'pending'}
          title={t(`payment.pay.${state}.title`)}
          message={t(`payment.pay.${state}.message`)}
          actionLabel={t('payment.seeLoan')}
          onAction={() =>
            navigation.dispatch(StackActions.popTo('Loan', { loanId: loan.id }))
          }
        />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={<PayFooter form={form} />}>
      {offlineNotice}
      <PayAmount loan={loan} form={form} />
      {!form.isUnconfirmed && <PayoffNote loan={loan} form={form} />}
      <PendingPayments loanId={loan.id} />
      <MethodPicker
        methods={methods}
        walletBalance={walletBalance}
        value={form.method}
        onChange={form.setMethodId}
      />
      {form.amount && isOnline && !form.isUnconfirmed && (
        <PaymentPreview
          loanId={loan.id}
          businessDate={loan.businessDate}
          amount={form.amount}
        />
      )}
    </Screen>
  );
}
