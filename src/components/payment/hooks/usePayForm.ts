import Decimal from 'decimal.js';
import { useState } from 'react';
import { useMoneyMutation } from '../../../hooks';
import { isOutcomeUnknown } from '../../../services/api';
import type { Schemas } from '../../../types';
import { useAmountInput } from './useAmountInput';
import { useMethodText } from './useMethodText';
import { useOpenNewPayment } from './useOpenNewPayment';

export type AmountMode = 'due' | 'payoff' | 'other';
export type PayForm = ReturnType<typeof usePayForm>;

export interface PayData {
  loan: Schemas['Loan'];
  methods: Schemas['PaymentMethodList'];
  walletBalance: string;
}

/** The wallet if it covers `amount`, or else the last used method. */
function chooseDefaultMethod(
  { methods, walletBalance }: PayData,
  amount: string
) {
  if (new Decimal(walletBalance).gte(amount)) {
    return 'wallet';
  }
  return methods.lastUsed === 'wallet' ? null : methods.lastUsed;
}

export function usePayForm(data: PayData, initialMode: AmountMode) {
  const { loan, methods, walletBalance } = data;
  const [mode, setMode] = useState(initialMode);
  const [chosenMethodId, setChosenMethodId] =
    useState<Schemas['PaymentMethod']>();
  const input = useAmountInput();
  const mutation = useMoneyMutation('/payments');
  const openNewPayment = useOpenNewPayment();
  const { getLimitError } = useMethodText(walletBalance);

  // A request with no definite response may have been applied, which changes the amount
  // due and the balance. The form keeps that request, so that a retry replays it.
  const isUnconfirmed = isOutcomeUnknown(mutation.error);
  const isSent = mutation.isPending || mutation.isSuccess || isUnconfirmed;
  const sentRequest = isSent ? mutation.variables?.body : undefined;

  const presetAmount = mode === 'payoff' ? loan.payoffAmount : loan.amountDue;
  const amount =
    sentRequest?.amount ?? (mode === 'other' ? input.amount : presetAmount);
  const methodId =
    sentRequest?.method ??
    chosenMethodId ??
    chooseDefaultMethod(data, presetAmount);
  const method = methods.items.find(({ id }) => id === methodId);

  function applyEdit<Value>(setValue: (value: Value) => void) {
    return (value: Value) => {
      if (!mutation.isPending) {
        mutation.reset();
        setValue(value);
      }
    };
  }

  function submit() {
    if (amount === undefined || method === undefined) {
      input.showError();
      return;
    }
    const body = { loanId: loan.id, method: method.id, amount };
    mutation.mutate({ body }, { onSuccess: openNewPayment });
  }

  return {
    mode,
    amount,
    method,
    isSent,
    isUnconfirmed,
    isSubmitting: mutation.isPending,
    submitError: mutation.error,
    inputError: mode === 'other' ? input.error : null,
    limitError: isSent ? null : getLimitError(method, amount),
    fieldProps: {
      ...input.fieldProps,
      onChangeText: applyEdit(input.fieldProps.onChangeText),
    },
    setMode: applyEdit(setMode),
    setMethodId: applyEdit<Schemas['PaymentMethod']>(setChosenMethodId),
    submit,
  };
}
