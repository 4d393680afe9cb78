import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../../types';
import { getPaymentKey } from './usePaymentQueries';

/** Replaces the form with the payment that it created, without waiting for a fetch. */
export function useOpenNewPayment() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (payment: Schemas['Payment']) => {
    queryClient.setQueryData(getPaymentKey(payment.id), payment);
    navigation.dispatch(
      StackActions.replace('Payment', { paymentId: payment.id, isNew: true })
    );
  };
}
