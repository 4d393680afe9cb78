import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useMoneyMutation,
  useOfflineReason,
  useRefresh,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../types';
import { formatPeso, formatPesoShort } from '../../utils';
import {
  AmountField,
  Button,
  ChipRow,
  Notice,
  Screen,
  SectionHeader,
  SkeletonList,
  useIsNarrowWindow,
} from '../common';
import { QueryContent } from '../data';
import {
  MethodPicker,
  SelectedMethod,
  useAmountInput,
  useMethodText,
  useOpenNewPayment,
  usePaymentMethodsQuery,
} from '../payment';

const SUGGESTED_AMOUNTS = ['500.00', '1000.00', '2000.00', '5000.00'];

export function CashInScreen({ navigation }: ScreenProps<'CashIn'>) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const methods = usePaymentMethodsQuery();
  const refresh = useRefresh(methods);
  const cashIn = useMoneyMutation('/wallet/cashin');
  const openNewPayment = useOpenNewPayment();
  const { amount, error, showError, fieldProps } = useAmountInput();
  const [chosenMethodId, setChosenMethodId] =
    useState<Schemas['PaymentMethod']>();

  // A narrow window fits one chip fewer on a line.
  const suggestions = useIsNarrowWindow()
    ? SUGGESTED_AMOUNTS.slice(0, -1)
    : SUGGESTED_AMOUNTS;
  const methodId = chosenMethodId ?? methods.data?.lastUsed;
  const method = methods.data?.items.find(
    ({ id }) => id === methodId && id !== 'wallet'
  );
  const limitError = useMethodText().getLimitError(method, amount);

  function handleSubmit() {
    if (amount === undefined || method === undefined) {
      showError();
      return;
    }
    cashIn.mutate(
      { body: { amount, method: method.id } },
      { onSuccess: openNewPayment }
    );
  }

  const disabledReason =
    offlineReason ?? (method ? limitError : t('wallet.cashIn.chooseMethod'));

  return (
    <Screen
      title={t('wallet.cashIn.title')}
      onBack={navigation.goBack}
      footer={
        methods.data && (
          <>
            {cashIn.error && (
              <Notice tone="danger" message={getErrorMessage(cashIn.error)} />
            )}
            {method && !disabledReason && <SelectedMethod method={method} />}
            <Button
              label={
                amount
                  ? t('wallet.cashIn.submit', { amount: formatPeso(amount) })
                  : t('wallet.cashIn.title')
              }
              disabledReason={disabledReason}
              isLoading={cashIn.isPending}
              onPress={handleSubmit}
            />
          </>
        )
      }
      {...refresh}
    >
      <AmountField
        label={t('wallet.amountLabel')}
        hint={t('wallet.cashIn.hint')}
        error={error ?? limitError}
        {...fieldProps}
      />
      <ChipRow
        label={t('wallet.cashIn.suggestions')}
        options={suggestions.map((value) => ({
          value,
          label: formatPesoShort(value),
        }))}
        value={amount ?? null}
        onChange={(value) =>
          fieldProps.onChangeText(formatPesoShort(value).replace('₱', ''))
        }
      />
      <SectionHeader title={t('wallet.cashIn.methodTitle')} />
      <QueryContent query={methods} skeleton={<SkeletonList rowCount={4} />}>
        {(data) => (
          <MethodPicker
            methods={data}
            value={method}
            onChange={setChosenMethodId}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
