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
    return (
      <ResultView
        status="success"
        illustration="store"
        title={t('quote.purchase.returned.title')}
        message={t('quote.purchase.returned.message')}
      >
        <ListCard hasDividers={false}>
          <DetailRow
            label={t('quote.purchase.returned.storeRefund')}
            value={formatPeso(purchase.dueAtStore)}
          />
          <DetailRow
            label={t('quote.purchase.returned.walletRefund')}
            value={formatPeso(purchase.walletRefund)}
          />
        </ListCard>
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
