import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useMoneyMutation,
  useOfflineReason,
} from '../../../hooks';
import { useServices } from '../../../services';
import type { Schemas } from '../../../types';
import { Button, ConfirmSheet, useToast } from '../../common';

interface PurchaseActionsProps {
  purchase: Schemas['StorePurchase'];
}

/** What the borrower can do before the handover. */
export function PurchaseActions({ purchase }: PurchaseActionsProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToast();
  const offlineReason = useOfflineReason();
  const getErrorMessage = useErrorMessage();
  const cancelPurchase = useMoneyMutation('/loans/{id}/cancel');
  const [isConfirming, setIsConfirming] = useState(false);
  const { checkoutUrl, loanId } = purchase;
  const handleClose = () => setIsConfirming(false);

  const openCheckout = (url: string) => {
    links
      .openUrl(url)
      .catch(() => showToast(t('quote.purchase.checkoutFailed'), 'danger'));
  };

  return (
    <>
      {checkoutUrl && purchase.status === 'issued' && (
        <Button
          icon={ExternalLink}
          label={t('quote.purchase.openCheckout')}
          onPress={() => openCheckout(checkoutUrl)}
        />
      )}
      <Button
        variant="secondary"
        label={t('quote.purchase.cancel.action')}
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('quote.purchase.cancel.title')}
        message={t('quote.purchase.cancel.message')}
        confirmLabel={t('quote.purchase.cancel.confirm')}
        cancelLabel={t('quote.purchase.cancel.keep')}
        isBusy={cancelPurchase.isPending}
        disabledReason={offlineReason}
        error={cancelPurchase.error && getErrorMessage(cancelPurchase.error)}
        onConfirm={() =>
          cancelPurchase.mutate(
            { pathParams: { id: loanId } },
            { onSuccess: handleClose }
          )
        }
        onClose={handleClose}
      />
    </>
  );
}
