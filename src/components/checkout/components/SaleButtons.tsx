import { useTranslation } from 'react-i18next';
import { useIsOnline, useOfflineReason } from '../../../hooks';
import type { Schemas } from '../../../types';
import { Button } from '../../common';
import { isAwaitingCustomer } from '../utils/saleStatus';
import type { SaleAction } from './SaleActionSheet';

interface SaleButtonProps {
  sale: Schemas['Sale'];
  onAction: (action: SaleAction) => void;
}

export function SaleMainButton({
  sale,
  onAction,
  onDone,
}: SaleButtonProps & { onDone: () => void }) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  if (isAwaitingCustomer(sale)) {
    return (
      <Button
        variant="secondary"
        label={t('checkout.cancellation.action')}
        disabledReason={offlineReason}
        onPress={() => onAction('cancellation')}
      />
    );
  }
  if (sale.status === 'accepted') {
    return (
      <Button
        label={t(
          `checkout.${sale.isDispatch ? 'dispatch' : 'handover'}.action`
        )}
        disabledReason={offlineReason}
        onPress={() => onAction('handover')}
      />
    );
  }
  return <Button label={t('common.done')} onPress={onDone} />;
}

/** Cancels an accepted sale or returns a completed one. Otherwise renders nothing. */
export function SaleReversalButton({ sale, onAction }: SaleButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isAccepted = sale.status === 'accepted';
  if (!isAccepted && !sale.purchase?.isReturnable) {
    return null;
  }
  const action = isAccepted ? 'cancellation' : 'return';
  return (
    <Button
      variant="secondary"
      label={t(`checkout.${action}.action`)}
      isDisabled={!isOnline}
      onPress={() => onAction(action)}
    />
  );
}
