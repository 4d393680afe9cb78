import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso, useDateFormatter } from '../../../utils';
import { CopyField, DetailRow, ListCard, ResultView } from '../../common';
import { getPurchaseState } from '../utils/getPurchaseState';

interface PurchaseReceiptProps {
  purchase: Schemas['CreditPurchase'];
  isNew: boolean;
}

/** A cashier compares the end of the reference; Copy gives all of it. */
const REFERENCE_LENGTH = 10;

const RESULT_STATUSES = {
  pending: 'pending',
  paid: 'success',
  partlyRefunded: 'success',
  refunded: 'success',
  failed: 'failure',
} as const;

export function PurchaseReceipt({ purchase, isNew }: PurchaseReceiptProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDate } = useDateFormatter();
  const state = getPurchaseState(purchase);
  // Under "Partly refunded", the headline figure reads as the refund.
  const isPartlyRefunded = state === 'partlyRefunded';
  const amountRows = [
    [t('scan.storeFee'), purchase.fee],
    [t('scan.receipt.tip'), purchase.tip],
    [t('scan.receipt.total'), isPartlyRefunded ? purchase.amount : '0'],
    [t('scan.receipt.walletRefund'), purchase.walletRefundAmount],
  ] as const;

  return (
    <ResultView
      status={RESULT_STATUSES[state]}
      title={t(`scan.receipt.titles.${state}`)}
      amount={isPartlyRefunded ? purchase.refundedAmount : purchase.amount}
      message={
        state === 'paid' && isNew
          ? t('scan.receipt.showCashier')
          : t(`scan.receipt.messages.${state}`)
      }
      hasConfetti={isNew && state === 'paid'}
    >
      <ListCard hasDividers={false}>
        <DetailRow
          label={t('scan.receipt.store')}
          value={purchase.merchantName}
        />
        <DetailRow
          label={t('scan.receipt.date')}
          value={formatDateTime(purchase.createdAt)}
        />
        {amountRows
          .filter(([, amount]) => new Decimal(amount).gt(0))
          .map(([label, amount]) => (
            <DetailRow key={label} label={label} value={formatPeso(amount)} />
          ))}
        {purchase.status === 'posted' && purchase.billDueDate && (
          <DetailRow
            label={t('scan.billDue')}
            term="creditLine"
            value={formatDate(purchase.billDueDate)}
          />
        )}
      </ListCard>
      {purchase.providerRef && (
        <CopyField
          label={t('scan.receipt.reference')}
          value={purchase.providerRef}
          displayValue={`…${purchase.providerRef.slice(-REFERENCE_LENGTH).toUpperCase()}`}
        />
      )}
    </ResultView>
  );
}
