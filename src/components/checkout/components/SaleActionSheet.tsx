import Decimal from 'decimal.js';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useMoneyMutation,
  useOfflineReason,
} from '../../../hooks';
import type { Schemas } from '../../../types';
import { formatPeso } from '../../../utils';
import { ConfirmSheet } from '../../common';
import { useSaleUpdate } from '../hooks/useSaleQueries';

export type SaleAction = 'handover' | 'cancellation' | 'return';

interface SaleActionSheetProps {
  sale: Schemas['Sale'];
  action: SaleAction;
  isVisible: boolean;
  onClose: () => void;
}

export function SaleActionSheet({
  sale,
  action,
  isVisible,
  onClose,
}: SaleActionSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const offlineReason = useOfflineReason();
  const updateSale = useSaleUpdate();
  const mutation = useMoneyMutation(`/checkout/sales/{id}/${action}`);

  const textKey =
    action === 'handover' && sale.isDispatch ? 'dispatch' : action;
  const { dueAtStore = '0', netProceeds = '0' } = sale.purchase ?? {};
  const values = {
    name: sale.customerName,
    dueAtStore: formatPeso(dueAtStore),
    netProceeds: formatPeso(netProceeds),
  };
  const message = new Decimal(dueAtStore).isZero()
    ? t(`checkout.${textKey}.messageWithoutCash`, values)
    : t(`checkout.${textKey}.message`, values);

  const handleConfirm = () =>
    mutation.mutate(
      { pathParams: { id: sale.id } },
      {
        onSuccess: (updated) => {
          updateSale(updated);
          onClose();
        },
      }
    );

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t(`checkout.${textKey}.title`)}
      message={message}
      confirmLabel={t(`checkout.${textKey}.confirm`)}
      cancelLabel={t('common.notNow')}
      isDestructive={action !== 'handover'}
      isBusy={mutation.isPending}
      disabledReason={offlineReason}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={handleConfirm}
      onClose={onClose}
      onHidden={mutation.reset}
    />
  );
}
