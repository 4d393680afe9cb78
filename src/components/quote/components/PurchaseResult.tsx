import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { DetailRow, ListCard, ResultView } from '../../common';
import { NextPaymentCard } from './NextPaymentCard';

interface PurchaseResultProps {
  purchase: Schemas['StorePurchase'];
}

export function PurchaseResult({ purchase }: PurchaseResultProps) {
  const { t } = useTranslation();
  const reason = purchase.cancellationReason;

  if (!reason) {
    const channel = purchase.isInStore ? 'inStore' : 'online';
    return (
      <ResultView
        hasConfetti
        status="success"
        title={t(`quote.purchase.handedOver.${channel}`)}
        message={t('quote.purchase.handedOver.message', {
          store: purchase.storeName,
        })}
      >
        <NextPaymentCard loanId={purchase.loanId} />
      </ResultView>
    );
  }
  if (reason === 'returned') {
    const refunds = [
      {
        label: t('quote.purchase.returned.storeRefund'),
        amount: purchase.dueAtStore,
      },
      {
        label: t('quote.purchase.returned.walletRefund'),
        amount: purchase.walletRefund,
      },
    ].filter(({ amount }) => new Decimal(amount).gt(0));
    return (
      <ResultView
        status="success"
        illustration="store"
        title={t('quote.purchase.returned.title')}
        message={t('quote.purchase.returned.message')}
      >
        {refunds.length > 0 && (
          <ListCard hasDividers={false}>
            {refunds.map(({ label, amount }) => (
              <DetailRow key={label} label={label} value={formatPeso(amount)} />
            ))}
          </ListCard>
        )}
      </ResultView>
    );
  }
  return (
    <ResultView
      status="failure"
      illustration="store"
      title={t('quote.purchase.cancelled.title')}
      message={t(`quote.purchase.cancelled.${reason}`)}
    />
  );
}
