import Decimal from 'decimal.js';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMoneyMutation,
  useOfflineReason,
  usePinConfirmation,
} from '../../../hooks';
import { isOutcomeUnknown } from '../../../services/api';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import {
  AmountField,
  Button,
  EmptyState,
  Notice,
  PinSheet,
  Row,
  Screen,
  SectionHeader,
} from '../../common';
import { useAmountInput } from '../../payment';
import { PayoutAccountPicker, usePayoutAccountSelection } from '../../profile';
import { formatDestination } from '../utils/formatDestination';

interface WithdrawFormProps {
  wallet: Schemas['Wallet'];
  screenProps: Omit<ComponentProps<typeof Screen>, 'children'>;
  onStarted: (withdrawalId: string) => void;
}

export function WithdrawForm({
  wallet,
  screenProps,
  onStarted,
}: WithdrawFormProps) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { amount, error, showError, fieldProps } = useAmountInput();
  const payout = usePayoutAccountSelection();
  const { account } = payout;
  const withdrawal = useMoneyMutation('/wallet/withdrawals');
  const pin = usePinConfirmation({
    onConfirm: (digits) =>
      withdrawal.mutateAsync({
        body: {
          amount: amount ?? '',
          payoutAccountId: account?.id,
          pin: digits,
        },
      }),
    onSuccess: ({ id }) => onStarted(id),
  });

  // A request that was sent may already have lowered the balance, and must stay repeatable.
  const isSent =
    withdrawal.isPending ||
    withdrawal.isSuccess ||
    isOutcomeUnknown(withdrawal.error);
  const balance = formatPeso(wallet.balance);
  const balanceError =
    !isSent && new Decimal(amount ?? 0).gt(wallet.balance)
      ? t('wallet.withdraw.overBalance', { amount: balance })
      : null;

  if (withdrawal.isIdle && new Decimal(wallet.balance).isZero()) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration="emptyWallet"
          title={t('wallet.withdraw.emptyTitle')}
          message={t('wallet.withdraw.emptyMessage')}
          actionLabel={t('common.back')}
          onAction={screenProps.onBack}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {pin.errorMessage && (
            <Notice tone="danger" message={pin.errorMessage} />
          )}
          <Button
            label={
              amount
                ? t('wallet.withdraw.submit', { amount: formatPeso(amount) })
                : t('wallet.withdraw.title')
            }
            disabledReason={
              offlineReason ??
              (account ? balanceError : t('wallet.withdraw.chooseAccount'))
            }
            onPress={amount ? pin.open : showError}
          />
        </>
      }
    >
      <AmountField
        label={t('wallet.amountLabel')}
        hint={t('wallet.withdraw.available', { amount: balance })}
        error={error ?? balanceError}
        {...fieldProps}
      />
      <Row>
        <Button
          size="small"
          variant="tonal"
          label={t('wallet.withdraw.all')}
          onPress={() => fieldProps.onChangeText(wallet.balance)}
        />
      </Row>
      {wallet.isAutoPayEnabled && (
        <Notice tone="warning" message={t('wallet.withdraw.autoPayWarning')} />
      )}
      <SectionHeader title={t('wallet.withdraw.destination')} />
      <PayoutAccountPicker selection={payout} />
      <PinSheet
        {...pin.sheetProps}
        message={
          amount &&
          account &&
          t('wallet.withdraw.pinMessage', {
            amount: formatPeso(amount),
            account: formatDestination(
              account.institutionName,
              account.accountNumberMasked
            ),
          })
        }
      />
    </Screen>
  );
}
