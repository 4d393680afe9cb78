import Decimal from 'decimal.js';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useErrorMessage,
  useMoneyMutation,
  usePinConfirmation,
} from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { formatPeso, useDateFormatter } from '../../utils';
import {
  Amount,
  AmountField,
  Button,
  DetailRow,
  IconTile,
  ListCard,
  Notice,
  PinSheet,
  Screen,
  Stack,
  Text,
} from '../common';
import { useAccountQuery } from '../home';
import { useBorrowingBlockReason } from '../quote';
import { useScanPayForm } from './hooks/useScanPayForm';

export function ScanPayScreen({ navigation, route }: ScreenProps<'ScanPay'>) {
  const { payload, scan } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dueDate = useDateFormatter().formatShortDate(scan.billDueDate);
  const { availableCredit, borrowingBlock } = useAccountQuery().data ?? {};
  const blockReason = useBorrowingBlockReason(borrowingBlock);
  const form = useScanPayForm(payload, scan);
  const { request, total, chargeQuery } = form;

  const payScan = useMoneyMutation('/scan/pay');
  const pin = usePinConfirmation({
    onConfirm: (digits) =>
      request
        ? payScan.mutateAsync({ body: { ...request, pin: digits } })
        : Promise.reject(new Error('PIN sheet opened with an invalid form')),
    // The scanner goes too, or Back would read the same code again.
    onSuccess: ({ id }) => {
      navigation.popToTop();
      navigation.navigate('CreditPurchase', { purchaseId: id, isNew: true });
    },
  });

  // After a timeout the limit may already hold this purchase, and a retry shows it.
  const isOverLimit =
    payScan.isIdle &&
    total !== undefined &&
    availableCredit !== undefined &&
    new Decimal(total).gt(availableCredit);
  const amountLabel = total === undefined ? null : formatPeso(total);

  const handlePay = () => {
    form.showErrors();
    if (total !== undefined) {
      Keyboard.dismiss();
      pin.open();
    } else if (request) {
      void chargeQuery.refetch();
    }
  };

  const errorMessage = chargeQuery.error
    ? getErrorMessage(chargeQuery.error)
    : pin.errorMessage;
  return (
    <Screen
      title={t('scan.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={
              amountLabel
                ? t('scan.payAmount', { amount: amountLabel })
                : t('scan.pay.pay')
            }
            isLoading={chargeQuery.isLoading}
            disabledReason={
              blockReason ??
              form.capReason ??
              (isOverLimit ? getErrorMessage('limit_exceeded') : null)
            }
            onPress={handlePay}
          />
        </>
      }
    >
      <Stack gap={4} align="center" style={{ paddingVertical: 8 }}>
        <IconTile icon={Store} />
        <Text role="heading" variant="heading" align="center">
          {scan.merchantName}
        </Text>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {scan.merchantCity}
        </Text>
      </Stack>
      {scan.amount ? (
        <Stack gap={0} style={{ paddingBottom: 8 }}>
          <Amount value={scan.amount} />
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('scan.pay.fixedAmount')}
          </Text>
        </Stack>
      ) : (
        <AmountField
          {...form.amountField}
          label={t('scan.pay.amount')}
          autoFocus
        />
      )}
      {scan.acceptsTip && (
        <AmountField {...form.tipField} label={t('scan.pay.tip')} />
      )}
      <ListCard hasDividers={false}>
        {scan.hasFee && (
          <DetailRow
            label={t('scan.storeFee')}
            value={
              chargeQuery.data
                ? formatPeso(chargeQuery.data.fee)
                : t('scan.pay.feeUnknown')
            }
          />
        )}
        {availableCredit !== undefined && (
          <DetailRow
            label={t('scan.pay.availableLimit')}
            term="creditLimit"
            value={formatPeso(availableCredit)}
          />
        )}
        <DetailRow
          label={t('scan.billDue')}
          term="creditLine"
          value={dueDate}
        />
        <DetailRow
          label={t('scan.pay.interest')}
          term="interest"
          value={t('scan.pay.noInterest')}
          valueColor="success"
        />
      </ListCard>
      <PinSheet
        {...pin.sheetProps}
        message={t('scan.pay.pinMessage', {
          amount: amountLabel,
          merchant: scan.merchantName,
          date: dueDate,
        })}
      />
    </Screen>
  );
}
